import { mixRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, createUprightAssembly, type Piece } from '../../engine/piece';
import {
  BUN_RADIUS,
  createBunCrown,
  createBunHeel,
  FORESHORTENING,
  getDiskDistance,
} from '../builders/burger-layers';
import { createLayerParts } from '../builders/layers';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import { toastedSliver } from '../general/shapes/fine-cuts';
import { powderedSugar } from '../general/toppings/dusted';
import type { Shape, ShapeContext } from '../types';
import { MEAT_PALETTES } from './palettes';

const STEAK_RADIUS = BUN_RADIUS + 20;

function createThinSteak(context: ShapeContext): Piece {
  const noise = new Noise(context.random);
  return createSolid(
    { ...context, noise },
    {
      halfLength: STEAK_RADIUS,
      halfWidth: FORESHORTENING * STEAK_RADIUS + 10,
      thickness: 7,
      bevel: 10,
      noiseOffset: 13,
      getDistance: (x, y) => getDiskDistance(x, y, STEAK_RADIUS, 9),
    },
  );
}

/** The top of a roll, creased down the middle and dusted with flour. */
function createFlouryCrown(noise: Noise): Piece {
  const crown = createBunCrown(noise);
  return {
    ...crown,
    paintPoint(point) {
      if (!crown.paintPoint(point)) return false;
      const creaseY = point.y + 38 + 0.2 * point.x - 0.002 * point.x ** 2;
      const crease = smoothStep(6, -10, getEllipseDistance(point.x, creaseY, 104, 11));
      point.height -= 5 * crease;
      mixRamp(point, PALETTES['pale-golden'], 0.25, 0.15 + 0.7 * crease);
      point.centrality = 0.24 * smoothStep(40, -30, point.y);
      point.gloss = 0.25;
      powderedSugar.applyTexture(point, noise, PALETTES.cream);
      return true;
    },
  };
}

/** Thin steak with garlic in a floury roll, seen obliquely like the burger. */
export const steakRoll: Shape = {
  coating: seared,
  color: MEAT_PALETTES['seared-beef'],
  createPiece(context) {
    const { random, noise } = context;
    const garlic = {
      foods: [{ shape: toastedSliver, color: PALETTES['deep-golden'], count: 7, size: 0.7 }],
      centerY: 52,
      radiusX: 112,
      radiusY: 14,
      elevation: 42,
    };
    const parts = [
      { piece: createBunHeel(noise), pose: createPose(0, 66), elevation: 12 },
      { piece: createThinSteak(context), pose: createPose(-10, 40, 0.06), elevation: 14 },
      { piece: createThinSteak(context), pose: createPose(10, 20, -0.08), elevation: 27 },
      ...createLayerParts(garlic, random),
      { piece: createFlouryCrown(noise), pose: createPose(0, -22), elevation: 56 },
    ];
    return createUprightAssembly(parts);
  },
};
