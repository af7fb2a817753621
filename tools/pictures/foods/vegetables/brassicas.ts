import { mixRamp, parseRamp, scaleColor } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { createPose, type Part } from '../../engine/piece';
import { createPrism, paintPeel } from '../builders/prism';
import { createSolid } from '../builders/solid';
import { createShapeContext } from '../food-pieces';
import { roasted } from '../general/coatings/roasted';
import { createLeaf } from '../general/garnishes/leaf';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { floret } from './floret';
import { VEGETABLE_PALETTES } from './palettes';

const CABBAGE_CORE_Y = -52;
const BRANCH_ORIGIN_X = -78;
const BRANCH_ANGLE = 0.46;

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

/** A slab through the core. The coating and color apply to the florets, `accent` to the stalk. */
export const cauliflowerSteak: Shape = {
  coating: floret.coating,
  color: PALETTES.cream,
  createPiece(context) {
    const { random, noise, accent = PALETTES.cream } = context;
    const getCrownDistance = (x: number, y: number) =>
      Math.max(getEllipseDistance(x - 10, y, 112, 144), -getEllipseDistance(x + 120, y, 70, 62));
    const crown = createSolid(context, {
      halfLength: 136,
      halfWidth: 158,
      thickness: 12,
      bevel: 14,
      noiseOffset: 3,
      getDistance: (x, y) =>
        getCrownDistance(x, y) + 34 * noise.sampleCells(x, y, 40).centerDistance ** 2 - 10,
      addRelief(point) {
        const lobe = 1 - noise.sampleCells(point.x, point.y, 40).centerDistance ** 2;
        point.height += 22 * lobe - 14 - 10 * smoothStep(0.2, 0.5, point.centrality);
        point.browning = 0.2 * lobe - 0.08;
      },
    });
    const stalk = createSolid(createShapeContext({ coating: roasted, color: accent }, 0, random), {
      halfLength: 120,
      halfWidth: 130,
      thickness: 5,
      bevel: 5,
      noiseOffset: 2,
      getDistance(x, y) {
        const radius = getLength(x - BRANCH_ORIGIN_X, y);
        const angle = Math.atan2(y, x - BRANCH_ORIGIN_X) + 0.09 * noise.sampleSmooth(x, y, 50);
        const depth = -getEllipseDistance(x - 10, y, 112, 144);
        const fork = 16 * smoothStep(85, 160, radius);
        const branchOffset = Math.abs(radius * getStripeDistance(angle, BRANCH_ANGLE) - fork);
        const branchDistance = Math.max(branchOffset - 0.08 * depth - 3, 34 - depth);
        return blendDistances(branchDistance, getBoxDistance(x + 56, y, 52, 24, 10), 22);
      },
      addRelief(point) {
        point.browning -= 0.02;
      },
    });
    return { ...crown, parts: [{ piece: stalk, pose: createPose(), elevation: 23 }] };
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
