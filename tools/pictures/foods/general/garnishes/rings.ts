import { mixRamp, parseRamp, type Ramp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { getLength } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import { setFinish } from '../../../engine/piece';
import type { Garnish } from '../../types';
import { PALETTES } from '../palettes';

function createRingGarnish({
  count,
  radius,
  color,
}: {
  count: number;
  radius: number;
  color: Ramp;
}): Garnish {
  const halfThickness = 1.6 + 0.09 * radius;
  return {
    count,
    createPiece(random) {
      const noise = new Noise(random);
      const tone = random.getFloat(0.3, 0.7);
      const stretch = random.getFloat(1, 1.45);
      const roll = random.getOffset(2) / radius;
      return {
        halfLength: (radius + 2 * halfThickness) * stretch,
        halfWidth: radius + 2 * halfThickness,
        sinkDepth: 3,
        paintPoint(point) {
          const { x, y } = point;
          const radialOffset =
            getLength(x / stretch, y) - radius + 1.3 * noise.sampleSmooth(x, y, 1.2 * radius);
          const distance = Math.abs(radialOffset) - halfThickness - (0.6 * x) / radius;
          if (distance > 0) return false;
          point.height = 4 + 2 * getDomeProfile(distance, 2) + roll * y;
          mixRamp(point, color, tone + (0.25 * radialOffset) / halfThickness);
          setFinish(point, 0.7, 0.7);
          return true;
        },
      };
    },
  };
}

export const RING_GARNISHES: Record<string, Garnish> = {
  scallion: createRingGarnish({
    count: 46,
    radius: 8,
    color: parseRamp('d8e2a4 98b84c 588c28 34661a'),
  }),
  'red-chili': createRingGarnish({ count: 18, radius: 11, color: PALETTES.red }),
  jalapeno: createRingGarnish({ count: 13, radius: 17, color: PALETTES.leaf }),
  'red-onion': createRingGarnish({ count: 9, radius: 32, color: PALETTES.purple.slice(0, 4) }),
};
