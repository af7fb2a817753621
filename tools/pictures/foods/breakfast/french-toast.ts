import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPrism } from '../builders/prism';
import type { Shape } from '../types';
import { toasted } from './toast';

const HALF_LENGTH = 100;
const HALF_WIDTH = 26;
const BROWNED_CUSTARD = parseRamp('dc9c40 b46824 7c3c14');

/** A thick finger of bread with lacy browning and a crust at each end. */
export const frenchToastStick: Shape = {
  coating: toasted,
  color: parseRamp('fcecb4 f6d880 e8b858'),
  createPiece: (context) =>
    createPrism(context, {
      halfLength: HALF_LENGTH,
      halfWidth: HALF_WIDTH,
      wallWidth: 22,
      getFaceDistance: (x, y) => getBoxDistance(x, y, HALF_LENGTH, HALF_WIDTH, 11),
      addDetail(point, faceDistance) {
        const lace = context.noise.sampleFractal(point.x, point.y, 17, 3);
        const browning = smoothStep(2, -12, faceDistance) * smoothStep(-0.5, 0.3, lace);
        const crust = smoothStep(HALF_LENGTH - 13, HALF_LENGTH - 6, Math.abs(point.x));
        point.height += 1.2 * lace;
        point.gloss = 0.5;
        mixRamp(point, BROWNED_CUSTARD, 0.45 + 0.6 * lace, 0.92 * browning);
        mixRamp(point, BROWNED_CUSTARD, 0.8, crust);
      },
    }),
};
