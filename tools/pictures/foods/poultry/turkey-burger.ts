import { createAssembly, createPose } from '../../engine/piece';
import { rub } from '../general/coatings/rub';
import { PALETTES } from '../general/palettes';
import {
  BUN_RADIUS,
  createBunCrown,
  createBunHeel,
  createCheeseSlice,
  createLettuce,
  FORESHORTENING,
  getDiskDistance,
} from '../meat/burger-layers';
import { createSolid } from '../solid';
import type { Shape } from '../types';

const PATTY_RADIUS = BUN_RADIUS + 6;
const PATTY_HALF_THICKNESS = 26;

/** A thick patty with cheese and lettuce in a plain bun. `accent` colors the cheese. */
export const turkeyBurger: Shape = {
  coating: rub,
  color: PALETTES.pork,
  createPiece(context) {
    const { noise, accent = PALETTES.cheddar } = context;
    const patty = createSolid(context, {
      halfLength: PATTY_RADIUS,
      halfWidth: FORESHORTENING * PATTY_RADIUS + PATTY_HALF_THICKNESS,
      thickness: 10,
      bevel: 18,
      wobble: 4,
      getDistance: (x, y) => getDiskDistance(x, y, PATTY_RADIUS, PATTY_HALF_THICKNESS),
    });
    const parts = [
      { piece: createBunHeel(noise), pose: createPose(0, 68), elevation: 16 },
      { piece: patty, pose: createPose(2, 34), elevation: 13 },
      { piece: createCheeseSlice(noise, accent), pose: createPose(-2, 12), elevation: 37 },
      { piece: createLettuce(noise), pose: createPose(0, -2), elevation: 40 },
      { piece: createBunCrown(noise), pose: createPose(0, -20), elevation: 52 },
    ];
    return { ...createAssembly(parts), isUpright: true };
  },
};
