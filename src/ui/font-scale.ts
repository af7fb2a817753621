import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** The user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, because Android and iOS apply the font scale themselves. */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  _maxFontScale?: number,
): StyleProp<TextStyle> {
  return style;
}
