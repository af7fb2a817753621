import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '../../ui/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { SCREEN_PADDING } from '../screen';

type ChipScrollRowProps = { role: 'radiogroup' | 'group'; label: string; children: ReactNode };

/** Scrolls sideways on a phone. It wraps in a wide window, where a mouse cannot drag it. */
export function ChipScrollRow({ role, label, children }: ChipScrollRowProps) {
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH.readable;
  const row = (
    <Row wraps={isWide} role={role} aria-label={label} style={styles.row}>
      {children}
    </Row>
  );
  if (isWide) return row;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
