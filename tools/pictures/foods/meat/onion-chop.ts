import { getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createLayeredShape } from '../builders/layers';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { strip } from '../vegetables/strip';

/** A boneless loin chop: an oval of lean meat with a rim of fat along one side. */
const loinChop: Shape = {
  coating: seared,
  color: PALETTES.pork,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 126,
      halfWidth: 90,
      thickness: 26,
      bevel: 18,
      noiseOffset: 4,
      getDistance: (x, y) => getEllipseDistance(x, y - 0.001 * x * x, 126, 80 - 0.12 * x),
      addRelief(point, distance) {
        const fatSeam = smoothStep(5, 0, Math.abs(distance + 17)) * smoothStep(10, -20, point.y);
        point.height -= 3.5 * fatSeam;
        point.browning = 0.24 * smoothStep(-3, -14, distance) + 0.22 * fatSeam - 0.06;
      },
    }),
};

export const onionChop = createLayeredShape(loinChop, [
  {
    foods: [{ shape: strip, coating: crisp, color: PALETTES.cream, count: 9, size: 0.38 }],
    radiusX: 56,
    radiusY: 32,
    elevation: 35,
  },
]);
