import { createPose, createUprightAssembly } from '../../engine/piece';
import {
  createBunCrown,
  createBunHeel,
  createCheeseSlice,
  createLettuce,
  createPatty,
} from '../builders/burger-layers';
import { rub } from '../general/coatings/rub';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const PATTY_HALF_THICKNESS = 26;

/** A thick patty with cheese and lettuce in a plain bun. */
export const turkeyBurger: Shape = {
  coating: rub,
  color: PALETTES.pork,
  createPiece(context) {
    const { noise } = context;
    const patty = createPatty(context, PATTY_HALF_THICKNESS);
    const parts = [
      { piece: createBunHeel(noise), pose: createPose(0, 68), elevation: 16 },
      { piece: patty, pose: createPose(2, 34), elevation: 13 },
      {
        piece: createCheeseSlice(noise, PALETTES.cheddar),
        pose: createPose(-2, 12),
        elevation: 37,
      },
      { piece: createLettuce(noise), pose: createPose(0, -2), elevation: 40 },
      { piece: createBunCrown(noise), pose: createPose(0, -20), elevation: 52 },
    ];
    return createUprightAssembly(parts);
  },
};
