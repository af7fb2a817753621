import { mixRamp, parseRamp } from '../../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../../engine/math';
import { createPrism, paintPeel } from '../../builders/prism';
import { createSolid } from '../../builders/solid';
import { roasted } from '../../general/coatings/roasted';
import { PALETTES } from '../../general/palettes';
import type { Shape } from '../../types';
import { VEGETABLE_PALETTES } from '../palettes';

const OKRA_PITH = parseRamp('f6e8b0 dcb050 b06c24');

/** A length of slim eggplant, quartered. */
export const eggplantStrip: Shape = {
  coating: roasted,
  color: parseRamp('ecd090 d8a85c b87c38 845020'),
  createPiece(context) {
    const { random, noise } = context;
    const curvature = random.getOffset(0.002);
    const peelY = random.getFloat(0, 16);
    return createPrism(context, {
      halfLength: 70,
      halfWidth: 30,
      wallWidth: 12,
      getFaceDistance: (x, y) => getBoxDistance(x, y + curvature * x * x, 70, 19, 8),
      addDetail: (point) =>
        paintPeel(
          point,
          noise,
          VEGETABLE_PALETTES['eggplant-skin'],
          point.y + curvature * point.x ** 2 - peelY,
        ),
    });
  },
};

/** A quartered parsnip or carrot that darkens toward its thin end. */
export const rootQuarter: Shape = {
  coating: roasted,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const halfLength = context.random.getFloat(90, 120);
    const curvature = context.random.getOffset(0.0009);
    return createPrism(context, {
      halfLength,
      halfWidth: 36,
      wallWidth: 8,
      getFaceDistance(x, y) {
        const halfWidth = 23 - 19 * smoothStep(-1.3 * halfLength, 1.1 * halfLength, x);
        return getBoxDistance(x, y + curvature * x * x, halfLength, halfWidth, 4);
      },
      addDetail(point) {
        mixRamp(point, context.color, 0.9, 0.8 * smoothStep(0.3 * halfLength, halfLength, point.x));
      },
    });
  },
};

export const greenBean: Shape = {
  coating: roasted,
  color: PALETTES.leaf,
  createPiece(context) {
    const halfLength = context.random.getFloat(100, 135);
    const bend = context.random.getFloat(4, 32);
    return createSolid(context, {
      halfLength,
      halfWidth: 12 + bend / 2,
      thickness: 9,
      bevel: 10,
      noiseOffset: 1,
      coreDepth: 10,
      getDistance(x, y) {
        const radius = 10 + 0.8 * Math.sin(x / 5) - 8 * smoothStep(halfLength - 30, halfLength, x);
        const bentY = y + bend * ((x / halfLength) ** 2 - 0.5);
        return getBoxDistance(x, bentY, halfLength, radius, radius);
      },
      addRelief(point) {
        point.height += 1.3 * context.noise.sampleSmooth(point.x, point.y, 20, 4);
        point.browning = 0.14 * point.centrality - 0.08;
      },
    });
  },
};

/** An okra pod cut lengthwise. Two in three lie with their seeds up. */
export const okraSliver: Shape = {
  coating: roasted,
  color: PALETTES.green,
  createPiece(context) {
    const halfLength = context.random.getFloat(76, 98);
    const curvature = context.random.getOffset(0.0016);
    const isCutSideUp = context.pieceIndex % 3 > 0;
    return createSolid(context, {
      halfLength,
      halfWidth: 32,
      thickness: 7,
      bevel: 8,
      noiseOffset: 1.5,
      getDistance(x, y) {
        const halfWidth = 16 - 15 * smoothStep(-10, 1.1 * halfLength, x);
        return getBoxDistance(x, y + curvature * x * x, halfLength, halfWidth, 4);
      },
      addDetail(point, distance) {
        if (!isCutSideUp) return;
        const { x, y } = point;
        const pith = smoothStep(-5, -8, distance);
        const seedDistance = getLength(getStripeDistance(x, 15), y + curvature * x * x) - 5.5;
        const seed = getDomeProfile(seedDistance, 5);
        const tone = 0.65 - 0.55 * seed + 0.4 * context.noise.sampleFractal(x, y, 14);
        point.height += pith * (5 * seed - 2);
        mixRamp(point, OKRA_PITH, tone, pith);
      },
    });
  },
};
