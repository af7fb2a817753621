import { mixRamp, parseRamp } from '../../../engine/color';
import { getBoxDistance } from '../../../engine/distance';
import { FULL_TURN, getLength, getStripeDistance, smoothStep } from '../../../engine/math';
import { createPose, type Piece } from '../../../engine/piece';
import { createPrism } from '../../builders/prism';
import { createSolid } from '../../builders/solid';
import { createFoodPiece } from '../../food-pieces';
import { baked } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import type { Shape, ShapeContext } from '../../types';
import { mushroomHalf } from '../mushroom-half';

const PASTRY_WIDTH = 12;
const SCORE_COUNT = 10;
const STUFFING = parseRamp('b48c58 845c34 644024 48301a');

function createWholeParcel(context: ShapeContext): Piece {
  return createSolid(context, {
    halfLength: 100,
    halfWidth: 96,
    thickness: 46,
    bevel: 80,
    noiseOffset: 4,
    getDistance: (x, y) => getBoxDistance(x, y, 100, 96, 80),
    addRelief(point) {
      const radius = getLength(point.x, point.y);
      const scoreDistance =
        radius *
        getStripeDistance(Math.atan2(point.y, point.x) + radius / 90, FULL_TURN / SCORE_COUNT);
      const crown = smoothStep(0, 0.4, point.centrality);
      const score = crown * smoothStep(6, 1, scoreDistance);
      point.height -= 3 * score;
      point.browning = 0.3 * crown - 0.5 * score;
    },
  });
}

function createCutParcel(context: ShapeContext): Piece {
  const parcel = createPrism(context, {
    halfLength: 100,
    halfWidth: 72,
    wallWidth: 28,
    getFaceDistance: (x, y) => getBoxDistance(x, y, 100, 72, 66),
    addDetail(point, faceDistance) {
      if (faceDistance > -2) return;
      const depth = 2 * context.noise.sampleSmooth(point.x, point.y, 16) - faceDistance;
      const stuffing = smoothStep(PASTRY_WIDTH, PASTRY_WIDTH + 2, depth);
      const cell = context.noise.sampleCells(point.x, point.y, 5);
      point.height -= 2 * stuffing * cell.centerDistance;
      mixRamp(point, PALETTES['pale-golden'], 0.24 + 0.14 * Math.sin(1.9 * depth));
      mixRamp(point, STUFFING, cell.value, stuffing);
    },
  });
  const mushroom = createFoodPiece({ shape: mushroomHalf }, context.random);
  return {
    ...parcel,
    parts: [{ piece: mushroom, pose: createPose(0, 4, Math.PI, 1.15), elevation: 6 }],
  };
}

/** A scored dome of pastry. Every second piece is cut open to show the mushroom in its stuffing. */
export const mushroomWellington: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece(context) {
    const createParcel = context.pieceIndex % 2 === 0 ? createCutParcel : createWholeParcel;
    return { ...createParcel(context), isUpright: true };
  },
};
