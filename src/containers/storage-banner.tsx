import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatList } from '../domain/text/format-text';
import { listUnreadableRecords } from '../state/backup/backup-data';
import type { StorageProblem } from '../state/persistence/storage-problems';
import { useApp } from '../state/use-app';
import { Banner } from '../ui/banner';
import { SPACING } from '../ui/theme';

function formatMessage(kind: StorageProblem['kind'], labels: string): string {
  switch (kind) {
    case 'unreadable':
      return `Your ${labels} couldn’t be read. The damaged copy was set aside, and everything else is intact.`;
    case 'newer':
      return `A newer version of the app saved your ${labels}. Update the app to open that data. Until then, changes to it won’t be saved.`;
    case 'unsaved':
      return `Couldn’t save your ${labels}. Free up some storage before you close the app.`;
    case 'missing-recipes':
      return `This device is missing ${labels} that you saved. Your favorites and plan are kept, and anything still in the cookbook returns with the next recipe update.`;
  }
}

export function StorageBanner() {
  const app = useApp();
  const { storageProblems } = app.stores;
  const { items } = useStore(storageProblems);
  const kind = items[0]?.kind;
  const isExportable = useStore(
    storageProblems,
    () => kind === 'unreadable' && listUnreadableRecords(app).length > 0,
  );
  if (!kind) return null;

  const labels = items.filter((item) => item.kind === kind).map((item) => item.label);
  const message = formatMessage(kind, formatList(labels));

  function dismissProblems() {
    storageProblems.setState({ items: items.filter((item) => item.kind !== kind) });
  }

  return (
    <ScrollView scrollsToTop={false} style={styles.scroll} contentContainerStyle={styles.content}>
      <Banner
        message={
          isExportable ? `${message} To get the copy, export a backup in Settings.` : message
        }
        action={{ label: 'Dismiss', onPress: dismissProblems }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text, a long message would otherwise leave no room for the screen's content.
  scroll: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { padding: SPACING.sm },
});
