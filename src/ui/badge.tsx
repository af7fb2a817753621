import { StyleSheet, View } from 'react-native';

import { useColorStyle } from './color-style';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';

type BadgeProps = { label: string; tone: 'good' | 'warning' };

export function Badge({ label, tone }: BadgeProps) {
  const colorStyle = useColorStyle({ backgroundColor: `${tone}Fill` });
  return (
    <View style={[styles.badge, colorStyle]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function ProBadge() {
  return <Badge label="Pro" tone="warning" />;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADIUS.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
