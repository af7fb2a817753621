import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

export function useSystemFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, because Android and iOS apply the font scale themselves. */
export function scaleTextStyle(style: StyleProp<TextStyle>, _scale: number): StyleProp<TextStyle> {
  return style;
}
