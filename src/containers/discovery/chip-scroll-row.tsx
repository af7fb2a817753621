import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '../../ui/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { SCREEN_PADDING } from '../screen';

const LANDSCAPE_PHONE_MAX_HEIGHT = 480;

type ChipScrollRowProps = { role: 'radiogroup' | 'group'; label: string; children: ReactNode };

/** Scrolls sideways on a phone. It wraps in a large window, where a mouse cannot drag it. */
export function ChipScrollRow({ role, label, children }: ChipScrollRowProps) {
  const { width, height } = useWindowDimensions();
  const isLargeWindow = width > MAX_CONTENT_WIDTH.readable && height > LANDSCAPE_PHONE_MAX_HEIGHT;
  const row = (
    <Row wraps={isLargeWindow} role={role} aria-label={label} style={styles.row}>
      {children}
    </Row>
  );
  if (isLargeWindow) return row;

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
