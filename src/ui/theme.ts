import { createContext, useContext } from 'react';

export const LIGHT_COLORS = {
  background: '#FBF6EE',
  surface: '#FFFFFF',
  /** The fill of a control that sits on a surface. */
  fill: '#F3EADC',
  text: '#231A14',
  muted: '#6B5E53',
  line: '#EADFD0',
  /** The border of an unchecked control, at 3:1 or more against a surface. */
  outline: '#8C7D70',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  good: '#2F6B3F',
  goodFill: '#E1EFE0',
  warning: '#7A4300',
  warningFill: '#FFE8C7',
  danger: '#B3261E',
  scrim: 'rgba(23, 18, 14, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** Also the palette of the fryer panel, the timer tray and Cook Mode in light mode. */
export const DARK_COLORS: Colors = {
  background: '#17120E',
  surface: '#231A14',
  fill: '#332820',
  text: '#FBF3E8',
  muted: '#C9BDB0',
  line: '#453A32',
  outline: '#8C7D70',
  accent: '#FFB454',
  onAccent: '#231A14',
  good: '#8FD19E',
  goodFill: '#1F3524',
  warning: '#FFCF8F',
  warningFill: '#43300F',
  danger: '#FFB4A8',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const RADIUS = { sm: 8, md: 14, lg: 20, xl: 26, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;
export const MAX_CONTENT_WIDTH = { readable: 680, wide: 1120 };

/** Nest a provider with DARK_COLORS to give a subtree the fryer panel's palette. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
