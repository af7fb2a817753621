import type { PickedFile } from '../../ports/files';
import type { AppContext } from '../app-context';
import { reportMissingRecipes } from '../catalog/retain-recipes';
import { getRecipesById } from '../catalog/selectors';
import { showToast } from '../toast';
import { createEnvelopesByKey } from './backup-data';
import { type Backup, type BackupRefusal, MAX_BACKUP_BYTES, parseBackup } from './backup-file';

export type BackupSelection =
  { status: 'valid'; fileName: string; backup: Backup } | { status: 'refused'; message: string };

function formatRefusal(refusal: BackupRefusal): string {
  switch (refusal.status) {
    case 'too-large':
      return 'is over 5 MB, which is too large for a backup.';
    case 'empty':
      return 'is empty. Copy or export it again.';
    case 'wrong-format':
      return 'isn’t an Air Fryer Recipe backup. A backup is a .json file in UTF-8, made with “Export backup”.';
    case 'damaged':
      return 'is cut off or damaged. Copy or export it again.';
    case 'newer':
      return 'comes from a newer version of the app. Update the app, then import it.';
    case 'invalid':
      return `can’t be imported, because ${refusal.violation}.`;
  }
}

function refuseFile({ name }: PickedFile, reason: string): BackupSelection {
  return { status: 'refused', message: `“${name}” ${reason}` };
}

async function readBackupFile(file: PickedFile): Promise<BackupSelection> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_BACKUP_BYTES) {
    return refuseFile(file, formatRefusal({ status: 'too-large' }));
  }
  const text = await file.readText();
  if (text === null) {
    return refuseFile(file, 'couldn’t be opened. Save it to this device and try again.');
  }
  const result = parseBackup(text);
  if (result.status !== 'valid') return refuseFile(file, formatRefusal(result));
  return { status: 'valid', fileName: file.name, backup: result };
}

/** Validates a file of the user's choice and changes nothing. Resolves to null if they cancel. */
export async function pickBackup(app: AppContext): Promise<BackupSelection | null> {
  const result = await app.ports.files.pickFile();
  if (result.status === 'picked') return readBackupFile(result.file);
  if (result.status === 'cancelled') return null;
  return { status: 'refused', message: 'The file couldn’t be opened. Try again.' };
}

/** Replaces the user's data with `backup`, entirely or not at all. */
export function importBackup(app: AppContext, { data }: Backup): 'written' | 'failed' {
  // A copy in the file never replaces a known recipe, so editing its `isPro` unlocks nothing.
  const knownRecipesById = getRecipesById(app);
  const items = [
    ...app.stores.retainedRecipes.getState().items,
    ...data.retainedRecipes.items.filter(({ id }) => !knownRecipesById.has(id)),
  ];
  const result = app.replaceStores(createEnvelopesByKey({ ...data, retainedRecipes: { items } }));
  if (result === 'written') {
    showToast(app, 'Backup imported');
    reportMissingRecipes(app);
  }
  return result;
}
