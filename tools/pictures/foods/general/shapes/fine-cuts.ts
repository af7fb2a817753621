import { mixRamp, parseRamp } from '../../../engine/color';
import { getDomeProfile, getEllipseDistance } from '../../../engine/distance';
import { getLength, smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crisp, fresh } from '../coatings/smooth';
import { createGrain } from '../garnishes/grains';
import { PALETTES } from '../palettes';

const SHRED_RADIUS = 3.4;
const RING_HALF_WIDTH = 4.5;

/** A fine shred of cabbage, scallion or ginger. It takes a color but no coating. */
export const fineShred: Shape = {
  coating: fresh,
  color: parseRamp('f4f4d8 dce6a8 b4cc70'),
  createPiece({ random, color }) {
    const halfLength = random.getFloat(36, 60);
    const bend = random.getOffset(26);
    const tone = random.getFloat();
    return {
      halfLength,
      halfWidth: Math.abs(bend) / 2 + SHRED_RADIUS,
      paintPoint(point) {
        const arch = 1 - (point.x / halfLength) ** 2;
        const distance = Math.abs(point.y + bend * (arch - 0.5)) - SHRED_RADIUS;
        if (distance > 0) return false;
        point.height = 7 * arch + 2 * getDomeProfile(distance, SHRED_RADIUS);
        mixRamp(point, color, tone);
        setFinish(point, 0.7, 0.9);
        return true;
      },
    };
  },
};

/** Finely diced onion, pickle or garlic. It takes a color but no coating. */
export const fineDice: Shape = {
  coating: fresh,
  color: PALETTES.white,
  createPiece: ({ random, color }) =>
    createGrain(random, { halfLength: 7, halfWidth: 5.5, color, roughness: 0.6, gloss: 0.85 }),
};

/** A thin oval of almond or garlic, toasted around its edge. */
export const toastedSliver: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 17,
      halfWidth: 11,
      thickness: 1.5,
      bevel: 2,
      noiseOffset: 0.5,
      getDistance: (x, y) => getEllipseDistance(x, y, 16, 8.5 - 0.16 * x),
      addRelief(point, distance) {
        point.browning = 0.5 * smoothStep(-2.6, 0, distance) - 0.1;
      },
    }),
};

/** A thin ring of onion or chile. */
export const thinRing: Shape = {
  coating: fresh,
  color: parseRamp('fcf6e4 f4e6c0 e4c484 c08c40'),
  createPiece(context) {
    const radius = context.random.getFloat(28, 42);
    return createSolid(context, {
      halfLength: radius + RING_HALF_WIDTH,
      halfWidth: radius + RING_HALF_WIDTH,
      thickness: 3,
      bevel: 3,
      noiseOffset: 1,
      getDistance: (x, y) => Math.abs(getLength(x, 1.2 * y) - radius) - RING_HALF_WIDTH,
      addRelief(point) {
        point.height += 0.08 * point.x - 8;
        point.browning = -0.05;
      },
    });
  },
};
