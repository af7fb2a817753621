import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { FULL_TURN, getLength, smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import {
  createPose,
  createUprightAssembly,
  setFinish,
  type Piece,
  type SurfacePoint,
} from '../../engine/piece';
import { createBlock } from '../builders/block';
import { createThickCut } from '../builders/thick-cut';
import { createToothpick } from '../builders/toothpick';
import { seared } from '../general/coatings/seared';
import { herbFlecks } from '../general/toppings/dusted';
import type { Shape, ShapeContext } from '../types';

const RADIUS = 46;
const SCALLOP_FLESH = parseRamp('fdf8ec f8ead0 f0cc84 dc9c44 b46c24 784014');
const BACON_BANDS = parseRamp('5c220c 8c3816 a44c20 e4b070 903c16 984018 d09450 68280e');
const SHELL = parseRamp('fcf2e4 f4d8bc e8a478 c86c48');
const HERB_BUTTER = parseRamp('e4d060 acb040');
const SHELL_RADIUS = 172;
const SHELL_HINGE_Y = 84;
const RIBS_PER_RADIAN = 8;

/** A scallop seen obliquely, with a browned top and small splits around its edge. */
function createScallop(context: ShapeContext, wallHeight: number): Piece {
  const { noise } = context;
  return createThickCut(context, {
    halfSize: RADIUS + 4,
    wallHeight,
    domeHeight: 4,
    bevel: 12,
    topBrowning: 0.36,
    wallBrowning: -0.24,
    getDistance: (x, y) => getLength(x, y) - RADIUS + 3 * noise.sampleSmooth(x, y, 34),
    addTopDetail(point, distance) {
      const ray = noise.sampleSmooth(Math.atan2(point.y, point.x), distance, 0.2, 60);
      const split = smoothStep(0.3, 0.55, ray) * smoothStep(-30, -10, distance);
      point.height -= 2 * split;
      mixRamp(point, context.color, 0.2, 0.6 * split);
      point.gloss = 0.95;
    },
    addWallDetail(point) {
      point.height += 0.6 * noise.sampleSmooth(point.x, point.y, 4, 40);
    },
  });
}

/** A ribbed fan that opens toward negative y, with two ears at its hinge and butter inside. */
function createShell(noise: Noise): Piece {
  return {
    halfLength: 110,
    halfWidth: 96,
    paintPoint(point) {
      const { x, y } = point;
      const rise = SHELL_HINGE_Y - y;
      const reach = getLength(x, rise) / SHELL_RADIUS;
      const rib = Math.cos(FULL_TURN * RIBS_PER_RADIAN * Math.atan2(x, rise + 14));
      const fanDistance = Math.max(
        getEllipseDistance(x, y + 6, 100, 84) - 1.8 * rib,
        0.6 * Math.abs(x) - 0.8 * rise - 6,
      );
      if (Math.min(fanDistance, getBoxDistance(x, rise - 16, 44, 19, 4)) > 0) return false;
      const growthBand = noise.sampleSmooth(reach, 0, 0.07);
      point.height =
        fanDistance > 0 ? 3 : 7 + 8 * smoothStep(-50, 0, fanDistance) + 1.8 * rib * reach;
      mixRamp(
        point,
        SHELL,
        0.1 + 0.5 * smoothStep(-30, 2, fanDistance) - 0.12 * rib + 0.1 * growthBand,
      );
      setFinish(point, 0.6, 0.3);
      if (fanDistance + 5 * noise.sampleSmooth(x, y, 24) < -24) {
        mixRamp(point, HERB_BUTTER, 0.5 - 0.3 * rib);
        herbFlecks.applyTexture(point, noise, herbFlecks.color);
      }
      return true;
    },
  };
}

/** A scallop served on its shell. The coating, color and toppings apply to the scallop. */
export const scallopOnShell: Shape = {
  coating: seared,
  color: SCALLOP_FLESH,
  createPiece: (context) =>
    createUprightAssembly([
      {
        piece: createShell(context.noise),
        pose: createPose(0, 0, context.random.getOffset(0.5)),
        elevation: 12,
      },
      { piece: createScallop(context, 20), pose: createPose(0, -8, 0, 1.16), elevation: 20 },
    ]),
};

/** A scallop in a band of bacon on a toothpick. The coating and color apply to the scallop. */
export const baconScallop: Shape = {
  ...scallopOnShell,
  createPiece(context) {
    const { noise, random } = context;
    const paintBacon = (point: SurfacePoint, depth: number) => {
      const streak = noise.sampleFractal(point.x, 2 * point.y, 44, 4);
      point.height += 1.8 * streak;
      mixRamp(point, BACON_BANDS, depth + 0.13 * streak);
      setFinish(point, 0.95, 0.5);
    };
    const band = createBlock({
      halfSize: RADIUS + 14,
      wallHeight: 34,
      getDistance: (x, y) => getLength(x, y) - RADIUS - 8 + 3 * noise.sampleSmooth(x, y, 20),
      paintTop: (point) => paintBacon(point, 0.14),
      paintWall: (point, { depth }) => paintBacon(point, depth),
    });
    return createUprightAssembly([
      {
        piece: createToothpick(context, 84),
        pose: createPose(0, 4, random.getFloat(-0.7, -0.2)),
        elevation: 8,
      },
      { piece: band, pose: createPose(), elevation: 16 },
      { piece: createScallop(context, 7), pose: createPose(0, -19, 0, 0.98), elevation: 33 },
    ]);
  },
};
