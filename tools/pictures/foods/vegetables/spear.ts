import { mixColor, mixRamp, parseColor, type Ramp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPose, setFinish, type Part, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { roasted } from '../general/coatings/roasted';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const BRACT_TIP = parseColor('4a3426');
const BRACT_HALF_LENGTH = 13;
const TIP_BRACT_COUNT = 20;
const STALK_BRACT_COUNT = 5;

function createBract(color: Ramp): Piece {
  return {
    halfLength: BRACT_HALF_LENGTH,
    halfWidth: 8,
    sinkDepth: 3,
    paintPoint(point) {
      const { x, y } = point;
      const fullness = 1 - (x / BRACT_HALF_LENGTH) ** 2 - (y / (5.5 - 0.25 * x)) ** 2;
      if (fullness < 0) return false;
      point.height = 4 * Math.sqrt(fullness) + 0.1 * x;
      mixRamp(point, color, 0.45 + x / 36);
      mixColor(point, BRACT_TIP, 0.8 * smoothStep(2, BRACT_HALF_LENGTH, x));
      setFinish(point, 0.65, 0.3);
      return true;
    },
  };
}

/** An asparagus spear. */
export const spear: Shape = {
  coating: roasted,
  color: PALETTES.green,
  createPiece(context) {
    const { random, color } = context;
    const halfLength = random.getFloat(175, 200);
    const curvature = random.getOffset(9) / halfLength ** 2;
    const bract = createBract(color);
    const createBractPart = (x: number, sideways: number): Part => ({
      piece: bract,
      pose: createPose(x, curvature * x * x + sideways, 0.03 * sideways),
      elevation: 19.5 - 0.45 * Math.abs(sideways),
    });
    const stalk = createSolid(context, {
      halfLength,
      halfWidth: 21,
      thickness: 10,
      bevel: 10,
      noiseOffset: 0.6,
      coreDepth: 10,
      getDistance: (x, y) =>
        getBoxDistance(x, y - curvature * x * x, halfLength, 11.5 - (2.6 * x) / halfLength, 4),
      addRelief(point) {
        point.browning = 0.1 * point.centrality - 0.1;
      },
    });
    const stalkBracts = Array.from({ length: STALK_BRACT_COUNT }, (_, index) =>
      createBractPart(56 * index - 130 + random.getOffset(14), index % 2 === 0 ? 4 : -4),
    );
    const tipBracts = Array.from({ length: TIP_BRACT_COUNT }, (_, index) =>
      createBractPart(
        halfLength + 14 - 3 * index,
        Math.sin(2.4 * index) * Math.min(8.5, 1.1 * index),
      ),
    );
    return { ...stalk, parts: [...stalkBracts, ...tipBracts] };
  },
};
