import type { ComponentProps } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

import { FlingBoundary } from '../device/views/fling-boundary';

type DetectorProps = Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'children'>;

/** Detects a horizontal `gesture` and leaves vertical drags to the enclosing scroll view. */
export function HorizontalGestureDetector(props: DetectorProps) {
  return (
    <FlingBoundary>
      <GestureDetector {...props} touchAction="pan-y" />
    </FlingBoundary>
  );
}
