import { parseRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPose } from '../../engine/piece';
import { glazedPineappleRing } from '../baked/fruits';
import { createSolid } from '../builders/solid';
import { createFoodPiece } from '../food-pieces';
import { seared } from '../general/coatings/seared';
import type { Shape } from '../types';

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
      noiseOffset: 5,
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
      piece: createFoodPiece({ shape: glazedPineappleRing }, random),
      pose: createPose(54 * side, 12 * side, random.getAngle(), 0.66),
      elevation: 18 + 4 * side,
    }));
    return { ...ham, parts: rings };
  },
};
