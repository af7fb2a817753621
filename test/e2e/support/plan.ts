import { expect } from '@playwright/test';

import { getButton, readStoredState } from './fixtures';
import { dragElement, getCenter } from './gestures';

/** Drags a dish of the reorder list to directly below a slot heading and waits for the drop. */
export async function dragBelowHeading(page, title, headingName, input) {
  const handle = getButton(page, `Drag ${title}`);
  await handle.hover();
  const start = await getCenter(handle);
  const heading = await getCenter(page.getByRole('heading', { name: headingName }));
  // A row passes a heading when its leading edge crosses the heading's center. It trails the
  // pointer by the distance that activated the gesture.
  const deltaY = heading.y - start.y + (heading.y > start.y ? 5 : 35);
  const planBeforeDrag = await readStoredState(page, 'plan');
  await dragElement(page, handle, {
    deltaY,
    input,
    holdMs: 300,
    beforeRelease: () => page.waitForTimeout(300),
  });
  await expect.poll(() => readStoredState(page, 'plan')).not.toEqual(planBeforeDrag);
}
