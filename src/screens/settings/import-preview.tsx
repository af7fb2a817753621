import { useState } from 'react';
import dayjs from 'dayjs';

import { getBackupData } from '../../state/backup/backup-data';
import type { Backup } from '../../state/backup/backup-file';
import { describeChanges } from '../../state/backup/describe-changes';
import { useApp } from '../../state/use-app';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function ImportPreview({ fileName, backup }: { fileName: string; backup: Backup }) {
  const app = useApp();
  const [currentData] = useState(() => getBackupData(app));
  const changes = describeChanges(currentData, backup.data);
  return (
    <>
      <Column gap="xs">
        <Text>It replaces the data on this device. You can’t undo this.</Text>
        <Text variant="caption" color="muted">
          “{fileName}”, saved {dayjs(backup.exportedAt).format('MMMM D, YYYY [at] h:mm A')}
        </Text>
      </Column>
      {/* Focusable, so that a keyboard can scroll the sheet. */}
      <Card gap="md" tabIndex={0}>
        {changes.length === 0 && <Text>This backup matches what you have now.</Text>}
        {changes.map(({ label, summary, removesData }) => (
          <Column key={label} accessible>
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color={removesData ? 'warning' : 'muted'}>
              {summary}
            </Text>
          </Column>
        ))}
      </Card>
      <Text variant="caption" color="muted">
        Pro, your timers and any cook in progress stay as they are.
      </Text>
    </>
  );
}
