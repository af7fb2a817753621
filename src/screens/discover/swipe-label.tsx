import Heart from '@lucide/icons/icons/heart';
import X from '@lucide/icons/icons/x';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { SwipeAction } from '../../domain/discovery/deck-history';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

const PRESETS = {
  liked: { text: 'Save', icon: Heart, color: 'accent', side: 'left' },
  skipped: { text: 'Skip', icon: X, color: 'text', side: 'right' },
} as const;

type SwipeLabelProps = {
  action: SwipeAction;
  dragX: SharedValue<number>;
  /** The signed value of `dragX` at which the label is fully opaque. */
  threshold: number;
};

/** Fades in over a dragged card to show what releasing it will do. */
export function SwipeLabel({ action, dragX, threshold }: SwipeLabelProps) {
  const { text, icon, color, side } = PRESETS[action];
  const presetStyle = { backgroundColor: useColors()[color], [side]: SPACING.xl };
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(dragX.get() / threshold, 0, 1) }));

  return (
    <Animated.View aria-hidden style={[styles.label, presetStyle, fadeStyle]}>
      <Icon icon={icon} color="onAccent" />
      <Text variant="heading" color="onAccent">
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
