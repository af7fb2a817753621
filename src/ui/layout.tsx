import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, useColors } from './theme';

type StackProps = ViewProps & { gap?: keyof typeof SPACING };

export const LAYOUT_STYLES = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centerText: { textAlign: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
});

/** TalkBack can read the label of a group instead of the text inside it, so it skips the group. */
function getAccessibilityImportance(props: ViewProps) {
  return props['aria-label'] && !props.accessible ? 'no' : undefined;
}

export function Column({ gap, style, ...props }: StackProps) {
  return (
    <View
      importantForAccessibility={getAccessibilityImportance(props)}
      {...props}
      style={[gap && { gap: SPACING[gap] }, style]}
    />
  );
}

export function Row({ gap = 'sm', wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  return (
    <View
      importantForAccessibility={getAccessibilityImportance(props)}
      {...props}
      style={[styles.row, { gap: SPACING[gap] }, wraps && styles.wrap, style]}
    />
  );
}

export function Card({ style, ...props }: StackProps) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.line };
  return <Column {...props} style={[styles.card, colorStyle, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { borderWidth: 1, borderRadius: RADIUS.lg, padding: SPACING.lg },
});
