import { parseRamp } from '../../../engine/color';
import { createGrain } from '../garnishes/grains';
import { createMound } from './mound';
import { createScatteredSide } from './scattered';
import { stackSides } from './stacked';

const RICE_GRAIN = {
  halfLength: 12,
  halfWidth: 4.2,
  gloss: 0.55,
  color: parseRamp('fdfbf6 f4eee0'),
};

/** One layer of grains over a mound of the same color, which hides the gaps between them. */
export const rice = stackSides(
  createMound({ color: RICE_GRAIN.color, thickness: 16, grainHeight: 1, gloss: 0.2 }),
  createScatteredSide({
    color: RICE_GRAIN.color,
    spacing: 1.35 * Math.sqrt(RICE_GRAIN.halfLength * RICE_GRAIN.halfWidth),
    margin: 20,
    thickness: 0,
    looseness: 3,
    createPiece: (random) => createGrain(random, RICE_GRAIN),
  }),
);
