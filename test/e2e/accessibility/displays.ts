const DEFAULT_FONT_SIZE = 16;

export const DISPLAYS = {
  'small phone': { width: 320, height: 568, fontScale: 1 },
  'text at 200%': { width: 360, height: 760, fontScale: 2 },
  'landscape phone': { width: 844, height: 390, fontScale: 1 },
  desktop: { width: 1280, height: 800, fontScale: 1 },
};

/** Waits for CSS animations to end, then for the frames in which lists measure their rows. */
export function waitForLayout(page) {
  return page.evaluate(async () => {
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Sets the window size and the browser's font size setting. `session` is a CDP session. */
export async function setDisplay(page, session, { width, height, fontScale }) {
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
}
