import { mixRamp, parseRamp } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, createUprightAssembly, type Piece } from '../../engine/piece';
import type { Random } from '../../engine/random';
import { createSolid } from '../builders/solid';
import { createShapeContext } from '../food-pieces';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { floret } from './floret';

const CROWN_CENTER_Y = 22;
const CROWN_RADIUS = 98;
/** Each branch ends in a floret, at this angle from the vertical. */
const BRANCH_ANGLES = [-1.95, -1.3, -0.65, 0, 0.65, 1.3, 1.95];
const CUT_STALK = parseRamp('fcf4dc f8e4b0 f0bc68 dc7c30 a8401c');

/** The core, with a branch that leaves it for each floret. */
function createStalk(random: Random): Piece {
  const context = createShapeContext({ coating: seared, color: CUT_STALK }, 0, random);
  const getDistance = (x: number, y: number) => {
    let distance = getBoxDistance(x, y - 56, 22, 56, 10);
    // Shifting the middle down bends the branches, so that they leave the core pointing up.
    const rise = CROWN_CENTER_Y - y + 30 * smoothStep(70, 0, Math.abs(x)) * smoothStep(-70, 10, y);
    for (const angle of BRANCH_ANGLES) {
      const along = x * Math.sin(angle) + rise * Math.cos(angle);
      const across = x * Math.cos(angle) - rise * Math.sin(angle);
      const fork = 0.55 * Math.max(0, along - 74);
      const offset = Math.min(Math.abs(across), Math.abs(Math.abs(across) - fork));
      distance = blendDistances(
        distance,
        getBoxDistance(along - 54, offset, 54, 15 - 0.11 * along, 3),
        7,
      );
    }
    return distance;
  };
  return createSolid(context, {
    halfLength: 116,
    halfWidth: 116,
    thickness: 4,
    bevel: 4,
    noiseOffset: 1.5,
    getDistance,
    addRelief(point, distance) {
      point.browning =
        0.3 * smoothStep(-6, 0, distance) +
        0.14 * context.noise.sampleFractal(point.x, point.y, 36) +
        0.02;
    },
  });
}

/** A floret cut flat: ivory in the middle, with coated buds along its edge at positive x. */
function createFloretSection(context: ShapeContext): Piece {
  const noise = new Noise(context.random);
  const getLobeOffset = (x: number, y: number) => noise.sampleCells(x, y, 20).centerDistance ** 2;
  return createSolid(context, {
    halfLength: 42,
    halfWidth: 48,
    thickness: 9,
    bevel: 12,
    noiseOffset: 1,
    getDistance: (x, y) => getEllipseDistance(x, y, 38, 42 + 0.16 * x) + 12 * getLobeOffset(x, y),
    addRelief(point) {
      point.height -= 7 * getLobeOffset(point.x, point.y);
      point.browning =
        0.16 * smoothStep(10, 38, point.x) + 0.12 * noise.sampleSmooth(point.x, point.y, 24) - 0.08;
    },
    addDetail(point) {
      const { x, y } = point;
      const grain = noise.sampleFractal(x, y, 12);
      const face = smoothStep(56, 36, getLength(x + 34, 0.9 * y) + 8 * grain);
      mixRamp(point, CUT_STALK, 0.3 + 0.2 * grain + 0.4 * getLobeOffset(x, y), face);
    },
  });
}

/** A slab through the core, stalk down. The coating, color and toppings apply to the florets. */
export const cauliflowerSteak: Shape = {
  coating: floret.coating,
  color: PALETTES.cream,
  createPiece(context) {
    const florets = BRANCH_ANGLES.map((angle) => ({
      piece: createFloretSection(context),
      pose: createPose(
        CROWN_RADIUS * Math.sin(angle),
        CROWN_CENTER_Y - CROWN_RADIUS * Math.cos(angle),
        angle - Math.PI / 2,
        context.random.getFloat(1, 1.2),
      ),
      elevation: 6,
    }));
    return createUprightAssembly([
      ...florets,
      { piece: createStalk(context.random), pose: createPose(), elevation: 17 },
    ]);
  },
};
