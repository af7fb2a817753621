import { mixRamp, parseRamp } from '../../engine/color';
import { FULL_TURN, getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { createPrism } from '../builders/prism';
import { glaze } from '../general/coatings/glaze';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { paintMuscle } from './cut-faces';

const RADIUS = 48;
const CORE_RADIUS = 23;
const SCALLION = parseRamp('eef0c4 b8d068 6c9c30 3c681c');
const ROLLED_BEEF = parseRamp('c08c74 a06c50 6c3c20');

/** A length of beef roll standing on end, with scallions at the center of its spiral. */
export const negimaki: Shape = {
  coating: glaze,
  color: PALETTES.teriyaki,
  createPiece(context) {
    const { noise } = context;
    const piece = createPrism(context, {
      halfLength: RADIUS,
      halfWidth: RADIUS,
      wallWidth: 32,
      getFaceDistance: (x, y) => getLength(x, 1.2 * (y + 14)) - RADIUS,
      addDetail(point, faceDistance) {
        const { x, y } = point;
        const radius = faceDistance + RADIUS + 3 * noise.sampleSmooth(x, y, 20);
        if (radius > RADIUS - 6) return;
        point.height = point.bareHeight;
        if (radius > CORE_RADIUS) {
          const seam = smoothStep(
            2.4,
            0,
            getStripeDistance(radius + (10 * Math.atan2(y + 14, x)) / FULL_TURN, 10),
          );
          point.height -= 1.2 * seam;
          paintMuscle(point, noise, ROLLED_BEEF, 0.02 * (radius - CORE_RADIUS) + 0.6 * seam);
          return;
        }
        const cell = noise.sampleCells(x, y, 14);
        point.height += 2 * smoothStep(0, 0.3, cell.borderDistance);
        mixRamp(point, SCALLION, 0.9 * cell.centerDistance + 0.35 * cell.value);
      },
    });
    return { ...piece, isUpright: true };
  },
};
