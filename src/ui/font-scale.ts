import { createContext, useContext } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { scaleTextStyle } from '../device/views/font-scale';

export const FontScaleContext = createContext(1);

/** The user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  maxFontScale = Infinity,
): StyleProp<TextStyle> {
  return scaleTextStyle(style, Math.min(useFontScale(), maxFontScale));
}
