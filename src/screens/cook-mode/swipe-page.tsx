import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { ScreenScroll } from '../../containers/screen';
import { HorizontalGestureDetector } from '../../ui/horizontal-gesture-detector';
import { SPACING } from '../../ui/theme';

const ACTIVATION_DISTANCE = 15;
const SWIPE_DISTANCE = 60;

type SwipePageProps = { onSwipe(offset: 1 | -1): void; children: ReactNode };

/** A page that fades in, scrolls vertically and reports horizontal swipes. */
export function SwipePage({ onSwipe, children }: SwipePageProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <ScreenScroll tabIndex={0}>
      <HorizontalGestureDetector gesture={pan}>
        <View style={styles.page}>
          <MotiView
            from={{ opacity: 0, translateY: 12 }}
            animate={{ opacity: 1, translateY: 0 }}
            transition={{ type: 'timing', duration: 180 }}
            style={styles.page}
          >
            {children}
          </MotiView>
        </View>
      </HorizontalGestureDetector>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, paddingTop: SPACING.sm } });
