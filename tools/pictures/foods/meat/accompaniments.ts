import { getBaseColor, mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { Noise } from '../../engine/noise';
import { setFinish, type Piece } from '../../engine/piece';
import { Random } from '../../engine/random';
import { arrangeSpread } from '../../layouts/heaps';
import { createFoodPiece } from '../food-pieces';
import { createFoodSide } from '../food-side';
import { createGrainGarnish } from '../general/garnishes/grains';
import { createLeaf } from '../general/garnishes/leaf';
import { PALETTES } from '../general/palettes';
import { fineShred } from '../general/shapes/fine-cuts';
import { wedge } from '../general/shapes/wedge';
import { createMound } from '../general/sides/mound';
import { createScatteredSide } from '../general/sides/scattered';
import type { Garnish, Side } from '../types';

export const SAUERKRAUT = parseRamp('f6ecc0 e8d694 d0b468');
const MELTED_BUTTER = parseRamp('f8dc84 f0c85c dca034');
const CAPER = { halfLength: 9, halfWidth: 7.5, color: parseRamp('7c8434 4c5820'), gloss: 0.8 };
const PARMESAN_SHAVING = {
  halfLength: 30,
  halfWidth: 13,
  color: parseRamp('fbf2d4 f2e2b0'),
};

function createShredHeap(color: Ramp): Side {
  return createScatteredSide({
    color,
    spacing: 10,
    margin: 44,
    thickness: 12,
    looseness: 5,
    createPiece: (random) => createFoodPiece({ shape: fineShred, color }, random),
  });
}

function createShaving(random: Random): Piece {
  const { halfLength, halfWidth, color } = PARMESAN_SHAVING;
  const noise = new Noise(random);
  const slant = random.getOffset(0.7);
  return {
    halfLength: halfLength + 12,
    halfWidth: halfWidth + 6,
    sinkDepth: 3,
    paintPoint(point) {
      const { x, y } = point;
      const grain = noise.sampleFractal(x, y, 12);
      if (getBoxDistance(x + slant * y, y, halfLength, halfWidth + 0.12 * x, 2) > 2 * grain)
        return false;
      point.height = 3 + 0.006 * x * x + 0.5 * grain;
      mixRamp(point, color, 0.5 + grain);
      setFinish(point, 0.3, 0.9);
      return true;
    },
  };
}

export const MEAT_SIDES: Record<string, Side> = {
  'apple-sauerkraut': {
    dominantColor: getBaseColor(SAUERKRAUT),
    drawSide(stage) {
      createShredHeap(SAUERKRAUT).drawSide(stage);
      const apples = {
        shape: wedge,
        color: PALETTES['pale-golden'],
        accent: PALETTES.red.slice(0, 3),
        count: 14,
        size: 0.56,
      };
      createFoodSide(apples, arrangeSpread).drawSide(stage);
    },
  },
  'butter-pool': createMound({ color: MELTED_BUTTER, thickness: 2, grainHeight: 0.1, gloss: 1 }),
  'fine-cabbage': createShredHeap(fineShred.color),
  'peppery-greens': createScatteredSide({
    color: PALETTES.leaf,
    spacing: 36,
    margin: 44,
    thickness: 4,
    looseness: 24,
    createPiece: (random) =>
      createLeaf(random, {
        halfLength: random.getFloat(48, 70),
        halfWidth: 19,
        color: PALETTES.leaf,
        ruffle: 0.28,
      }),
  }),
};

export const MEAT_GARNISHES: Record<string, Garnish> = {
  'brined-capers': createGrainGarnish(60, CAPER),
  'parmesan-curls': { count: 9, createPiece: createShaving },
};
