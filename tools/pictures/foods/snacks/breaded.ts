import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { getLength } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createAssembly, createPose, setFinish, type Piece } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createRound } from '../builders/round';
import { crumb } from '../general/coatings/crumb';
import { PALETTES } from '../general/palettes';
import { createCylinder } from '../general/shapes/cylinder';
import type { Shape } from '../types';

const BALL_RADIUS = 46;
const CRUST_THICKNESS = 8;
const STRETCH_HALF_LENGTH = 44;
const SAFFRON_RICE = parseRamp('fce48c f8d058 eeb838');

function createCheeseStretch(noise: Noise): Piece {
  return {
    halfLength: STRETCH_HALF_LENGTH,
    halfWidth: 24,
    paintPoint(point) {
      const halfWidth = 9 + 14 * (point.x / STRETCH_HALF_LENGTH) ** 2;
      const distance = Math.abs(point.y) - halfWidth;
      if (distance > 0) return false;
      const fiber = noise.sampleSmooth(point.x, point.y / halfWidth, 90, 0.35);
      point.height = 20 + 0.7 * halfWidth * getDomeProfile(distance, halfWidth) + fiber;
      mixRamp(point, PALETTES.mozzarella, 0.06 - 0.1 * fiber);
      setFinish(point, 0.7, 0.8);
      return true;
    },
  };
}

/** A cheese stick broken in two and joined by its melted filling. */
export const pulledCheeseStick: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece(context) {
    const halves = [-1, 1].map((sign) => ({
      piece: createCylinder(context, { halfLength: 48, radius: 26, endRadius: 12, bend: 0 }),
      pose: createPose(80 * sign, 8, 0.18 * sign),
      elevation: 0,
    }));
    const stretch = { piece: createCheeseStretch(context.noise), pose: createPose(), elevation: 0 };
    return createAssembly([...halves, stretch]);
  },
};

/** Half a breaded rice ball, with cheese at its center. */
export const riceBallHalf: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createRound(context, {
      radius: BALL_RADIUS,
      thickness: 26,
      bevel: CRUST_THICKNESS,
      noiseOffset: 2,
      addDetail(point, distance) {
        if (distance > -CRUST_THICKNESS) return;
        const flow = context.noise.sampleSmooth(point.x, point.y, 18);
        const cheeseDistance = getLength(point.x, point.y) - 17 + 5 * flow;
        point.height = point.bareHeight;
        if (cheeseDistance > 0) {
          paintChunks(point, context.noise, SAFFRON_RICE, 7);
        } else {
          point.height += 4 * getDomeProfile(cheeseDistance, 8) + flow;
          mixRamp(point, PALETTES.mozzarella, 0.03);
          setFinish(point, 0.85, 0.7);
        }
      },
    }),
};

/** A short log with fully rounded ends. */
export const croqueta: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createCylinder(context, { halfLength: 74, radius: 40, endRadius: 38, bend: 0 }),
};
