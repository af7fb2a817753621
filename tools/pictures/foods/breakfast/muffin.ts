import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPose, createUprightAssembly, setFinish, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const TOP_RADIUS = 84;
const BASE_RADIUS = 64;
const BASE_HALF_HEIGHT = 48;
const BLUEBERRY = parseRamp('8c4c84 4c3068 282448 1a1830');

function createFlutedBase(color: Ramp): Piece {
  return {
    halfLength: TOP_RADIUS,
    halfWidth: BASE_HALF_HEIGHT,
    paintPoint(point) {
      const across = point.x / (BASE_RADIUS - 0.22 * point.y);
      if (Math.abs(across) > 1) return false;
      const roundness = Math.sqrt(1 - across * across);
      const bottomDistance = point.y - BASE_HALF_HEIGHT + 20 * (1 - roundness);
      if (bottomDistance > 0) return false;
      const flute = Math.cos(26 * Math.asin(across));
      point.height = (8 + 16 * roundness) * getDomeProfile(bottomDistance, 5) + 1.2 * flute;
      mixRamp(point, color, 0.36 + 0.002 * point.y - 0.1 * flute);
      setFinish(point, 0.25, 0.6);
      return true;
    },
  };
}

function createDomedTop(context: ShapeContext): Piece {
  const { noise } = context;
  return createSolid(context, {
    halfLength: TOP_RADIUS,
    halfWidth: 72,
    thickness: 30,
    bevel: 52,
    noiseOffset: 4,
    getDistance: (x, y) => getEllipseDistance(x, y > 0 ? 1.45 * y : y, TOP_RADIUS, 70),
    addRelief(point, distance) {
      const lump = Math.abs(noise.sampleFractal(point.x, point.y, 38));
      const crack = smoothStep(0.14, 0, lump);
      point.height += 5 * lump - 1.5 * crack;
      point.browning = 0.12 + 0.24 * smoothStep(-22, 0, distance) + 0.16 * lump - 0.2 * crack;
    },
    addDetail(point) {
      const warp = 2 * noise.sampleSmooth(point.x, point.y, 10);
      const { centerDistance, value } = noise.sampleCells(point.x + warp, point.y - warp, 33, 29);
      if (value < 0.2) return;
      const fruitDistance = centerDistance - 0.2 - 0.13 * value;
      mixRamp(point, BLUEBERRY, 0.1, 0.85 * smoothStep(0.12, 0, fruitDistance));
      if (fruitDistance > 0) return;
      const dome = getDomeProfile(fruitDistance, 0.3);
      point.height = point.bareHeight - 1 + 5 * dome;
      mixRamp(point, BLUEBERRY, 0.3 + 0.35 * dome);
      setFinish(point, 0.8, 0.2);
    },
  });
}

/** A muffin seen obliquely. */
export const muffin: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createUprightAssembly([
      { piece: createFlutedBase(context.color), pose: createPose(0, 40), elevation: 14 },
      { piece: createDomedTop(context), pose: createPose(0, -18), elevation: 30 },
    ]),
};
