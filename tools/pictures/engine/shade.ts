import { blurBuffer } from './blur';
import type { Canvas } from './canvas';
import { DISPLAY_GAMMA } from './color';
import { computeLighting } from './lighting';
import { clampValue, smoothStep } from './math';

/** Per channel: the key light, the fill light, its shift near food, and subsurface scattering. */
const CHANNELS = [
  { buffer: 'reds', key: 1.36, fill: 0.34, fillShift: 0.08, scatterIn: 1.1, scatterOut: 0.7 },
  { buffer: 'greens', key: 1.31, fill: 0.35, fillShift: -0.02, scatterIn: 0.6, scatterOut: 0.6 },
  { buffer: 'blues', key: 1.23, fill: 0.37, fillShift: -0.19, scatterIn: 0.4, scatterOut: 0.4 },
] as const;
const SUBSURFACE_RADIUS = 3;
const FOOD_GLOW_RADIUS = 14;
/** The fraction of occluded light that bounces back in the surface's own color. */
const FOOD_BOUNCE = 0.72;
const VESSEL_BOUNCE = 0.45;
const EXPOSURE = { topLeft: 1.14, lossAcross: 0.13, lossDown: 0.15 };
const TONE_SHOULDER = 0.6;
const TONE_CONTRAST = 0.14;
const TONE_STEPS_PER_UNIT = 2048;

const TONE_CURVE = Uint8Array.from({ length: 4 * TONE_STEPS_PER_UNIT }, (_, index) => {
  const light = index / TONE_STEPS_PER_UNIT;
  const headroom = 1 - TONE_SHOULDER;
  const compressed =
    light < TONE_SHOULDER
      ? light
      : TONE_SHOULDER + headroom * Math.tanh((light - TONE_SHOULDER) / headroom);
  const display = compressed ** (1 / DISPLAY_GAMMA);
  return Math.round(255 * (display + TONE_CONTRAST * (smoothStep(0, 1, display) - display)));
});

function createFoodMask({ translucencies }: Canvas): Float32Array {
  const mask = new Float32Array(translucencies.length);
  for (let index = 0; index < mask.length; index++) {
    if ((translucencies[index] ?? 0) > 0) mask[index] = 1;
  }
  return mask;
}

/** Lights the canvas and returns 8-bit RGB samples, row by row. */
export function shadeCanvas(canvas: Canvas): Uint8Array {
  const { columnCount, rowCount, translucencies } = canvas;
  const { diffuse, specular, ambient } = computeLighting(canvas);
  const scattered = blurBuffer(canvas, diffuse, SUBSURFACE_RADIUS);
  const foodGlow = blurBuffer(canvas, createFoodMask(canvas), FOOD_GLOW_RADIUS);
  const output = new Uint8Array(diffuse.length * CHANNELS.length);

  CHANNELS.forEach(({ buffer, key, fill, fillShift, scatterIn, scatterOut }, channelIndex) => {
    const albedos = canvas[buffer];
    for (let row = 0, index = 0; row < rowCount; row++) {
      const rowExposure = EXPOSURE.topLeft - (EXPOSURE.lossDown * row) / rowCount;
      for (let column = 0; column < columnCount; column++, index++) {
        const albedo = clampValue(albedos[index] ?? 0);
        const translucency = translucencies[index] ?? 0;
        const direct = diffuse[index] ?? 0;
        const openness = ambient[index] ?? 0;
        const bleed = ((scattered[index] ?? 0) - direct) * translucency;
        const keyLight = key * (direct + bleed * (bleed > 0 ? scatterIn : scatterOut));
        const bounce = (1 - openness) * (translucency > 0 ? FOOD_BOUNCE : VESSEL_BOUNCE);
        const fillLight =
          ((fill + fillShift * (foodGlow[index] ?? 0)) * openness) / (1 - bounce * albedo);
        const exposure = rowExposure - (EXPOSURE.lossAcross * column) / columnCount;
        const light = (albedo * (keyLight + fillLight) + (specular[index] ?? 0)) * exposure;
        const toneIndex = clampValue(light * TONE_STEPS_PER_UNIT, 0, TONE_CURVE.length - 1) | 0;
        output[index * CHANNELS.length + channelIndex] = TONE_CURVE[toneIndex] ?? 0;
      }
    }
  });
  return output;
}
