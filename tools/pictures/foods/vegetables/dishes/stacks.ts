// Dishes seen obliquely, like the burger: each layer sits above and behind the one before it.
import { mixRamp, parseRamp } from '../../../engine/color';
import { getBoxDistance, getEllipseDistance } from '../../../engine/distance';
import { getStripeDistance, smoothStep } from '../../../engine/math';
import {
  createAssembly,
  createPose,
  createUprightAssembly,
  type Piece,
} from '../../../engine/piece';
import {
  createBunCrown,
  createBunHeel,
  createCheeseSlice,
  createLettuce,
  createTomato,
} from '../../builders/burger-layers';
import { createLayerParts } from '../../builders/layers';
import { createPrism } from '../../builders/prism';
import { createSolid } from '../../builders/solid';
import { createFoodPiece } from '../../food-pieces';
import { glaze } from '../../general/coatings/glaze';
import { roasted } from '../../general/coatings/roasted';
import { baked, crisp, fresh } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import { baton } from '../../general/shapes/baton';
import type { Shape, ShapeContext } from '../../types';
import { tempeh } from '../coatings';
import { longSlab, slab } from '../cuts/slabs';
import { strip } from '../strip';
import { HERB_LEAF } from './fillings';

const PICKLE = { shape: baton, coating: fresh, count: 16, size: 0.36 };

/** The coating and color apply to the cheese. */
export const halloumiBurger: Shape = {
  coating: roasted,
  color: PALETTES.mozzarella,
  createPiece(context) {
    const { random, noise } = context;
    const peppers = {
      foods: [{ shape: strip, count: 9, size: 0.8 }],
      centerY: 22,
      radiusX: 84,
      radiusY: 12,
      elevation: 44,
      rotationLimit: 0.3,
    };
    return createUprightAssembly([
      { piece: createBunHeel(noise), pose: createPose(0, 78), elevation: 10 },
      {
        piece: createCheeseSlice(noise, PALETTES['spicy-mayonnaise']),
        pose: createPose(0, 54, 0, 0.9),
        elevation: 22,
      },
      { piece: slab.createPiece(context), pose: createPose(-66, 34, 0.26, 1.25), elevation: 12 },
      { piece: slab.createPiece(context), pose: createPose(66, 36, -0.22, 1.25), elevation: 15 },
      ...createLayerParts(peppers, random),
      { piece: createBunCrown(noise), pose: createPose(0, -38), elevation: 66 },
    ]);
  },
};

/** A square slice with one corner forward, so that two crusts show. */
function createToast(context: ShapeContext): Piece {
  return createPrism(context, {
    halfLength: 170,
    halfWidth: 96,
    wallWidth: 24,
    getFaceDistance: (x, y) =>
      0.7 * getBoxDistance(0.8 * x + 1.05 * y, 1.4 * y - 0.6 * x, 122, 122, 34),
    addDetail(point, faceDistance) {
      const pore = Math.max(0, context.noise.sampleFractal(point.x, 1.6 * point.y, 7) - 0.15);
      point.height -= 2.2 * pore;
      mixRamp(point, context.color, 0.72 - 0.6 * pore, 0.8 * smoothStep(-8, -50, faceDistance));
      mixRamp(point, context.color, 0.78 + 0.2 * pore, smoothStep(-3, 1, faceDistance));
    },
  });
}

/** The coating and color apply to the toast. */
export const tempehSandwich: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const { random, noise } = context;
    const strips = [-104, -54, 0, 54, 104].map((x) => ({
      piece: createFoodPiece({ shape: longSlab, coating: tempeh, color: PALETTES.sticky }, random),
      pose: createPose(x - 8, 4 - 0.003 * x * x, 1.2 - 0.004 * x, 0.72),
      elevation: 54,
    }));
    return createUprightAssembly([
      { piece: createToast(context), pose: createPose(0, 62), elevation: 4 },
      { piece: createLettuce(noise), pose: createPose(0, 54, 0, 1.14), elevation: 30 },
      { piece: createTomato(noise), pose: createPose(-56, 52, 0.15, 0.72), elevation: 48 },
      { piece: createTomato(noise), pose: createPose(52, 56, -0.15, 0.76), elevation: 51 },
      ...strips,
      { piece: createToast(context), pose: createPose(0, -66), elevation: 62 },
    ]);
  },
};

function createRollHalf(context: ShapeContext): Piece {
  return createSolid(context, {
    halfLength: 190,
    halfWidth: 46,
    thickness: 28,
    bevel: 42,
    noiseOffset: 2,
    getDistance: (x, y) =>
      (getBoxDistance(x, y, 190, 46, 46) + getEllipseDistance(x, y, 190, 46)) / 2,
    addRelief(point) {
      const slashOffset = getStripeDistance(point.x + 1.8 * point.y, 104);
      const slash = smoothStep(3, -3, getEllipseDistance(slashOffset, point.y, 17, 27));
      point.height -= 2.5 * slash;
      point.browning = 0.24 * point.centrality * (1 - slash) - 0.24 * slash - 0.08;
    },
  });
}

/** The coating and color apply to the roll. */
export const banhMi: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece(context) {
    const { random } = context;
    const slices = [-120, -40, 40, 120].map((x) => ({
      piece: createFoodPiece({ shape: slab, coating: glaze, color: PALETTES.teriyaki }, random),
      pose: createPose(x, 28, random.getOffset(0.2), 0.7),
      elevation: 32,
    }));
    const foods = [
      { ...PICKLE, color: PALETTES.orange.slice(0, 3) },
      { ...PICKLE, color: PALETTES.white, count: 10 },
      { ...PICKLE, color: parseRamp('d8e8a8 a4c468 3c6c24'), count: 5, size: 0.5 },
      { ...HERB_LEAF, count: 18, size: 0.36 },
    ];
    return createAssembly([
      { piece: createRollHalf(context), pose: createPose(0, 36), elevation: 0 },
      ...slices,
      ...createLayerParts(
        { foods, centerY: -2, radiusX: 160, radiusY: 18, elevation: 50, rotationLimit: 0.8 },
        random,
      ),
      { piece: createRollHalf(context), pose: createPose(0, -52), elevation: 42 },
    ]);
  },
};
