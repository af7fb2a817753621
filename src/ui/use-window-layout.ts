import { useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';

const MAX_NARROW_WIDTH = 350;
const MIN_LANDSCAPE_WIDTH = 640;
const MAX_SHORT_HEIGHT = 480;
const MIN_LARGE_FONT_SCALE = 1.4;

/** The breakpoints that screens share. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    /** A small phone, or any phone with large text. */
    isNarrow: width / fontScale <= MAX_NARROW_WIDTH,
    /** A desktop window, or a phone or tablet on its side. */
    isLandscape: width > height && width >= MIN_LANDSCAPE_WIDTH,
    /** A phone on its side. */
    isShort: height <= MAX_SHORT_HEIGHT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
