import { mixRamp, parseRamp, type Ramp } from '../../../engine/color';
import { Noise } from '../../../engine/noise';
import { setFinish, type Piece } from '../../../engine/piece';
import type { Random } from '../../../engine/random';
import type { Garnish } from '../../types';
import { PALETTES } from '../palettes';

/** `roughness` is 0 for a smooth seed and about 1.3 for a jagged flake. */
export type GrainOptions = {
  halfLength: number;
  halfWidth: number;
  color: Ramp;
  roughness?: number;
  gloss?: number;
};

export function createGrain(random: Random, options: GrainOptions): Piece {
  const { halfLength, halfWidth, color, roughness = 0, gloss = 0.4 } = options;
  const noise = new Noise(random);
  const tone = random.getFloat();
  return {
    halfLength: halfLength * (1.05 + 0.3 * roughness),
    halfWidth: halfWidth * (1.05 + 0.3 * roughness),
    sinkDepth: 0.3 * halfWidth,
    paintPoint(point) {
      const along = point.x / halfLength;
      const across = point.y / (halfWidth * (1 - 0.25 * along));
      const jag =
        roughness > 0 ? roughness * noise.sampleSmooth(point.x, point.y, 0.8 * halfLength) : 0;
      const fullness = 1 - along * along - across * across + jag;
      if (fullness < 0) return false;
      point.height = 0.6 + 0.7 * halfWidth * Math.sqrt(fullness);
      mixRamp(point, color, tone);
      setFinish(point, gloss, 0.7);
      return true;
    },
  };
}

export function createGrainGarnish(count: number, options: GrainOptions): Garnish {
  return { count, createPiece: (random) => createGrain(random, options) };
}

export const SESAME_SEED = { halfLength: 4.8, halfWidth: 2.6, color: parseRamp('f4e6c2 dcb678') };

export const GRAIN_GARNISHES: Record<string, Garnish> = {
  sesame: createGrainGarnish(320, SESAME_SEED),
  salt: createGrainGarnish(160, {
    halfLength: 3,
    halfWidth: 2.3,
    color: parseRamp('ffffff f6eedd'),
    roughness: 1.2,
  }),
  pepper: createGrainGarnish(340, {
    halfLength: 2,
    halfWidth: 1.5,
    color: parseRamp('20140e 4a2c18'),
    roughness: 1.2,
  }),
  'chili-flakes': createGrainGarnish(110, {
    halfLength: 4.8,
    halfWidth: 3,
    color: parseRamp('c0381a 8a1c0e'),
    roughness: 1.3,
  }),
  crumbs: createGrainGarnish(150, {
    halfLength: 4,
    halfWidth: 3,
    color: parseRamp('e4b460 c07c30'),
    roughness: 1.3,
  }),
  parmesan: createGrainGarnish(620, {
    halfLength: 4.2,
    halfWidth: 2.4,
    color: parseRamp('fbf2d6 eedca4'),
    roughness: 1.5,
  }),
  feta: createGrainGarnish(52, {
    halfLength: 12,
    halfWidth: 10,
    color: parseRamp('fbf8ee f0e8d4'),
    roughness: 1.1,
  }),
  garlic: createGrainGarnish(120, {
    halfLength: 5.5,
    halfWidth: 4,
    color: parseRamp('f6e4ac dcac58'),
    roughness: 0.8,
    gloss: 0.8,
  }),
  nuts: createGrainGarnish(80, {
    halfLength: 9,
    halfWidth: 6.5,
    color: parseRamp('ecd09c b47c3c'),
    roughness: 0.8,
  }),
  pomegranate: createGrainGarnish(60, {
    halfLength: 10,
    halfWidth: 7,
    color: parseRamp('c42038 8c1028'),
    gloss: 1,
  }),
  'diced-tomato': createGrainGarnish(44, {
    halfLength: 13,
    halfWidth: 10,
    color: PALETTES.red.slice(1, 3),
    roughness: 0.5,
    gloss: 0.9,
  }),
  chives: createGrainGarnish(130, {
    halfLength: 8,
    halfWidth: 3,
    color: PALETTES.leaf.slice(1, 4),
  }),
  zest: createGrainGarnish(150, {
    halfLength: 7,
    halfWidth: 1.9,
    color: parseRamp('fce450 f0c820'),
    roughness: 0.9,
  }),
};
