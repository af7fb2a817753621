import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import {
  blendDistances,
  getBoxDistance,
  getDomeProfile,
  getEllipseDistance,
} from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import {
  createPose,
  createUprightAssembly,
  setFinish,
  type Part,
  type Piece,
} from '../../engine/piece';
import { Random } from '../../engine/random';
import { toasted } from '../breakfast/toast';
import { createLayerParts } from '../builders/layers';
import { createPrism } from '../builders/prism';
import { PALETTES } from '../general/palettes';
import { fineShred } from '../general/shapes/fine-cuts';
import type { Shape, ShapeContext } from '../types';
import { SAUERKRAUT } from './accompaniments';

const CUT_Y = 40;
const BREAD_THICKNESS = 20;
/** The gap between the two cut faces, which is centered on `FILLING_Y`. */
const FILLING_THICKNESS = 54;
export const FILLING_Y = 44;

const CORNED_BEEF = parseRamp('d88478 c05c54 a04038 782c24');

/** Half a slice of bread with its cut face forward. */
function createBreadHalf(
  context: ShapeContext,
  getCrustDistance: (x: number, y: number) => number,
): Piece {
  return createPrism(context, {
    halfLength: 170,
    halfWidth: 100,
    wallWidth: BREAD_THICKNESS,
    getFaceDistance: (x, y) => -blendDistances(CUT_Y - y, -getCrustDistance(x, y), 10),
    addDetail(point, faceDistance) {
      const { x, y } = point;
      const pore = context.noise.sampleFractal(x, y, 5);
      const crust = smoothStep(-9, -4, getCrustDistance(x, Math.min(y, CUT_Y)));
      mixRamp(
        point,
        context.accent ?? PALETTES.cream,
        0.12 - 0.2 * pore,
        smoothStep(-2, 2, faceDistance),
      );
      mixRamp(point, PALETTES['deep-golden'], 0.4 + 0.1 * pore, crust);
    },
  });
}

/** Half a thick sandwich seen obliquely. The coating is the bread's top, and `accent` its crumb. */
export function createDeliSandwich(
  getCrustDistance: (x: number, y: number) => number,
  createFilling: (random: Random) => Part[],
): Shape {
  const bottomY = FILLING_Y + FILLING_THICKNESS / 2 - CUT_Y;
  const topY = bottomY - FILLING_THICKNESS - BREAD_THICKNESS;
  return {
    coating: toasted,
    color: PALETTES.cream,
    createPiece: (context) =>
      createUprightAssembly([
        {
          piece: createBreadHalf(context, getCrustDistance),
          pose: createPose(0, bottomY),
          elevation: 0,
        },
        ...createFilling(context.random),
        {
          piece: createBreadHalf(context, getCrustDistance),
          pose: createPose(0, topY),
          elevation: 36,
        },
      ]),
  };
}

/** The wavy cut edge of a slice of meat or melted cheese. */
function createRibbon(random: Random, color: Ramp, y: number, elevation: number): Part {
  const noise = new Noise(random);
  const halfLength = random.getFloat(138, 152);
  const piece: Piece = {
    halfLength,
    halfWidth: 20,
    paintPoint(point) {
      const wave = 7 * noise.sampleSmooth(point.x, 0, 38);
      const radius = 6 + 3 * noise.sampleSmooth(point.x, 50, 28);
      const distance = getBoxDistance(point.x, point.y - wave, halfLength, radius, radius);
      if (distance > 0) return false;
      point.height = 4 * getDomeProfile(distance, 5);
      mixRamp(
        point,
        color,
        0.25 +
          0.2 * noise.sampleSmooth(point.x, point.y, 16, 4) +
          0.3 * smoothStep(-3, 0, distance),
      );
      setFinish(point, 0.7, 0.7);
      return true;
    },
  };
  return { piece, pose: createPose(0, FILLING_Y + y), elevation };
}

export const reubenHalf = createDeliSandwich(
  (x, y) => getEllipseDistance(x, y - CUT_Y + 10, 150, 118),
  (random) => [
    createRibbon(random, PALETTES.mozzarella.slice(0, 3), 26, 33),
    ...[17, 9, 1, -6].map((y, index) => createRibbon(random, CORNED_BEEF, y, 35 + 1.5 * index)),
    ...createLayerParts(
      {
        foods: [{ shape: fineShred, color: SAUERKRAUT, count: 50, size: 0.5 }],
        centerY: FILLING_Y - 15,
        radiusX: 136,
        radiusY: 6,
        elevation: 38,
        rotationLimit: 0.4,
      },
      random,
    ),
    createRibbon(random, PALETTES['spicy-mayonnaise'], -28, 45),
  ],
);
