/** Grants the permission and returns an array that receives each notification the page shows. */
export async function recordNotifications(page) {
  const notifications = [];
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('recordNotification', (entry) => notifications.push(entry));
  await page.addInitScript(() => {
    window.Notification = class extends window.Notification {
      constructor(title, options) {
        super(title, options);
        window.recordNotification({ title, body: options.body, atMs: Date.now() });
      }
    };
  });
  return notifications;
}

/** Headless Chromium reports every page as visible, so the visibility is overridden. */
export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
