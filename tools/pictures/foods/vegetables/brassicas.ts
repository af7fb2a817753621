import { mixRamp, parseRamp, scaleColor } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { getStripeDistance, smoothStep } from '../../engine/math';
import { createPose, type Part } from '../../engine/piece';
import { createPrism, paintPeel } from '../builders/prism';
import { createSolid } from '../builders/solid';
import { roasted } from '../general/coatings/roasted';
import { createLeaf } from '../general/garnishes/leaf';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { VEGETABLE_PALETTES } from './palettes';

const CABBAGE_CORE_Y = -52;

export const cabbageWedge: Shape = {
  coating: roasted,
  color: parseRamp('f6f0c4 e6e09c c8c468 98a040'),
  createPiece(context) {
    const { noise, color } = context;
    const getHeadDistance = (x: number, y: number) =>
      getEllipseDistance(x, y - CABBAGE_CORE_Y, 128, 104);
    return createPrism(context, {
      halfLength: 132,
      halfWidth: 58,
      wallWidth: 16,
      getFaceDistance: (x, y) =>
        3 * noise.sampleSmooth(x, y, 16) -
        blendDistances(-getHeadDistance(x, y), y - CABBAGE_CORE_Y, 8),
      addDetail(point) {
        const { x, y } = point;
        const headDistance = getHeadDistance(x, y) + 7 * noise.sampleFractal(x, y, 28);
        const core = smoothStep(4, -4, y - CABBAGE_CORE_Y + 0.26 * x - 8);
        const gap = smoothStep(2.6, 0, getStripeDistance(headDistance, 11)) * (1 - core);
        mixRamp(point, PALETTES.green, 0.15, 0.45 * smoothStep(-44, -6, headDistance));
        mixRamp(point, color, 0.1, 0.6 * core);
        paintPeel(point, noise, PALETTES.green, headDistance - 1);
        point.height -= 3.5 * gap;
        scaleColor(point, 1 - 0.45 * gap);
      },
    });
  },
};

/** A halved baby bok choy, cut side up. */
export const bokChoy: Shape = {
  coating: roasted,
  color: parseRamp('f4f4d4 dce6ac b8cc78 88a848'),
  createPiece(context) {
    const { random } = context;
    const getHalfWidth = (x: number) => 42 - 24 * smoothStep(-90, 30, x);
    const getRibOffset = (x: number, y: number) =>
      getStripeDistance(y / getHalfWidth(x) + 0.2, 0.4);
    const stems = createSolid(context, {
      halfLength: 130,
      halfWidth: 44,
      thickness: 14,
      bevel: 12,
      noiseOffset: 2,
      getDistance: (x, y) =>
        getBoxDistance(x + 30, y, 100, getHalfWidth(x), 0.85 * getHalfWidth(x)),
      addRelief(point) {
        point.height -= 20 * smoothStep(0, 70, point.x);
        point.browning = 0.2 * smoothStep(0, -90, point.x) - 0.16;
      },
      addDetail(point) {
        const { x, y } = point;
        const gap =
          smoothStep(0.09, 0, getRibOffset(x, y)) * smoothStep(-100, -84, x + Math.abs(y));
        point.height -= 3 * gap;
        mixRamp(point, PALETTES.leaf, 0.2, Math.max(0.8 * gap, smoothStep(-50, 60, x)));
      },
    });
    const leaves = [-0.38, 0.38, -0.14, 0.14].map((angle, index): Part => ({
      piece: createLeaf(random, {
        halfLength: 64,
        halfWidth: 31,
        color: VEGETABLE_PALETTES['green-pepper'],
        ruffle: 0.3,
      }),
      pose: createPose(4 + 70 * Math.cos(angle), 62 * Math.sin(angle), angle + Math.PI),
      elevation: 2 * index - 2,
    }));
    return { ...stems, parts: leaves };
  },
};
