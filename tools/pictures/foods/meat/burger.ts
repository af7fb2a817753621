import { GOLDEN_ANGLE } from '../../engine/math';
import { createAssembly, createPose, type Part, type Piece } from '../../engine/piece';
import type { Random } from '../../engine/random';
import { rub } from '../general/coatings/rub';
import { createGrain, SESAME_SEED } from '../general/garnishes/grains';
import { PALETTES } from '../general/palettes';
import { createSolid } from '../solid';
import type { Shape, ShapeContext } from '../types';
import {
  BUN_RADIUS,
  createBunCrown,
  createBunHeel,
  createCheeseSlice,
  createLettuce,
  createTomato,
  FORESHORTENING,
  getDiskDistance,
} from './burger-layers';

const PATTY_RADIUS = BUN_RADIUS + 6;
const PATTY_HALF_THICKNESS = 22;
const SEED_COUNT = 56;

function createPatty(context: ShapeContext): Piece {
  return createSolid(context, {
    halfLength: PATTY_RADIUS,
    halfWidth: FORESHORTENING * PATTY_RADIUS + PATTY_HALF_THICKNESS,
    thickness: 10,
    bevel: 18,
    wobble: 4,
    getDistance: (x, y) => getDiskDistance(x, y, PATTY_RADIUS, PATTY_HALF_THICKNESS),
    addRelief(point) {
      point.browning = 0.04;
    },
  });
}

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
      const { random, noise, accent = PALETTES.cheddar } = context;
      const createLayer = (piece: Piece, y: number, elevation: number): Part => ({
        piece,
        pose: createPose(random.getOffset(3), y),
        elevation,
      });
      const parts = [
        createLayer(createBunHeel(noise), 68, 16),
        createLayer(createPatty(context), 38, 13),
        ...(hasCheese ? [createLayer(createCheeseSlice(noise, accent), 26, 37)] : []),
        createLayer(createTomato(noise), 12, 33),
        createLayer(createLettuce(noise), -2, 40),
        createLayer({ ...createBunCrown(noise), parts: createSeeds(random) }, -20, 52),
      ];
      return { ...createAssembly(parts), isUpright: true };
    },
  };
}

/** The description's coating and color apply to the patty, and `accent` to the cheese. */
export const burger = createBurgerShape(false);
export const cheeseburger = createBurgerShape(true);
