/**
 * Returns a description of each layout defect in the open sheet, or else in the current screen.
 * It is serialized into the page, so it cannot refer to anything outside its own body.
 */
export function findLayoutDefects() {
  const MIN_TOUCH_SIZE = 44;
  const MIN_SCROLL_AREA_HEIGHT = 2 * MIN_TOUCH_SIZE;
  const TOLERANCE = 1;
  const CONTROLS =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';

  const roots = document.querySelector('[aria-modal]')
    ? '[aria-modal]'
    : 'main, nav, [role=status]';
  const elements = [...document.querySelectorAll(`:is(${roots}) *`)].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert]'),
  );
  const defects = new Set();

  function reportDefect(description, element) {
    defects.add(`${description}: ${(element.ariaLabel ?? element.textContent).slice(0, 50)}`);
  }

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollable(element, overflowProperty) {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[overflowProperty]);
  }

  /** Returns each word and its boxes, of which a word that is split across lines has several. */
  function measureWords(element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[^\s–-]+/g)].map((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        // The box of a font is taller than its glyphs.
        const boxes = [...range.getClientRects()].map(
          ({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.6),
        );
        return { text: match[0], boxes };
      }),
    );
  }

  function isSplit({ text, boxes }) {
    const isUrl = text.includes('/');
    return !isUrl && boxes.at(-1)?.top > boxes[0]?.bottom;
  }

  /** True if `box` leaves a control or a clipping ancestor on an axis that does not scroll. */
  function isClipped(box, element, [overflowProperty, start, end]) {
    for (const ancestor of listAncestors(element)) {
      if (isScrollable(ancestor, overflowProperty)) return false;
      const isBoundary =
        ancestor.matches(CONTROLS) || getComputedStyle(ancestor)[overflowProperty] !== 'visible';
      if (!isBoundary) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE) return true;
    }
    return false;
  }

  function isOverlapping(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  const items = [];
  for (const element of elements) {
    const bounds = element.getBoundingClientRect();
    const isControl = element.matches(CONTROLS);
    const words = isControl ? [] : measureWords(element);
    const boxes = isControl ? [bounds] : words.flatMap((word) => word.boxes);
    const hasOverflow = element.scrollHeight > element.clientHeight + TOLERANCE;

    if (isControl && Math.round(Math.min(bounds.width, bounds.height)) < MIN_TOUCH_SIZE) {
      reportDefect('small touch target', element);
    }
    if (
      hasOverflow &&
      isScrollable(element, 'overflowY') &&
      bounds.height < MIN_SCROLL_AREA_HEIGHT
    ) {
      reportDefect('collapsed scroll area', element);
    }
    if (words.some(isSplit)) reportDefect('split word', element);
    for (const axis of [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ]) {
      if (boxes.some((box) => isClipped(box, element, axis))) reportDefect('clipped', element);
    }
    if (boxes.length === 0) continue;

    // Content passes beneath a toast and beneath whatever is outside its scroll area.
    const layer = listAncestors(element.parentElement).find(
      (ancestor) =>
        ancestor.role === 'status' ||
        isScrollable(ancestor, 'overflowY') ||
        isScrollable(ancestor, 'overflowX'),
    );
    const overlappedItem = items.find(
      (item) =>
        item.layer === layer &&
        !item.element.contains(element) &&
        item.boxes.some((itemBox) => boxes.some((box) => isOverlapping(itemBox, box))),
    );
    if (overlappedItem) reportDefect(`overlaps "${overlappedItem.element.textContent}"`, element);
    items.push({ element, boxes, layer });
  }
  return [...defects];
}
