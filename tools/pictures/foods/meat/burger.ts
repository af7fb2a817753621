import { GOLDEN_ANGLE } from '../../engine/math';
import { createPose, createUprightAssembly, type Part, type Piece } from '../../engine/piece';
import { Random } from '../../engine/random';
import {
  createBunCrown,
  createBunHeel,
  createCheeseSlice,
  createLettuce,
  createPatty,
  createTomato,
} from '../builders/burger-layers';
import { rub } from '../general/coatings/rub';
import { createGrain, SESAME_SEED } from '../general/garnishes/grains';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const PATTY_HALF_THICKNESS = 22;
const SEED_COUNT = 56;

function createSeeds(random: Random): Part[] {
  return Array.from({ length: SEED_COUNT }, (_, index) => {
    const radial = Math.sqrt((index + 0.5) / SEED_COUNT);
    const angle = index * GOLDEN_ANGLE + random.getOffset(0.3);
    return {
      piece: createGrain(random, SESAME_SEED),
      pose: createPose(
        100 * radial * Math.cos(angle),
        58 * radial * Math.sin(angle) - 30,
        random.getAngle(),
        0.9,
      ),
    };
  });
}

function createBurgerShape(hasCheese: boolean): Shape {
  return {
    coating: rub,
    color: PALETTES.beef,
    createPiece(context) {
      const { random, noise } = context;
      const createLayer = (piece: Piece, y: number, elevation: number): Part => ({
        piece,
        pose: createPose(random.getOffset(3), y),
        elevation,
      });
      const parts = [
        createLayer(createBunHeel(noise), 68, 16),
        createLayer(createPatty(context, PATTY_HALF_THICKNESS), 38, 13),
        ...(hasCheese ? [createLayer(createCheeseSlice(noise, PALETTES.cheddar), 26, 37)] : []),
        createLayer(createTomato(noise), 12, 33),
        createLayer(createLettuce(noise), -2, 40),
        createLayer({ ...createBunCrown(noise), parts: createSeeds(random) }, -20, 52),
      ];
      return createUprightAssembly(parts);
    },
  };
}

/** The description's coating and color apply to the patty. */
export const burger = createBurgerShape(false);
export const cheeseburger = createBurgerShape(true);
