import { parseRamp } from '../../engine/color';
import { fresh } from '../general/coatings/smooth';
import { createGrain } from '../general/garnishes/grains';
import { createLeaf } from '../general/garnishes/leaf';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

/** Spinach, arugula or a soft herb. It takes a color but no coating. */
export const saladLeaf: Shape = {
  coating: fresh,
  color: PALETTES.leaf,
  createPiece: ({ random, color }) =>
    createLeaf(random, { halfLength: 60, halfWidth: 28, color, ruffle: 0.45 }),
};

/** A black bean by default. It takes a color but no coating. */
export const bean: Shape = {
  coating: fresh,
  color: parseRamp('46302e 22161a'),
  createPiece: ({ random, color }) =>
    createGrain(random, { halfLength: 13, halfWidth: 8.5, color, gloss: 0.9 }),
};
