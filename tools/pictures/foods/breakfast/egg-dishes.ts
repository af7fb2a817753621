import { parseRamp } from '../../engine/color';
import { createAssembly, createPose, type Pose } from '../../engine/piece';
import { createFoodPiece } from '../food-pieces';
import { baked, crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { puck } from '../general/shapes/puck';
import { sausage } from '../meat/sausage';
import { broiledCheese } from '../snacks/pooled';
import type { Food, Shape } from '../types';
import { mushroomHalf } from '../vegetables/mushroom-half';
import { bacon } from './bacon';
import { bakedBeans } from './baked-beans';
import { roastedTomatoHalf } from './cut-fruit';
import { friedEgg } from './eggs';
import { TOASTS } from './toast';

type PosedFood = Omit<Food, 'count' | 'size'> & { pose: Pose; elevation: number };

/** A fixed arrangement of other shapes, each with its own coating and color. */
function createArrangementShape(foods: readonly PosedFood[]): Shape {
  return {
    coating: baked,
    color: PALETTES.golden,
    createPiece: ({ random }) =>
      createAssembly(
        foods.map(({ pose, elevation, ...food }) => ({
          piece: createFoodPiece(food, random),
          pose,
          elevation,
        })),
      ),
  };
}

/** An egg baked into the top of a small round cake. */
export const eggBread = createArrangementShape([
  {
    shape: puck,
    coating: crisp,
    color: parseRamp('f4d080 dc983c ac6020 7c4014'),
    pose: createPose(),
    elevation: 6,
  },
  { shape: friedEgg, toppings: [broiledCheese], pose: createPose(0, 0, 0, 0.85), elevation: 31 },
]);

export const englishBreakfast = createArrangementShape([
  { shape: bakedBeans, pose: createPose(96, -104), elevation: 0 },
  { shape: TOASTS['toast-triangle'], pose: createPose(-92, -168, -0.5, 0.95), elevation: 4 },
  { shape: TOASTS['toast-triangle'], pose: createPose(-104, -116, -0.65, 0.95), elevation: 18 },
  { shape: bacon, pose: createPose(-168, 40, 1.35, 0.6), elevation: 2 },
  { shape: bacon, pose: createPose(-128, 42, 1.25, 0.6), elevation: 6 },
  { shape: friedEgg, pose: createPose(-2, 18, 0, 1.15), elevation: 8 },
  { shape: sausage, pose: createPose(-10, 164, -0.1, 0.92), elevation: 2 },
  { shape: roastedTomatoHalf, pose: createPose(172, 16), elevation: 2 },
  { shape: mushroomHalf, pose: createPose(110, 82, 0.8, 0.62), elevation: 2 },
  { shape: mushroomHalf, pose: createPose(184, 100, -0.5, 0.62), elevation: 2 },
  { shape: mushroomHalf, pose: createPose(156, 150, 0.4, 0.62), elevation: 8 },
]);
