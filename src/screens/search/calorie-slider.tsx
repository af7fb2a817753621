import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';

import { MAX_KCAL } from '../../domain/discovery/filters';
import { type BoundIndex, getNearestBoundIndex } from '../../domain/discovery/kcal-range';
import { HorizontalGestureDetector } from '../../ui/horizontal-gesture-detector';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../../ui/theme';
import { type BoundControlProps, CalorieThumb, getTrackPercentage } from './calorie-thumb';

/** Keeps a thumb at either end of the track inside the touch area. */
const TRACK_INSET = MIN_TOUCH_SIZE / 2;
const DRAG_ACTIVATION_DISTANCE = 6;

/** A two-thumb slider. A drag or a tap anywhere on the track moves the nearest thumb. */
export function CalorieSlider({ range, onMoveBound }: Omit<BoundControlProps, 'boundIndex'>) {
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedIndex, setDraggedIndex] = useState<BoundIndex | null>(null);
  const [minKcal, maxKcal] = range;

  function getKcalAt(x: number): number {
    return ((x - TRACK_INSET) / trackWidth) * MAX_KCAL;
  }

  function getBoundIndexAt(x: number): BoundIndex {
    return getNearestBoundIndex(range, getKcalAt(x));
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin(({ x }) => setDraggedIndex(getBoundIndexAt(x)))
    .onUpdate(({ x }) => onMoveBound(draggedIndex ?? getBoundIndexAt(x), getKcalAt(x)))
    .onFinalize(() => setDraggedIndex(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_ACTIVATION_DISTANCE)
    .onStart(({ x }) => onMoveBound(getBoundIndexAt(x), getKcalAt(x)));

  const selectionStyle = {
    left: getTrackPercentage(minKcal),
    width: getTrackPercentage(maxKcal - minKcal),
    backgroundColor: colors.accent,
  };

  return (
    // On Android a Modal is outside the app's gesture root.
    <GestureHandlerRootView style={styles.root}>
      <HorizontalGestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View collapsable={false} style={styles.touchArea}>
          <View
            style={styles.track}
            onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          >
            <View style={[styles.bar, { backgroundColor: colors.line }]} />
            <View style={[styles.bar, selectionStyle]} />
            <CalorieThumb range={range} boundIndex={0} onMoveBound={onMoveBound} />
            <CalorieThumb range={range} boundIndex={1} onMoveBound={onMoveBound} />
          </View>
        </View>
      </HorizontalGestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { height: MIN_TOUCH_SIZE },
  touchArea: { paddingHorizontal: TRACK_INSET },
  track: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  bar: { position: 'absolute', width: '100%', height: 6, borderRadius: RADIUS.pill },
});
