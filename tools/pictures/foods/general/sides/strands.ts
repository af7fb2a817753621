import { mixRamp, parseRamp, type Ramp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { getLength } from '../../../engine/math';
import { setFinish, type Piece } from '../../../engine/piece';
import type { Random } from '../../../engine/random';
import { createScatteredSide } from './scattered';

const NOODLE = parseRamp('f6e0a0 e4bc68');
const CABBAGE = parseRamp('f2f0cc c4d484');
const SLAW_COLORS = [
  CABBAGE,
  CABBAGE,
  CABBAGE,
  CABBAGE,
  parseRamp('a8508c 702860'),
  parseRamp('f8a040 e87c20'),
];

/** A circular arc that dips at both ends, so that overlapping strands look woven. */
function createStrand(
  random: Random,
  options: { halfLength: number; radius: number; halfAngle: number; color: Ramp },
): Piece {
  const { halfLength, radius, halfAngle, color } = options;
  const arcRadius = halfLength / Math.sin(halfAngle);
  const bend = arcRadius * (1 - Math.cos(halfAngle));
  const tone = random.getFloat();
  return {
    halfLength: halfLength + radius,
    halfWidth: bend / 2 + radius,
    paintPoint(point) {
      const along = point.x / halfLength;
      const distance =
        Math.abs(getLength(point.x, point.y + arcRadius - bend / 2) - arcRadius) - radius;
      if (distance > 0) return false;
      point.height =
        radius * getDomeProfile(distance, radius) + 0.16 * halfLength * (1 - along * along);
      mixRamp(point, color, tone);
      setFinish(point, 0.7, 0.8);
      return true;
    },
  };
}

function createSlawShred(random: Random): Piece {
  return createStrand(random, {
    halfLength: random.getFloat(26, 48),
    radius: random.getFloat(2.8, 5.4),
    halfAngle: random.getFloat(0.25, 0.8),
    color: random.pickItem(SLAW_COLORS),
  });
}

export const slaw = createScatteredSide({
  color: CABBAGE,
  spacing: 13,
  margin: 40,
  thickness: 14,
  looseness: 8,
  createPiece: createSlawShred,
});

export const noodles = createScatteredSide({
  color: NOODLE,
  spacing: 21,
  margin: 66,
  thickness: 10,
  looseness: 8,
  createPiece: (random) =>
    createStrand(random, {
      halfLength: random.getFloat(46, 76),
      radius: 5.6,
      halfAngle: random.getFloat(1, 1.5),
      color: NOODLE,
    }),
});
