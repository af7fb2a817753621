import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatList } from '../domain/text/format-text';
import type { StorageProblem } from '../state/persistence/create-persistence';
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
  }
}

export function StorageBanner() {
  const { storageProblems } = useApp().stores;
  const { items } = useStore(storageProblems);
  const kind = items[0]?.kind;
  if (!kind) return null;

  const labels = items.filter((item) => item.kind === kind).map((item) => item.label);

  function dismissProblems() {
    storageProblems.setState({ items: items.filter((item) => item.kind !== kind) });
  }

  return (
    <View style={styles.container}>
      <Banner
        message={formatMessage(kind, formatList(labels))}
        action={{ label: 'Dismiss', onPress: dismissProblems }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });
