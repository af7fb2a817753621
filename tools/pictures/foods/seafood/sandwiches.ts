import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { getFraction, getLength } from '../../engine/math';
import { createPose, setFinish } from '../../engine/piece';
import { TOASTS } from '../breakfast/toast';
import { createLayerParts } from '../builders/layers';
import { createSolid } from '../builders/solid';
import { createFoodPiece } from '../food-pieces';
import { crumb } from '../general/coatings/crumb';
import { roasted } from '../general/coatings/roasted';
import { PALETTES } from '../general/palettes';
import { fineShred } from '../general/shapes/fine-cuts';
import { puck } from '../general/shapes/puck';
import { herbFlecks } from '../general/toppings/dusted';
import { createDeliSandwich, FILLING_Y } from '../meat/deli-sandwich';
import type { Shape } from '../types';
import { tomatoSlice } from '../vegetables/cuts/slices';
import { lumpMeat } from './crusts';

/** The cut end of a fish finger: white flakes in a ring of crumbs. */
const cutFishFinger: Shape = {
  coating: crumb,
  color: parseRamp('f4c460 e89c34 d07820 a45414'),
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 35,
      halfWidth: 23,
      thickness: 4,
      bevel: 6,
      noiseOffset: 1.5,
      getDistance: (x, y) => getBoxDistance(x, y, 35, 23, 12),
      addDetail(point, distance) {
        if (distance > -7) return;
        const flake = getFraction(
          (point.x + 0.03 * point.y ** 2) / 12 +
            0.4 * context.noise.sampleSmooth(point.x, point.y, 14),
        );
        point.height = point.bareHeight + 1.6 * flake;
        mixRamp(point, PALETTES['white-fish'], 0.2 - 0.2 * flake);
        setFinish(point, 0.7, 0.8);
      },
    }),
};

export const fishFingerSandwich = createDeliSandwich(
  (x, y) => 0.64 * getLength(x, 20) - 0.77 * (y + 98),
  (random) => [
    ...createLayerParts(
      {
        foods: [{ shape: fineShred, color: PALETTES.leaf.slice(0, 2), count: 60, size: 0.6 }],
        centerY: FILLING_Y + 21,
        radiusX: 140,
        radiusY: 5,
        elevation: 30,
        rotationLimit: 0.4,
      },
      random,
    ),
    ...[-108, -36, 36, 108].map((x) => ({
      piece: createFoodPiece({ shape: cutFishFinger }, random),
      pose: createPose(x, FILLING_Y - 4, random.getOffset(0.06)),
      elevation: 30,
    })),
  ],
);

const tunaSalad: Shape = {
  ...puck,
  coating: lumpMeat,
  color: parseRamp('f0d8b8 dcb490 c89c78 b08060'),
};

/** A square of cheese that has melted over a mound. */
const drapedCheese: Shape = {
  coating: roasted,
  color: PALETTES.cheddar,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 66,
      halfWidth: 66,
      thickness: 8,
      bevel: 30,
      noiseOffset: 12,
      getDistance: (x, y) => getBoxDistance(x, y, 62, 60, 24),
      addRelief(point) {
        point.browning = 0.26 * point.centrality - 0.08;
      },
    }),
};

/** An open sandwich. The coating and color apply to the toast. */
export const tunaMelt: Shape = {
  ...TOASTS.toast,
  createPiece(context) {
    const { random } = context;
    const parts = [
      {
        piece: createFoodPiece({ shape: tunaSalad, toppings: [herbFlecks] }, random),
        pose: createPose(-4, 0, 0, 1.06),
        elevation: 12,
      },
      {
        piece: createFoodPiece({ shape: tomatoSlice }, random),
        pose: createPose(10, -14, 0, 0.86),
        elevation: 32,
      },
      {
        piece: createFoodPiece({ shape: drapedCheese }, random),
        pose: createPose(-12, 10, random.getOffset(0.5), 0.86),
        elevation: 50,
      },
    ];
    return { ...TOASTS.toast.createPiece(context), parts };
  },
};
