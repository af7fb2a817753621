import { mixRamp, parseRamp } from '../../engine/color';
import { blendDistances, getEllipseDistance } from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { rub } from '../general/coatings/rub';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const CASHEW_ARC_RADIUS = 25;
const CASHEW_HALF_ANGLE = 1.2;
const CHESTNUT_FLESH = parseRamp('f8dc88 ecbc58 c88838 845024');

export const wholeAlmond: Shape = {
  coating: baked,
  color: PALETTES.paprika,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 36,
      halfWidth: 23,
      thickness: 12,
      bevel: 18,
      noiseOffset: 0.6,
      getDistance: (x, y) => getEllipseDistance(x, y / (1 - 0.013 * x), 35, 19),
      addRelief(point) {
        const groove = context.noise.sampleSmooth(point.x, point.y, 44, 4);
        point.height += 0.5 * groove;
        point.browning -= 0.08 * groove + 0.08;
      },
    }),
};

export const wholeCashew: Shape = {
  coating: baked,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 42,
      halfWidth: 30,
      thickness: 10,
      bevel: 11,
      noiseOffset: 1,
      coreDepth: 14,
      getDistance(x, y) {
        const angle = clampValue(Math.atan2(x, 14 - y), -CASHEW_HALF_ANGLE, CASHEW_HALF_ANGLE);
        const arcX = CASHEW_ARC_RADIUS * Math.sin(angle);
        const arcY = 14 - CASHEW_ARC_RADIUS * Math.cos(angle);
        return getLength(x - arcX, y - arcY) - 16 - 3 * angle + 2.2 * angle * angle;
      },
      addRelief(point) {
        const patch = context.noise.sampleSmooth(point.x, point.y, 26);
        point.browning = point.centrality * (0.2 + 0.42 * patch) - 0.04;
      },
    }),
};

export const pecanHalf: Shape = {
  coating: baked,
  color: parseRamp('c07c3c 985424 6c3418 40200e'),
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 46,
      halfWidth: 28,
      thickness: 12,
      bevel: 16,
      noiseOffset: 1.5,
      getDistance: (x, y) => getEllipseDistance(x, y, 45, 27),
      addRelief(point) {
        const { x, y } = point;
        const wrinkle = context.noise.sampleSmooth(x, y, 6, 14);
        const furrow = smoothStep(4.5, 0, Math.abs(Math.abs(y) - 9 + 0.002 * x * x + wrinkle));
        point.height += 0.9 * wrinkle - 5 * furrow;
        point.browning = 0.45 * furrow - 0.06;
      },
    }),
};

/** A glossy shell that has curled open along its cut. */
export const roastedChestnut: Shape = {
  coating: baked,
  color: parseRamp('a05a2c 74361c 4c2214 2a140e'),
  createPiece(context) {
    const { random, noise } = context;
    const gapHalfWidth = random.getFloat(14, 23);
    return createSolid(context, {
      halfLength: 50,
      halfWidth: 54,
      thickness: 32,
      bevel: 42,
      noiseOffset: 2,
      getDistance: (x, y) =>
        getEllipseDistance(x, y, 49, 43) - (y < 0 ? 9 * smoothStep(26, -8, Math.abs(x)) : 0),
      addRelief(point) {
        point.browning += 0.14 * noise.sampleSmooth(point.x, point.y, 4, 60);
      },
      addDetail(point) {
        const { x, y } = point;
        const gapDistance =
          Math.abs(y) - gapHalfWidth * (1 - (x / 43) ** 2) + 1.5 * noise.sampleSmooth(x, y, 11);
        if (gapDistance > 0) {
          point.height += 5 * smoothStep(12, 0, gapDistance);
          mixRamp(point, CHESTNUT_FLESH, 0.8, smoothStep(3, 0.5, gapDistance));
          setFinish(point, 0.75, 0.1);
          return;
        }
        const wrinkle = smoothStep(0.25, 0, Math.abs(noise.sampleSmooth(x, y, 14, 34)));
        point.height -= 1 + wrinkle;
        mixRamp(point, CHESTNUT_FLESH, 0.2 + 0.25 * wrinkle + 0.4 * smoothStep(-6, 0, gapDistance));
        setFinish(point, 0.3, 0.6);
      },
    });
  },
};

/** A chickpea with its beak and crease. */
export const roastedChickpea: Shape = {
  coating: rub,
  color: PALETTES.golden,
  createPiece(context) {
    const doneness = context.random.getFloat(-0.08, 0.12);
    return createSolid(context, {
      halfLength: 34,
      halfWidth: 27,
      thickness: 21,
      bevel: 26,
      noiseOffset: 2,
      getDistance: (x, y) => blendDistances(getLength(x, y) - 26, getLength(x - 26, y) - 6, 8),
      addRelief(point) {
        const crease = smoothStep(5, 0, Math.abs(point.y)) * smoothStep(-14, 8, point.x);
        point.height -= 2.5 * crease;
        point.browning = doneness + 0.16 * crease;
      },
    });
  },
};
