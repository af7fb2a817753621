import { blendDistances, getBoxDistance } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crisp } from '../coatings/smooth';
import { PALETTES } from '../palettes';

/** A fry or vegetable stick, rolled a little so that two faces show. */
export const baton: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const { random } = context;
    const halfLength = random.getFloat(62, 120);
    const halfWidth = random.getFloat(12.5, 16);
    const curvature = random.getOffset(8) / halfLength ** 2;
    const endSlant = random.getOffset(0.9);
    const rollDirection = random.getSign();
    const ridgeOffset = random.getFloat(0.3, 0.75) * halfWidth;
    const piece = createSolid(context, {
      halfLength: halfLength + 12,
      halfWidth: halfWidth + 8,
      thickness: 4,
      bevel: 4,
      noiseOffset: 1.4,
      coreDepth: halfWidth,
      getDistance(x, y) {
        const bentY = y + curvature * x * x;
        const taper = 1 - 0.3 * smoothStep(0.55 * halfLength, halfLength, x);
        return getBoxDistance(x + endSlant * bentY, bentY, halfLength, halfWidth * taper, 5);
      },
      addRelief(point, distance) {
        const ridgeDistance =
          (point.y + curvature * point.x * point.x) * rollDirection - ridgeOffset;
        const corner = Math.max(
          smoothStep(-4.5, 0, distance),
          smoothStep(4, 0, Math.abs(ridgeDistance)),
        );
        const tip = smoothStep(halfLength - 34, halfLength, Math.abs(point.x));
        point.height += 8 + blendDistances(0.22 * ridgeDistance, -1.1 * ridgeDistance, 2.5);
        point.browning = 0.17 * corner + 0.28 * tip;
      },
    });
    return { ...piece, sinkDepth: 17 };
  },
};
