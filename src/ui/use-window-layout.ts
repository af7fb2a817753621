import { useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';

const MIN_LANDSCAPE_WIDTH = 640;
const MAX_SHORT_HEIGHT = 480;
const MIN_LARGE_FONT_SCALE = 1.4;

/** The breakpoints that screens share. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  return {
    /** A desktop window, or a phone or tablet on its side. */
    isLandscape: width > height && width >= MIN_LANDSCAPE_WIDTH,
    /** A phone on its side. */
    isShort: height <= MAX_SHORT_HEIGHT,
    hasLargeText: useFontScale() >= MIN_LARGE_FONT_SCALE,
  };
}
