import Trash from '@lucide/icons/icons/trash';
import X from '@lucide/icons/icons/x';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { capitalizeText } from '../../domain/text/format-text';
import { IconButton } from '../../ui/button';
import { HorizontalGestureDetector } from '../../ui/horizontal-gesture-detector';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 96;

type PantryRowProps = {
  name: string;
  /** The first and last rows of an aisle draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onRemove(): void;
};

/** A swipe in either direction removes the item, as does the button. */
export function PantryRow({ name, isFirst, isLast, onRemove }: PantryRowProps) {
  const colors = useColors();
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const [hasUnderlay, setHasUnderlay] = useState(false);

  // A recycled row would inherit the offset of the removed item.
  useLayoutEffect(() => offsetX.set(0), [name, offsetX]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setHasUnderlay, true))
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= REMOVAL_DISTANCE) scheduleOnRN(onRemove);
      else offsetX.set(withTiming(0));
    });

  return (
    <View
      style={[
        styles.container,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.fill, borderColor: colors.line },
      ]}
    >
      {hasUnderlay && (
        <Row style={[StyleSheet.absoluteFill, styles.underlay]}>
          <Icon icon={Trash} color="danger" />
          <Icon icon={Trash} color="danger" />
        </Row>
      )}
      <HorizontalGestureDetector gesture={swipe}>
        <Animated.View style={[styles.row, { backgroundColor: colors.surface }, offsetStyle]}>
          <Text style={styles.name}>{capitalizeText(name)}</Text>
          <IconButton icon={X} label={`Remove ${name}`} color="muted" onPress={onRemove} />
        </Animated.View>
      </HorizontalGestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  underlay: { justifyContent: 'space-between', paddingHorizontal: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  name: { flex: 1, paddingVertical: SPACING.md },
});
