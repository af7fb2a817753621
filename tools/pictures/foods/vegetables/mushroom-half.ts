import { mixRamp, parseRamp } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPrism, paintPeel } from '../builders/prism';
import { roasted } from '../general/coatings/roasted';
import type { Shape } from '../types';
import { VEGETABLE_PALETTES } from './palettes';

const CAP = VEGETABLE_PALETTES['mushroom-cap'];

function getFaceDistance(x: number, y: number): number {
  const capDistance = -blendDistances(-getEllipseDistance(x, y, 52, 44), y + 14, 16);
  return blendDistances(capDistance, getBoxDistance(x, y + 18, 15, 26, 6), 4);
}

/** A halved mushroom, cut side up. */
export const mushroomHalf: Shape = {
  coating: roasted,
  color: parseRamp('ecd4a4 d4ac70 b0803e 7c5026'),
  createPiece(context) {
    const { noise } = context;
    return createPrism(context, {
      halfLength: 52,
      halfWidth: 44,
      wallWidth: 12,
      getFaceDistance,
      addDetail(point) {
        const { x, y } = point;
        const gills = smoothStep(
          2,
          -2,
          getEllipseDistance(Math.abs(x) - 30, y - 2 + 0.3 * Math.abs(x), 18, 5),
        );
        point.height -= 3 * gills;
        mixRamp(point, CAP, 0.9, gills);
        paintPeel(point, noise, CAP, getEllipseDistance(x, Math.max(y, 0), 52, 44) + 4);
      },
    });
  },
};
