import FileDown from '@lucide/icons/icons/file-down';
import FileUp from '@lucide/icons/icons/file-up';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { listUnreadableRecords } from '../../state/backup/backup-data';
import type { Backup } from '../../state/backup/backup-file';
import { exportBackup } from '../../state/backup/export-backup';
import { type BackupSelection, importBackup, pickBackup } from '../../state/backup/import-backup';
import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ImportPreview } from './import-preview';

const STORAGE_FULL_REFUSAL: BackupSelection = {
  status: 'refused',
  message: 'There isn’t enough storage for this backup. Free up some and try again.',
};

export function BackupSection() {
  const app = useApp();
  const [selection, setSelection] = useState<BackupSelection | null>(null);
  const isSystemDialogOpen = useRef(false);
  const hasUnreadableRecords = useStore(
    app.stores.storageProblems,
    () => listUnreadableRecords(app).length > 0,
  );

  /** The share sheet and the picker reject a second request, as a double tap would make. */
  async function runExclusively(task: () => Promise<void>) {
    if (isSystemDialogOpen.current) return;
    isSystemDialogOpen.current = true;
    await task();
    isSystemDialogOpen.current = false;
  }

  function chooseFile() {
    void runExclusively(async () => setSelection(await pickBackup(app)));
  }

  function confirmImport(backup: Backup) {
    setSelection(importBackup(app, backup) === 'written' ? null : STORAGE_FULL_REFUSAL);
  }

  const mainAction =
    selection?.status === 'valid'
      ? { label: 'Replace my data', onPress: () => confirmImport(selection.backup) }
      : { label: 'Choose another file', onPress: chooseFile };

  return (
    <>
      <LinkRow
        icon={FileUp}
        label="Export backup"
        detail={
          hasUnreadableRecords
            ? 'Includes a copy of the data that couldn’t be read'
            : 'Only this device has your data'
        }
        onPress={() => void runExclusively(() => exportBackup(app))}
      />
      <LinkRow
        icon={FileDown}
        label="Import backup"
        detail="Shows what will change first"
        onPress={chooseFile}
      />
      {selection && (
        <Sheet
          title={selection.status === 'valid' ? 'Import this backup?' : 'Couldn’t import'}
          onClose={() => setSelection(null)}
          footer={
            <Button variant="primary" size="large" {...mainAction} style={LAYOUT_STYLES.fill} />
          }
        >
          {selection.status === 'valid' ? (
            <ImportPreview fileName={selection.fileName} backup={selection.backup} />
          ) : (
            <>
              <Banner message={selection.message} />
              <Text>Your data hasn’t changed.</Text>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
