import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { createStore, useStore } from 'zustand';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web always reports a font scale of 1, whatever the browser's font size setting. */
function readFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

// Cached, because reading a computed style forces a style recalculation.
const fontScaleStore = createStore(readFontScale);

// The setting has no change event.
for (const eventName of ['focus', 'resize']) {
  window.addEventListener(eventName, () => fontScaleStore.setState(readFontScale()));
}

export function useSystemFontScale(): number {
  return useStore(fontScaleStore);
}

/** Multiplies the font size and line height of `style` by `scale`, as a phone does. */
export function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
