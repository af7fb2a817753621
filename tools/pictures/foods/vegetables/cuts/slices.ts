import { mixRamp, parseRamp } from '../../../engine/color';
import { blendDistances, getEllipseDistance } from '../../../engine/distance';
import { getLength, getSpokeDistance, getStripeDistance, smoothStep } from '../../../engine/math';
import { createPrism, paintPeel } from '../../builders/prism';
import { roasted } from '../../general/coatings/roasted';
import { fresh } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import type { Shape } from '../../types';
import { VEGETABLE_PALETTES } from '../palettes';

const TOMATO_PULP = parseRamp('f0c060 b83010 9c220c');

/** A thick diagonal slice of carrot or plantain, with a ring around its core. */
export const biasSlice: Shape = {
  coating: roasted,
  color: PALETTES.orange,
  createPiece(context) {
    const halfLength = context.random.getFloat(58, 74);
    const halfWidth = context.random.getFloat(27, 33);
    return createPrism(context, {
      halfLength,
      halfWidth,
      wallWidth: 12,
      getFaceDistance: (x, y) => getEllipseDistance(x, y, halfLength, halfWidth),
      addDetail(point, faceDistance) {
        const ring = smoothStep(3.5, 0, Math.abs(faceDistance + 0.55 * halfWidth));
        mixRamp(point, context.color, 0.05, 0.5 * ring);
      },
    });
  },
};

/** A half-moon of zucchini or cucumber. `accent` colors the peel. */
export const halfSlice: Shape = {
  coating: roasted,
  color: parseRamp('f6f0c0 e8dc94 d4bc64 b08c3c'),
  createPiece(context) {
    const { random, noise, accent = VEGETABLE_PALETTES['green-pepper'] } = context;
    const radius = random.getFloat(50, 60);
    const centerY = -radius / 2;
    return createPrism(context, {
      halfLength: radius,
      halfWidth: radius / 2,
      wallWidth: 16,
      getFaceDistance: (x, y) =>
        -blendDistances(radius - getLength(x, y - centerY), y - centerY, 6),
      addDetail(point) {
        const centerDistance = getLength(point.x, point.y - centerY);
        const seedOffset = getStripeDistance(Math.atan2(point.y - centerY, point.x), 0.5);
        const seedDistance = getLength(44 * seedOffset, centerDistance - 0.45 * radius);
        mixRamp(point, context.color, 0, smoothStep(7, 4, seedDistance));
        paintPeel(point, noise, accent, centerDistance - radius + 4);
      },
    });
  },
};

/** A slice of squash or avocado. `accent` colors the peel. */
export const crescent: Shape = {
  coating: roasted,
  color: PALETTES.orange,
  createPiece(context) {
    const { noise, accent = VEGETABLE_PALETTES['green-pepper'] } = context;
    const getPeelDistance = (x: number, y: number) => getLength(x, y + 62) - 108;
    return createPrism(context, {
      halfLength: 108,
      halfWidth: 50,
      wallWidth: 12,
      getFaceDistance: (x, y) =>
        -blendDistances(-getPeelDistance(x, y), getLength(x, y + 124) - 122, 18),
      addDetail: (point) => paintPeel(point, noise, accent, getPeelDistance(point.x, point.y) + 3),
    });
  },
};

export const tomatoSlice: Shape = {
  coating: fresh,
  color: parseRamp('f4886c e45438 cc3820 a82414'),
  createPiece: (context) =>
    createPrism(context, {
      halfLength: 60,
      halfWidth: 60,
      wallWidth: 8,
      getFaceDistance: (x, y) => getLength(x, y) - 60,
      addDetail(point) {
        const { x, y } = point;
        const radius = getLength(x, y);
        const wallDistance = getSpokeDistance(point, 5) - 3;
        const chamber = smoothStep(
          0,
          2,
          blendDistances(wallDistance, 15 - Math.abs(radius - 32), 9),
        );
        point.height -= 1.5 * chamber;
        mixRamp(
          point,
          TOMATO_PULP,
          1.7 * context.noise.sampleCells(x, y, 8).centerDistance,
          chamber,
        );
      },
    }),
};
