import { hasAccess } from '../../domain/entitlement/access';
import { getLocalDate } from '../../domain/plan/plan-dates';
import type { AppContext } from '../app-context';
import { getCurrentTier } from '../entitlement/tier';
import { getTimestamp } from '../get-timestamp';
import { showToast } from '../toast';
import { getBackupData, listUnreadableRecords } from './backup-data';
import { type Backup, exceedsSizeLimit, serializeBackup } from './backup-file';

function createBackup(app: AppContext): Backup {
  const data = getBackupData(app);
  const tier = getCurrentTier(app);
  // The file is plain text, so it must not contain a recipe that the user cannot open.
  const items = data.retainedRecipes.items.filter((recipe) => hasAccess(tier, recipe));
  return { exportedAt: getTimestamp(app), data: { ...data, retainedRecipes: { items } } };
}

/** Never exports a file that an import would refuse for its size. */
export async function exportBackup(app: AppContext): Promise<void> {
  const backup = createBackup(app);
  const fullText = serializeBackup(backup, listUnreadableRecords(app));
  const omitsUnreadableRecords = exceedsSizeLimit(fullText);
  const text = omitsUnreadableRecords ? serializeBackup(backup, []) : fullText;
  if (omitsUnreadableRecords && exceedsSizeLimit(text)) {
    showToast(app, 'Your data is over a backup’s 5 MB limit. Remove some old notes or meals.');
    return;
  }

  const fileName = `air-fryer-backup-${getLocalDate(app.ports.system.getNowMs())}.json`;
  const result = await app.ports.files.exportJsonFile(fileName, text);
  if (result === 'failed') {
    showToast(app, 'Couldn’t export the backup. Free up some storage and try again.');
  } else if (omitsUnreadableRecords) {
    showToast(app, 'The data that couldn’t be read was too large to include in this backup.');
  } else if (result === 'downloaded') {
    showToast(app, `Downloading ${fileName}`);
  }
}
