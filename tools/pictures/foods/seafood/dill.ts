import { mixRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { getStripeDistance } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { setFinish, type Piece } from '../../engine/piece';
import { Random } from '../../engine/random';
import { PALETTES } from '../general/palettes';
import type { Garnish } from '../types';

const HALF_LENGTH = 24;
const NEEDLE_SPACING = 10;

/** A stem with fine needles that curve toward its tip. */
function createFrond(random: Random): Piece {
  const noise = new Noise(random);
  const tone = random.getFloat(0.35, 0.65);
  return {
    halfLength: HALF_LENGTH,
    halfWidth: 18,
    sinkDepth: 2,
    paintPoint(point) {
      const { x } = point;
      const across = Math.abs(point.y + 3 * noise.sampleSmooth(x, point.y, 20));
      const isNeedle =
        getStripeDistance(x - 1.1 * across - 0.03 * across ** 2, NEEDLE_SPACING) < 1.9 &&
        getEllipseDistance(x - 4, across, HALF_LENGTH - 4, 14) < 0;
      if (across > 1 && !isNeedle) return false;
      point.height = 3;
      mixRamp(point, PALETTES.leaf, tone);
      setFinish(point, 0.4, 0.5);
      return true;
    },
  };
}

export const dillFronds: Garnish = { count: 36, createPiece: createFrond };
