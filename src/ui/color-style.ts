import { StyleSheet } from 'react-native';

import { type ColorName, type Colors, useColors } from './theme';

type ColorProperty = 'color' | 'backgroundColor' | 'borderColor';
type ColorStyle = Partial<Record<ColorProperty, string>>;
export type ColorNames = Partial<Record<ColorProperty, ColorName>>;

const stylesByKey = new Map<string, ColorStyle>();

function getColorStyle(colors: Colors, names: ColorNames): ColorStyle {
  const entries = Object.entries(names).map(([property, name]) => [property, colors[name]]);
  const key = entries.join();
  const style =
    stylesByKey.get(key) ?? StyleSheet.create({ style: Object.fromEntries(entries) }).style;
  stylesByKey.set(key, style);
  return style;
}

/**
 * Resolves `names` in the current palette to a shared style. A browser applies that as a class,
 * which costs less than an inline style.
 */
export function useColorStyle(names: ColorNames): ColorStyle {
  return getColorStyle(useColors(), names);
}
