import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getButton, test } from '../support/fixtures';
import { APP_STATES, openState } from './app-states';
import { DISPLAYS, setDisplay, waitForLayout } from './displays';
import { findLayoutDefects } from './find-layout-defects';

async function findAxeViolations(page) {
  // Legacy mode skips the second page that axe opens to merge the results of iframes.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, state] of Object.entries(APP_STATES)) {
  test(`${name} passes axe and fits every display`, async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await openState(page, state);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await expect.poll(() => findAxeViolations(page), colorScheme).toEqual([]);
    }
    for (const [displayName, display] of Object.entries(DISPLAYS)) {
      await setDisplay(page, session, display);
      await expect.poll(() => page.evaluate(findLayoutDefects), displayName).toEqual([]);
    }
  });
}

test('body text doubles with the browser’s font size', async ({ page, context }) => {
  await openState(page, APP_STATES.Recipe);

  await setDisplay(page, await context.newCDPSession(page), DISPLAYS['text at 200%']);

  await expect(page.getByText('1 lb', { exact: true })).toHaveCSS('font', /^32px \/ 46px/);
});

test('the layout check reports a button that is too small for its label', async ({ page }) => {
  await openState(page, APP_STATES.Recipe);

  await getButton(page, 'Start cooking').evaluate(({ style }) => {
    style.cssText = 'min-height: 0; height: 4px; padding: 0';
  });

  expect(await page.evaluate(findLayoutDefects)).toEqual([
    'small touch target: Start cooking',
    'clipped: Start cooking',
  ]);
});
