import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_SOURCES = { BricolageGrotesque_700Bold, Figtree_400Regular, Figtree_600SemiBold };

const heading: TextStyle = { fontFamily: 'BricolageGrotesque_700Bold' };
const figure: TextStyle = { ...heading, fontVariant: ['tabular-nums'] };
const regular: TextStyle = { fontFamily: 'Figtree_400Regular' };
const strong: TextStyle = { fontFamily: 'Figtree_600SemiBold' };

export const TEXT_STYLES = StyleSheet.create({
  display: { ...heading, fontSize: 44, lineHeight: 52, letterSpacing: -0.8 },
  title: { ...heading, fontSize: 29, lineHeight: 35, letterSpacing: -0.5 },
  headline: { ...heading, fontSize: 24, lineHeight: 29, letterSpacing: -0.3 },
  heading: { ...heading, fontSize: 20, lineHeight: 26 },
  figureLarge: { ...figure, fontSize: 58, lineHeight: 66 },
  figure: { ...figure, fontSize: 34, lineHeight: 40 },
  figureSmall: { ...figure, fontSize: 22, lineHeight: 28 },
  body: { ...regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { ...strong, fontSize: 16, lineHeight: 23 },
  caption: { ...regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { ...strong, fontSize: 14, lineHeight: 19 },
  label: { ...strong, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large grows less than body text, as in the Android and iOS type scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.35,
  headline: 1.5,
  heading: 1.7,
  figureLarge: 1.2,
  figure: 1.35,
  figureSmall: 1.5,
};
