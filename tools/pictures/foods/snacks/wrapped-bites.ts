import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { getFraction, getStripeDistance, smoothStep } from '../../engine/math';
import { createAssembly, createPose, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { createToothpick } from '../builders/toothpick';
import { createShapeContext, type Finish } from '../food-pieces';
import { glaze } from '../general/coatings/glaze';
import { seared } from '../general/coatings/seared';
import { baked, fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { createCylinder } from '../general/shapes/cylinder';
import type { Shape, ShapeContext } from '../types';

const DOUGH_TURN_WIDTH = 25;
const SMOKED_SAUSAGE = { coating: fresh, color: parseRamp('d07048 b04c2c 86301c 5a1e12') };
const DATE = { coating: glaze, color: parseRamp('84401c 5a2612 38160e 22100a') };
const BACON_FAT = parseRamp('f0c890 dc9c58 b4682a');

function createCore(
  context: ShapeContext,
  finish: Finish,
  halfLength: number,
  radius: number,
): Piece {
  const coreContext = createShapeContext(finish, context.pieceIndex, context.random);
  return createCylinder(coreContext, { halfLength, radius, endRadius: radius, bend: 0 });
}

/** A cocktail sausage in three turns of dough. */
export const pigInBlanket: Shape = {
  coating: baked,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const getRidge = (x: number, y: number) =>
      getDomeProfile(-getStripeDistance(x + 0.25 * y + DOUGH_TURN_WIDTH / 2, DOUGH_TURN_WIDTH), 12);
    const dough = createSolid(context, {
      halfLength: 46,
      halfWidth: 38,
      thickness: 26,
      bevel: 26,
      noiseOffset: 1.5,
      getDistance: (x, y) =>
        getBoxDistance(x + 0.25 * y, y, 37, 33 + 3 * getRidge(x, y) - 0.005 * x * x, 12),
      addRelief(point) {
        const ridge = getRidge(point.x, point.y);
        point.height += 4 * ridge;
        point.browning = 0.26 * ridge ** 3 + 0.16 * point.centrality - 0.14;
      },
    });
    return createAssembly([
      { piece: createCore(context, SMOKED_SAUSAGE, 62, 19), pose: createPose(), elevation: 0 },
      { piece: dough, pose: createPose(), elevation: 8 },
    ]);
  },
};

export const baconWrappedDate: Shape = {
  coating: seared,
  color: parseRamp('d87c48 bc542c 98361c 6c2212 40140a'),
  createPiece(context) {
    const { noise } = context;
    const wrap = createSolid(context, {
      halfLength: 38,
      halfWidth: 34,
      thickness: 8,
      bevel: 6,
      noiseOffset: 3,
      getDistance: (x, y) => getBoxDistance(x + 0.2 * y, y, 31, 33, 9),
      addRelief(point) {
        const overlap = getFraction((point.x + 0.3 * point.y) / 40);
        point.height += 24 * getDomeProfile(Math.abs(point.y) - 35, 35) + 3 * overlap;
      },
      addDetail(point) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 10);
        const streak = Math.sin((x + 0.3 * y) / 3.8 + 2.5 * noise.sampleSmooth(x, y, 24, 80));
        mixRamp(
          point,
          BACON_FAT,
          0.5 + 0.4 * grain,
          0.9 * smoothStep(0, 0.8, streak + 0.3 * grain),
        );
      },
    });
    return createAssembly([
      { piece: createCore(context, DATE, 54, 27), pose: createPose(), elevation: 0 },
      { piece: createToothpick(context), pose: createPose(0, 8, 1.4), elevation: 14 },
      { piece: wrap, pose: createPose(), elevation: 2 },
    ]);
  },
};
