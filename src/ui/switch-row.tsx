import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT_STYLES, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

type SwitchRowProps = {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  badge?: ReactNode;
};

/** The whole row is the touch target. */
export function SwitchRow({ label, isOn, onChange, badge }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      <Row wraps style={LAYOUT_STYLES.fill}>
        <Text variant="bodyStrong" style={LAYOUT_STYLES.shrink}>
          {label}
        </Text>
        {badge}
      </Row>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
        <View style={[styles.thumb, isOn && styles.thumbOn, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
