import { createContext, type ReactNode, useContext } from 'react';
import { Dimensions, type ScaledSize, useWindowDimensions } from 'react-native';

import { useSystemFontScale } from '../device/views/font-scale';
import { FontScaleContext } from './font-scale';

const MAX_NARROW_WIDTH = 350;
const MIN_LANDSCAPE_WIDTH = 640;
const MAX_SHORT_HEIGHT = 480;
const MIN_LARGE_FONT_SCALE = 1.4;

function getWindowLayout({ width, height }: ScaledSize, fontScale: number) {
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

const WindowLayoutContext = createContext(getWindowLayout(Dimensions.get('window'), 1));

/** Subscribes to the window size and the font scale once, for every text and button below it. */
export function WindowLayoutProvider({ children }: { children: ReactNode }) {
  const fontScale = useSystemFontScale();
  const layout = getWindowLayout(useWindowDimensions(), fontScale);
  return (
    <FontScaleContext value={fontScale}>
      <WindowLayoutContext value={layout}>{children}</WindowLayoutContext>
    </FontScaleContext>
  );
}

/** The breakpoints that screens share. */
export function useWindowLayout() {
  return useContext(WindowLayoutContext);
}
