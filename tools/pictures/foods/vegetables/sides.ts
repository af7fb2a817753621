import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { getLength, getStripeDistance } from '../../engine/math';
import { setFinish, type Piece } from '../../engine/piece';
import { Random } from '../../engine/random';
import { arrangeRow } from '../../layouts/rows';
import { createFoodSide } from '../food-side';
import { createGrain, type GrainOptions } from '../general/garnishes/grains';
import { PALETTES } from '../general/palettes';
import { createMound } from '../general/sides/mound';
import { rice } from '../general/sides/rice';
import { createScatteredSide } from '../general/sides/scattered';
import { stackSides } from '../general/sides/stacked';
import { noodles } from '../general/sides/strands';
import type { Side } from '../types';
import { spear } from './spear';

const CHICKPEA = {
  halfLength: 19,
  halfWidth: 17,
  color: parseRamp('ecc880 c88c3c'),
  roughness: 0.2,
};
const CORN_KERNEL = {
  halfLength: 15,
  halfWidth: 12,
  color: parseRamp('fcf0b8 fce27c f8d450 f4c63c f0bc34 e0a028 8c4c14'),
  gloss: 0.8,
};
const EDAMAME = { halfLength: 19, halfWidth: 13, color: parseRamp('a8c85c 78a438'), gloss: 0.7 };
const KIDNEY_BEAN = {
  halfLength: 20,
  halfWidth: 11,
  color: parseRamp('8c3028 5c1818'),
  gloss: 0.8,
};
const LENTIL = { halfLength: 9, halfWidth: 8, color: parseRamp('9c8450 5c4c2c'), gloss: 0.7 };
const VERMICELLI = parseRamp('fcf8ec ece2c8');
const STRAND_RADIUS = 3;

function createGrainScatter(grain: GrainOptions, spacing: number): Side {
  return createScatteredSide({
    color: grain.color,
    spacing,
    margin: 34,
    thickness: 0,
    looseness: 0.6 * grain.halfWidth,
    createPiece: (random) => createGrain(random, grain),
  });
}

function createGrainHeap(grain: GrainOptions): Side {
  const mound = createMound({ color: grain.color, thickness: 12, grainHeight: 1, gloss: 0.4 });
  return stackSides(mound, createGrainScatter(grain, 1.25 * grain.halfWidth));
}

/** An arc of five parallel strands that dips at both ends. */
function createStrandBundle(random: Random): Piece {
  const radius = random.getFloat(50, 95);
  const tone = random.getFloat();
  return {
    halfLength: radius + 20,
    halfWidth: radius / 2 + 20,
    paintPoint(point) {
      const arcY = point.y + radius / 2;
      const offset = getLength(point.x, arcY) - radius;
      const distance = getStripeDistance(offset, 7.5) - STRAND_RADIUS;
      if (distance > 0 || Math.abs(offset) > 19 || arcY < 0) return false;
      point.height = STRAND_RADIUS * getDomeProfile(distance, STRAND_RADIUS) + (14 * arcY) / radius;
      mixRamp(point, VERMICELLI, tone);
      setFinish(point, 0.6, 0.9);
      return true;
    },
  };
}

export const VEGETABLE_SIDES: Record<string, Side> = {
  asparagus: createFoodSide({ shape: spear, count: 6 }, arrangeRow),
  chickpeas: createGrainHeap(CHICKPEA),
  'corn-kernels': createGrainHeap(CORN_KERNEL),
  'edamame-rice': stackSides(rice, createGrainScatter(EDAMAME, 50)),
  lentils: createGrainHeap(LENTIL),
  'rice-and-peas': stackSides(rice, createGrainScatter(KIDNEY_BEAN, 54)),
  // One layer of noodles leaves gaps.
  'spaghetti-marinara': stackSides(
    stackSides(noodles, noodles),
    createMound({ color: PALETTES.marinara, thickness: 12, grainHeight: 2.5, gloss: 0.9 }),
    96,
  ),
  vermicelli: createScatteredSide({
    color: VERMICELLI,
    spacing: 34,
    margin: 76,
    thickness: 8,
    looseness: 8,
    createPiece: createStrandBundle,
  }),
};
