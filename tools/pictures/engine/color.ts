import { clampValue } from './math';

/** A color in linear light, each channel from 0 to 1. */
export type Color = { red: number; green: number; blue: number };

/** Evenly spaced colors from pale (position 0) to dark (position 1). */
export type Ramp = readonly Readonly<Color>[];

export const DISPLAY_GAMMA = 2.2;

/** The ramp position of a food's typical color; browning moves away from it. */
export const BASE_TONE = 0.33;

/** Parses six hexadecimal digits such as `de9e3a`. */
export function parseColor(hex: string): Color {
  const parseChannel = (offset: number) =>
    (parseInt(hex.slice(offset, offset + 2), 16) / 255) ** DISPLAY_GAMMA;
  return { red: parseChannel(0), green: parseChannel(2), blue: parseChannel(4) };
}

/** Parses space-separated hexadecimal colors. */
export function parseRamp(hexColors: string): Ramp {
  return hexColors.split(' ').map(parseColor);
}

export function mixColor(target: Color, color: Readonly<Color>, opacity = 1): void {
  target.red += (color.red - target.red) * opacity;
  target.green += (color.green - target.green) * opacity;
  target.blue += (color.blue - target.blue) * opacity;
}

export function mixRamp(target: Color, ramp: Ramp, position: number, opacity = 1): void {
  const scaledPosition = clampValue(position, 0, 0.9999) * (ramp.length - 1);
  const index = scaledPosition | 0;
  const pale = ramp[index];
  if (pale === undefined) throw new RangeError('ramp must not be empty');
  const dark = ramp[index + 1] ?? pale;
  const weight = scaledPosition - index;
  target.red += (pale.red + (dark.red - pale.red) * weight - target.red) * opacity;
  target.green += (pale.green + (dark.green - pale.green) * weight - target.green) * opacity;
  target.blue += (pale.blue + (dark.blue - pale.blue) * weight - target.blue) * opacity;
}

export function scaleColor(target: Color, factor: number): void {
  target.red *= factor;
  target.green *= factor;
  target.blue *= factor;
}

export function getBaseColor(ramp: Ramp): Color {
  const color = parseColor('808080');
  mixRamp(color, ramp, BASE_TONE);
  return color;
}

/** The Euclidean distance in display space: 0 for equal colors, 1.73 for black and white. */
export function getColorDistance(first: Color, second: Color): number {
  const getDelta = (channel: keyof Color) =>
    first[channel] ** (1 / DISPLAY_GAMMA) - second[channel] ** (1 / DISPLAY_GAMMA);
  return Math.hypot(getDelta('red'), getDelta('green'), getDelta('blue'));
}
