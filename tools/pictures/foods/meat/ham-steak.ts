import { parseRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { createPose } from '../../engine/piece';
import { roasted } from '../general/coatings/roasted';
import { seared } from '../general/coatings/seared';
import { createSolid } from '../solid';
import type { Shape } from '../types';
import { createFoodPiece } from '../vegetables/food-parts';
import { MEAT_PALETTES } from './palettes';

const pineappleRing: Shape = {
  coating: roasted,
  color: MEAT_PALETTES['roasted-pineapple'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 60,
      halfWidth: 60,
      thickness: 6,
      bevel: 6,
      wobble: 1.5,
      getDistance: (x, y) => Math.abs(getLength(x, y) - 39) - 20,
      addRelief(point) {
        const fiber = context.noise.sampleSmooth(
          Math.atan2(point.y, point.x),
          getLength(point.x, point.y),
          0.09,
          40,
        );
        point.height += 0.9 * fiber;
        point.browning += 0.14 * fiber - 0.02;
      },
    }),
};

/** An oval slice of ham with a browned rind, under two pineapple rings. */
export const hamSteak: Shape = {
  coating: seared,
  color: parseRamp('e8b098 dc9478 c87450 a85428 7c3414 4c1c0c'),
  createPiece(context) {
    const { random, noise } = context;
    const ham = createSolid(context, {
      halfLength: 176,
      halfWidth: 136,
      thickness: 10,
      bevel: 10,
      wobble: 5,
      getDistance: (x, y) => getEllipseDistance(x, y, 176, 126 - 0.08 * x),
      addRelief(point, distance) {
        const warp = 12 * noise.sampleSmooth(point.x, point.y, 50);
        const seam = smoothStep(
          0.07,
          0,
          noise.sampleCells(point.x + warp, point.y + warp, 110).borderDistance,
        );
        point.height -= 1.4 * seam;
        point.browning = 0.42 * smoothStep(-20, -3, distance) - 0.25 * seam;
      },
    });
    const rings = [-1, 1].map((side) => ({
      piece: createFoodPiece({ shape: pineappleRing }, random),
      pose: createPose(54 * side, 12 * side, random.getAngle()),
      elevation: 18 + 4 * side,
    }));
    return { ...ham, parts: rings };
  },
};
