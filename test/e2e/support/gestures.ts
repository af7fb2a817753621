const MOVE_STEP_COUNT = 12;
const FLICK_STEP_SEC = 0.004;

export async function getCenter(locator) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function createTouchPointer(page) {
  // Playwright has no API for a touch drag.
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints, timestamp) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  return {
    pressAt: (point, timeSec?) => dispatchTouch('touchStart', [point], timeSec),
    moveTo: (point, timeSec?) => dispatchTouch('touchMove', [point], timeSec),
    release: (timeSec?) => dispatchTouch('touchEnd', [], timeSec),
  };
}

function createMousePointer({ mouse }) {
  return {
    pressAt: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    moveTo: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

/** Drags from the center of `locator` with real 'touch' or 'mouse' input. */
export async function dragElement(page, locator, options) {
  const { deltaX = 0, deltaY = 0, input = 'touch', holdMs = 0, beforeRelease } = options;
  const pointer = input === 'touch' ? await createTouchPointer(page) : createMousePointer(page);
  const start = await getCenter(locator);

  await pointer.pressAt(start);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const progress = step / MOVE_STEP_COUNT;
    await pointer.moveTo({ x: start.x + deltaX * progress, y: start.y + deltaY * progress });
  }
  await beforeRelease?.();
  await pointer.release();
}

/** A fast horizontal touch drag. Its timestamps make the velocity independent of the machine. */
export async function flickElement(page, locator, deltaX) {
  const pointer = await createTouchPointer(page);
  const { x, y } = await getCenter(locator);
  let timeSec = Date.now() / 1000;

  await pointer.pressAt({ x, y }, timeSec);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    timeSec += FLICK_STEP_SEC;
    await pointer.moveTo({ x: x + (deltaX * step) / MOVE_STEP_COUNT, y }, timeSec);
  }
  await pointer.release(timeSec);
}
