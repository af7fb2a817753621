import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColorStyle } from './color-style';
import { RADIUS, SPACING } from './theme';

type StackProps = ViewProps & { gap?: keyof typeof SPACING };

export const LAYOUT_STYLES = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centerText: { textAlign: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
});

/** Not the `gap` shorthand, which in a browser can take precedence over a caller's `rowGap`. */
const GAP_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACING).map(([name, size]) => [name, { rowGap: size, columnGap: size }]),
  ),
);

/** TalkBack can read the label of a group instead of the text inside it, so it skips the group. */
function getAccessibilityImportance(props: ViewProps) {
  return props['aria-label'] && !props.accessible ? 'no' : undefined;
}

export function Column({ gap, style, ...props }: StackProps) {
  return (
    <View
      importantForAccessibility={getAccessibilityImportance(props)}
      {...props}
      style={[gap && GAP_STYLES[gap], style]}
    />
  );
}

export function Row({ gap = 'sm', wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  return (
    <View
      importantForAccessibility={getAccessibilityImportance(props)}
      {...props}
      style={[styles.row, GAP_STYLES[gap], wraps && styles.wrap, style]}
    />
  );
}

export function Card({ style, ...props }: StackProps) {
  const colorStyle = useColorStyle({ backgroundColor: 'surface', borderColor: 'line' });
  return <Column {...props} style={[styles.card, colorStyle, style]} />;
}

export function Divider() {
  return <View style={[styles.divider, useColorStyle({ backgroundColor: 'line' })]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { height: 1 },
  wrap: { flexWrap: 'wrap' },
  card: { borderWidth: 1, borderRadius: RADIUS.lg, padding: SPACING.lg },
});
