import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPose } from '../../engine/piece';
import { createThickCut } from '../builders/thick-cut';
import { createToothpick } from '../builders/toothpick';
import { seared } from '../general/coatings/seared';
import type { Shape } from '../types';

const HALF_EDGE = 40;

/** A cube of white cheese with a browned top and edges. Every third one has a toothpick. */
export const halloumiCube: Shape = {
  coating: seared,
  color: parseRamp('fffaec fcf0d0 f0c468 d48c30 a0541c 6c3412'),
  createPiece(context) {
    const { noise, random, color, pieceIndex } = context;
    const piece = createThickCut(context, {
      halfSize: 1.45 * HALF_EDGE,
      wallHeight: 42,
      rotation: random.getFloat(0.3, 1.25),
      domeHeight: 3,
      bevel: 10,
      topBrowning: 0.28,
      wallBrowning: 0,
      getDistance: (x, y) =>
        getBoxDistance(x, y, HALF_EDGE, HALF_EDGE, 13) + 2 * noise.sampleFractal(x, y, 26),
      addWallDetail(point, { depth }) {
        const patch = smoothStep(0, 0.8, noise.sampleFractal(point.x, point.y, 24, 3));
        mixRamp(point, color, 0.06 + 0.36 * patch + 1.3 * (depth - 0.5) ** 2);
      },
    });
    if (pieceIndex % 3 > 0) return piece;
    const toothpick = {
      piece: createToothpick(context, 36),
      pose: createPose(12, -54, -1.2),
      elevation: 34,
    };
    return { ...piece, parts: [toothpick] };
  },
};
