import { MONTHLY_ID, YEARLY_ID } from '../../src/domain/entitlement/product';
import { exportBackup } from '../../src/state/backup/export-backup';
import { importBackup, pickBackup } from '../../src/state/backup/import-backup';
import { buyProduct, restorePurchases } from '../../src/state/entitlement/billing-actions';
import { getExportedText, setPickedFile } from '../support/stored-data';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Purchases, backups, and what the user does outside the app. */
export const DEVICE_ACTIONS = {
  buyMonthly: ({ app }) => void buyProduct(app, MONTHLY_ID),
  buyYearly: ({ app }) => void buyProduct(app, YEARLY_ID),
  restorePurchases: ({ app }) => void restorePurchases(app),
  endSubscription({ ports }) {
    ports.billing.scenario.setState({ accountPurchases: [] });
    ports.system.emitForeground();
  },

  exportBackup: ({ app }) => exportBackup(app),
  async importLastBackup({ app, ports }) {
    const text = getExportedText(ports);
    if (text === undefined) return;
    setPickedFile(ports, text);
    importBackup(app, (await pickBackup(app)).backup);
  },

  advanceTime: ({ pickItem }) =>
    jest.advanceTimersByTime(pickItem([5000, MINUTE_MS, 12 * MINUTE_MS])),
  changeClock({ ports, pickItem }) {
    jest.setSystemTime(Date.now() + pickItem([-DAY_MS, -MINUTE_MS, MINUTE_MS, DAY_MS, 8 * DAY_MS]));
    ports.system.emitForeground();
  },
  restartApp: (walk) => walk.restartApp(),
  installUpdate(walk) {
    walk.replaceBundledRecipes();
    return walk.restartApp();
  },
};
