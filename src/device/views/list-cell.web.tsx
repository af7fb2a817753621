import { type RefObject, useEffect } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

type ListCellProps = ViewProps & { index: number; ref: RefObject<View | null> };

function getCellIndex(cell: Element): number {
  return Number(cell.getAttribute('data-index'));
}

function sortCells(container: Element): void {
  const cells = Array.from(container.children).sort((a, b) => getCellIndex(a) - getCellIndex(b));
  // Moving an element blurs it, so the other cells are arranged around the focused one.
  const anchor =
    cells.find((cell) => cell.contains(document.activeElement)) ??
    cells[Math.floor(cells.length / 2)];
  if (!anchor) return;
  const anchorIndex = cells.indexOf(anchor);

  let nextCell = anchor;
  for (const cell of cells.slice(0, anchorIndex).reverse()) {
    if (cell.nextSibling !== nextCell) nextCell.before(cell);
    nextCell = cell;
  }
  let previousCell = anchor;
  for (const cell of cells.slice(anchorIndex + 1)) {
    if (cell.previousSibling !== previousCell) previousCell.after(cell);
    previousCell = cell;
  }
}

/**
 * FlashList repositions a recycled cell without reordering the DOM, which the Tab key and screen
 * readers follow. This cell keeps the DOM in index order.
 */
export function ListCell({ index, ...props }: ListCellProps) {
  const { ref } = props;
  useEffect(() => {
    // Moving cells while FlashList measures them would force a second layout.
    const timeout = setTimeout(() => {
      const cell: unknown = ref.current;
      if (cell instanceof Element && cell.parentElement) sortCells(cell.parentElement);
    }, 0);
    return () => clearTimeout(timeout);
  }, [index, ref]);

  // A browser reports a layout after a timeout. FlashList throws if the row is gone by then.
  function reportLayout(event: LayoutChangeEvent) {
    const cell: unknown = ref.current;
    if (cell instanceof Element && getCellIndex(cell) === index) props.onLayout?.(event);
  }

  // react-native-web supports dataSet, but React Native's types omit it.
  const viewProps = { ...props, onLayout: reportLayout, dataSet: { index } };
  return <View {...viewProps} />;
}
