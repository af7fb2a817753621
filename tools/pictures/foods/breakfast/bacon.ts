import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import type { Shape } from '../types';

const HALF_LENGTH = 180;
const FAT = parseRamp('f0cc94 dca05c b86c2c');

/** A rippled strip of bacon, streaked with fat. */
export const bacon: Shape = {
  coating: seared,
  color: parseRamp('d07448 b04a2c 8c2e1c 641e12 3a120a'),
  createPiece(context) {
    const { noise } = context;
    const getCenterY = (x: number) => 8 * noise.sampleSmooth(x, 0, 38);
    return createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: 35,
      thickness: 4,
      bevel: 4,
      noiseOffset: 3,
      coreDepth: 27,
      getDistance: (x, y) => getBoxDistance(x, y - getCenterY(x), HALF_LENGTH, 27, 8),
      addRelief(point) {
        point.height += 6 + 9 * noise.sampleSmooth(point.x, point.y, 28, 60);
      },
      addDetail(point) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 12);
        const streak =
          Math.sin((y - getCenterY(x)) / 4.2 + 3 * noise.sampleSmooth(x, y, 110, 30)) + 0.3 * grain;
        mixRamp(point, FAT, 0.5 + 0.35 * grain, 0.9 * smoothStep(0.1, 0.8, streak));
      },
    });
  },
};
