import { parseRamp } from '../../../engine/color';
import { createLeaf } from '../garnishes/leaf';
import { PALETTES } from '../palettes';
import { createScatteredSide } from './scattered';

const LETTUCE = parseRamp('ccd484 9cb850 6e9632 467022');

export const greens = createScatteredSide({
  color: PALETTES.leaf,
  spacing: 44,
  margin: 48,
  thickness: 6,
  looseness: 12,
  createPiece: (random) =>
    createLeaf(random, {
      halfLength: random.getFloat(46, 68),
      halfWidth: random.getFloat(24, 34),
      color: random.pickItem([PALETTES.leaf, LETTUCE]),
      ruffle: random.getFloat(0.03, 0.2),
    }),
});
