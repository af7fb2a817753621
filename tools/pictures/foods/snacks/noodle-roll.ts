import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createLayerParts } from '../builders/layers';
import { createSolid } from '../builders/solid';
import { batter } from '../general/coatings/batter';
import { PALETTES } from '../general/palettes';
import { fineShred } from '../general/shapes/fine-cuts';
import type { Shape } from '../types';

const HALF_LENGTH = 72;
const RADIUS = 32;
const NORI = parseRamp('3c4824 1c2614 10160c');
const GLASS_NOODLES = parseRamp('e8d4ac c8a470 a07c4c');

/** A roll of nori with noodles poking out of both ends. The coating is its thin crust. */
export const noodleRoll: Shape = {
  coating: batter,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const { noise, random } = context;
    const roll = createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: RADIUS,
      thickness: 0.8 * RADIUS,
      bevel: RADIUS,
      noiseOffset: 1.5,
      getDistance: (x, y) => getBoxDistance(x, y, HALF_LENGTH, RADIUS, 10),
      addDetail(point) {
        const patch = noise.sampleFractal(point.x, point.y, 14, 3);
        const end = smoothStep(HALF_LENGTH - 26, HALF_LENGTH - 6, Math.abs(point.x));
        const bareness = smoothStep(-0.5, 0.7, 0.42 * patch + end);
        point.height += 0.7 * bareness * (point.bareHeight - point.height);
        mixRamp(point, NORI, 0.4 + 0.3 * patch, bareness);
      },
    });
    const parts = [-HALF_LENGTH, HALF_LENGTH].flatMap((centerX) =>
      createLayerParts(
        {
          foods: [
            { shape: fineShred, color: GLASS_NOODLES, count: 16, size: 0.62 },
            { shape: fineShred, color: PALETTES.orange.slice(1, 3), count: 3, size: 0.62 },
          ],
          centerX: 0.82 * centerX,
          radiusX: 3,
          radiusY: 24,
          elevation: 6,
          rotationLimit: 0.25,
        },
        random,
      ),
    );
    return { ...roll, parts };
  },
};
