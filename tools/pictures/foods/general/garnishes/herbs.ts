import { parseRamp } from '../../../engine/color';
import { createPose, type Piece } from '../../../engine/piece';
import type { Random } from '../../../engine/random';
import type { Garnish } from '../../types';
import { PALETTES } from '../palettes';
import { createGrain } from './grains';
import { createLeaf } from './leaf';

const WOODY_HERB = parseRamp('94a858 5e7e34 3c5c24 283e18');
const STEM = { halfLength: 62, halfWidth: 1.7, color: parseRamp('7a7038 5a4a26') };

function createLeafGarnish(options: {
  count: number;
  halfLength: number;
  ruffle: number;
}): Garnish {
  return {
    count: options.count,
    createPiece(random) {
      const halfLength = options.halfLength * random.getFloat(0.6, 1.2);
      return createLeaf(random, {
        halfLength,
        halfWidth: 0.6 * halfLength,
        color: PALETTES.leaf,
        ruffle: options.ruffle,
      });
    },
  };
}

function createSprig(
  random: Random,
  leafCount: number,
  leafSize: { halfLength: number; halfWidth: number },
): Piece {
  const parts = Array.from({ length: leafCount }, (_, index) => {
    const angle = (index % 2 === 0 ? 1 : -1) * random.getFloat(0.4, 1.2);
    const stemX = STEM.halfLength * ((1.75 * index) / leafCount - 0.75);
    return {
      piece: createLeaf(random, { ...leafSize, color: WOODY_HERB, ruffle: 0 }),
      pose: createPose(
        stemX + leafSize.halfLength * Math.cos(angle),
        leafSize.halfLength * Math.sin(angle),
        angle,
      ),
      elevation: random.getFloat(0, 3),
    };
  });
  return { ...createGrain(random, STEM), parts };
}

export const HERB_GARNISHES: Record<string, Garnish> = {
  parsley: createLeafGarnish({ count: 110, halfLength: 8.5, ruffle: 0.8 }),
  cilantro: createLeafGarnish({ count: 42, halfLength: 16, ruffle: 0.8 }),
  basil: createLeafGarnish({ count: 9, halfLength: 40, ruffle: 0.04 }),
  mint: createLeafGarnish({ count: 13, halfLength: 26, ruffle: 0.15 }),
  rosemary: {
    count: 4,
    createPiece: (random) => createSprig(random, 22, { halfLength: 18, halfWidth: 3.2 }),
  },
  thyme: {
    count: 6,
    createPiece: (random) => createSprig(random, 13, { halfLength: 7.5, halfWidth: 4 }),
  },
};
