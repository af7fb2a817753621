import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import { setFinish, type Piece } from '../../engine/piece';

const HALF_LENGTH = 26;
const STEM = parseRamp('9ca450 68782c 44501e 2e3014');

/** The curved stem of a pepper or eggplant, flared at its negative-x end. */
export function createStem(noise: Noise): Piece {
  return {
    halfLength: HALF_LENGTH,
    halfWidth: 26,
    paintPoint(point) {
      const { x } = point;
      const bentY = point.y - 0.005 * (x + HALF_LENGTH) ** 2;
      const radius = 6.5 + 13 * smoothStep(-4, -HALF_LENGTH, x);
      const distance = getBoxDistance(x, bentY, HALF_LENGTH, radius, 5);
      if (distance > 0) return false;
      const rib = noise.sampleSmooth(x, bentY, 30, 4);
      point.height = 8 * getDomeProfile(distance, 7) + rib;
      mixRamp(point, STEM, 0.35 - 0.25 * rib + 0.4 * smoothStep(14, HALF_LENGTH, x));
      setFinish(point, 0.45, 0.3);
      return true;
    },
  };
}
