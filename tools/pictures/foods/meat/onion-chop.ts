import { mixRamp } from '../../engine/color';
import { blendDistances, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createLayeredShape } from '../builders/layers';
import { createThickCut } from '../builders/thick-cut';
import { roasted } from '../general/coatings/roasted';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import { thinRing } from '../general/shapes/fine-cuts';
import type { Shape } from '../types';

/** A boneless loin chop: an oval of lean meat with a rim of fat along one side. */
const loinChop: Shape = {
  coating: seared,
  color: PALETTES.pork,
  createPiece: (context) =>
    createThickCut(context, {
      halfSize: 140,
      wallHeight: 28,
      rotation: -0.3,
      domeHeight: 6,
      bevel: 16,
      topBrowning: 0.08,
      wallBrowning: -0.08,
      getDistance: (x, y) =>
        blendDistances(
          getEllipseDistance(x + 26, y, 100, 90),
          getEllipseDistance(x - 72, y - 22, 58, 44),
          30,
        ) +
        4 * context.noise.sampleSmooth(x, y, 45),
      addTopDetail(point, distance) {
        const grain = context.noise.sampleFractal(point.x, point.y, 13);
        const fatDepth = distance + 17 * smoothStep(30, -20, point.y) + 2 * grain;
        point.height -= 3 * smoothStep(4, 0, Math.abs(fatDepth));
        mixRamp(point, PALETTES.pork, 0.02 * fatDepth + 0.14 * grain, smoothStep(0, 4, fatDepth));
      },
    }),
};

export const onionChop = createLayeredShape(loinChop, [
  {
    foods: [{ shape: thinRing, coating: roasted, count: 3, size: 0.8 }],
    centerX: 16,
    centerY: -12,
    radiusX: 52,
    radiusY: 24,
    elevation: 33,
  },
]);
