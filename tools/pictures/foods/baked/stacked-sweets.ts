import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import {
  createPose,
  createUprightAssembly,
  setFinish,
  type Piece,
  type SurfacePoint,
} from '../../engine/piece';
import { createBlock } from '../builders/block';
import { createRound } from '../builders/round';
import { createSolid } from '../builders/solid';
import { createShapeContext } from '../food-pieces';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { applySauceTexture } from './textures';

const CRACKER_HALF_SIZE = 70;
const VANILLA = parseRamp('fdf8e4 f8eecc ecdcac');
const TOASTED_MARSHMALLOW = parseRamp('fefaf0 f8ecd0 e8bc70 b87430');

/** A scoop of ice cream with a ragged skirt. */
export const iceCreamScoop: Shape = {
  coating: crisp,
  color: VANILLA,
  createPiece: (context) =>
    createRound(context, {
      radius: 66,
      thickness: 10,
      bevel: 10,
      noiseOffset: 6,
      addRelief(point) {
        const { x, y } = point;
        const dome = getDomeProfile(
          getLength(x, y) - 58 + 9 * context.noise.sampleSmooth(x, y, 16),
          58,
        );
        const tear = context.noise.sampleSmooth(x, y + 0.008 * x * x, 26, 7);
        point.height +=
          dome * (36 + 2 * tear) + 4 * (1 - dome) * context.noise.sampleSmooth(x, y, 10);
      },
    }),
};

function createOval(context: ShapeContext, radiusX: number, radiusY: number): Piece {
  return createSolid(context, {
    halfLength: radiusX,
    halfWidth: radiusY,
    thickness: 0.55 * radiusY,
    bevel: radiusY,
    noiseOffset: 4,
    getDistance: (x, y) => getEllipseDistance(x, y, radiusX, radiusY),
    addRelief(point) {
      point.height += 3.5 * context.noise.sampleSmooth(point.x, point.y, 24);
    },
  });
}

/** A choux puff split around ice cream, seen obliquely. Toppings cover only its cap. */
export const profiterole: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const { random, color } = context;
    const baseContext = createShapeContext({ coating: crisp, color }, 0, random);
    const fillingContext = createShapeContext({ coating: crisp, color: VANILLA }, 0, random);
    const parts = [
      { piece: createOval(baseContext, 62, 42), pose: createPose(0, 30), elevation: 2 },
      { piece: createOval(fillingContext, 58, 42), pose: createPose(0, 8), elevation: 16 },
      {
        piece: createOval(context, 62, 46),
        pose: createPose(0, -22, random.getOffset(0.2)),
        elevation: 36,
      },
    ];
    return createUprightAssembly(parts);
  },
};

/** Graham crackers around toasted marshmallow and chocolate, seen obliquely. */
export const smore: Shape = {
  coating: crisp,
  color: PALETTES.dough,
  createPiece({ random, noise, applyCoating }) {
    const rotation = random.getFloat(0.5, 1.1);
    const block = { halfSize: 1.5 * CRACKER_HALF_SIZE, rotation };
    const cracker = createBlock({
      ...block,
      wallHeight: 11,
      getDistance: (x, y) => getBoxDistance(x, y, CRACKER_HALF_SIZE, CRACKER_HALF_SIZE, 5),
      paintWall: applyCoating,
      paintTop(point, distance) {
        const holeDistance = getLength(
          getStripeDistance(point.x + 16, 32),
          getStripeDistance(point.y, 26),
        );
        const dent = Math.max(
          smoothStep(4, 1.5, holeDistance),
          smoothStep(3, 0, Math.abs(point.x)),
        );
        point.height -= 2.5 * dent;
        point.browning = 0.3 * dent + 0.16 * smoothStep(-14, 0, distance) + 0.08;
        applyCoating(point);
        point.gloss = 0.2;
      },
    });
    const paintMarshmallow = (point: SurfacePoint) => {
      const toasting = noise.sampleFractal(point.x, point.y, 36, 3);
      point.height += 3 * noise.sampleSmooth(point.x, point.y, 30);
      mixRamp(point, TOASTED_MARSHMALLOW, 0.3 + 0.9 * toasting);
      setFinish(point, 0.5, 0.8);
    };
    const marshmallow = createBlock({
      ...block,
      wallHeight: 30,
      getDistance: (x, y) => getBoxDistance(x, y, 73, 73, 44) + 7 * noise.sampleSmooth(x, y, 44),
      paintTop: paintMarshmallow,
      paintWall(point, { depth }) {
        point.height += 6 * Math.sin(Math.PI * depth);
        paintMarshmallow(point);
      },
    });
    const paintChocolate = (point: SurfacePoint) =>
      applySauceTexture(point, noise, PALETTES.chocolate);
    const chocolate = createBlock({
      ...block,
      wallHeight: 12,
      getDistance: (x, y) => getBoxDistance(x, y, 68, 68, 16) + 7 * noise.sampleSmooth(y, x, 26),
      paintTop: paintChocolate,
      paintWall: paintChocolate,
    });
    const parts = [
      { piece: cracker, pose: createPose(0, 32), elevation: 8 },
      { piece: marshmallow, pose: createPose(0, 6), elevation: 17 },
      { piece: chocolate, pose: createPose(0, -16), elevation: 37 },
      { piece: cracker, pose: createPose(0, -29), elevation: 48 },
    ];
    return createUprightAssembly(parts);
  },
};
