import { MotiView } from 'moti';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HorizontalGestureDetector } from '../../ui/horizontal-gesture-detector';
import { LAYOUT_STYLES } from '../../ui/layout';
import { CardButton } from './card-button';
import { type CardProps, NEXT_CARD_OFFSET } from './card-props';
import { SwipeLabel } from './swipe-label';

const SWIPE_THRESHOLD = 90;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SEC = 0.1;
const DRAG_ACTIVATION_DISTANCE = 10;
const TILT_DEGREES_PER_POINT = 0.05;
const EXIT_DISTANCE = 420;
const TRANSITION = { type: 'timing', duration: 260 } as const;

const TOP_STYLE = { opacity: 1, translateX: 0, translateY: 0, scale: 1, rotate: '0deg' };
const STYLES_BY_POSITION = {
  next: { ...TOP_STYLE, translateY: NEXT_CARD_OFFSET, scale: 0.92 },
  top: TOP_STYLE,
  liked: { ...TOP_STYLE, opacity: 0, translateX: EXIT_DISTANCE, rotate: '12deg' },
  skipped: { ...TOP_STYLE, opacity: 0, translateX: -EXIT_DISTANCE, rotate: '-12deg' },
};
const NEXT_ENTRY_STYLE = { ...STYLES_BY_POSITION.next, opacity: 0, translateY: 0 };

export function SwipeCard({ position, onSwipe, onPress, children }: CardProps) {
  const isTop = position === 'top';
  const isInDeck = isTop || position === 'next';
  const dragX = useSharedValue(0);

  // An undo or a reset returns a card that still has the offset of its swipe.
  useEffect(() => {
    if (isInDeck) dragX.set(withSpring(0));
  }, [isInDeck, dragX]);

  const panGesture = Gesture.Pan()
    .enabled(isTop)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => dragX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      // Measured in the direction of the drag, so that pulling the card back cancels the swipe.
      const distance = Math.sign(translationX) * (translationX + velocityX * FLICK_PROJECTION_SEC);
      if (isCompleted && distance >= SWIPE_THRESHOLD) {
        dragX.set(withTiming(Math.sign(translationX) * EXIT_DISTANCE, TRANSITION));
        scheduleOnRN(onSwipe, translationX > 0 ? 'liked' : 'skipped');
      } else {
        dragX.set(withSpring(0));
      }
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragX.get() },
      { rotate: `${dragX.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));

  function pressUnlessDragged() {
    // A browser also reports a click at the end of a mouse drag.
    const isDisplaced = Math.abs(dragX.get()) >= 1;
    if (!isDisplaced) onPress();
  }

  return (
    <MotiView
      from={position === 'next' ? NEXT_ENTRY_STYLE : STYLES_BY_POSITION[position]}
      animate={STYLES_BY_POSITION[position]}
      transition={TRANSITION}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, styles.layer, !isTop && styles.inert]}
    >
      <HorizontalGestureDetector gesture={panGesture}>
        <Animated.View style={[LAYOUT_STYLES.fill, dragStyle]}>
          <CardButton disabled={!isTop} onPress={pressUnlessDragged}>
            {children}
          </CardButton>
          <SwipeLabel action="liked" dragX={dragX} threshold={SWIPE_THRESHOLD} />
          <SwipeLabel action="skipped" dragX={dragX} threshold={-SWIPE_THRESHOLD} />
        </Animated.View>
      </HorizontalGestureDetector>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  layer: { transformOrigin: 'bottom' },
  inert: { pointerEvents: 'none' },
});
