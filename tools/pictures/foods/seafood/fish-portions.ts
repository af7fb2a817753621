import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { getFraction, smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import { setFinish, type Piece, type SurfacePoint } from '../../engine/piece';
import { createThickCut } from '../builders/thick-cut';
import { crumb } from '../general/coatings/crumb';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const FLAKE_WIDTH = 27;
const CRUST_DEPTH = 0.3;
const COOKED_FISH = parseRamp('fffcf6 fbf4e4 f0d8a4 d0a058');

/** The position across one flake, from 0 to 1. Flakes curve around the line `y = 0`. */
function getFlakePosition(x: number, y: number, noise: Noise): number {
  return getFraction(
    (x + 0.005 * y * y + 11 * noise.sampleFractal(x, 0.6 * y, 34, 3)) / FLAKE_WIDTH,
  );
}

function paintFlake(point: SurfacePoint, noise: Noise, flakePosition: number): void {
  const swell = noise.sampleFractal(point.x, point.y, 40, 4);
  const parting = smoothStep(-0.7, 0.4, noise.sampleSmooth(point.y, point.x, 44, 24));
  const gap = parting * smoothStep(0.26, 0, flakePosition);
  point.height = point.bareHeight + 5 * parting * (flakePosition - 0.5) - gap + 2.4 * swell;
  mixRamp(point, COOKED_FISH, 0.24 + 0.5 * gap + point.centrality * (0.24 + 0.4 * swell));
  setFinish(point, 0.88, 0.8);
}

/** A thick portion of white fish. With `hasCrust`, the flakes show only on the wall. */
function createPortion(context: ShapeContext, hasCrust: boolean): Piece {
  const { noise } = context;
  return createThickCut(context, {
    halfSize: 140,
    wallHeight: 46,
    rotation: -0.3,
    domeHeight: 9,
    bevel: 22,
    topBrowning: 0.04,
    wallBrowning: 0.12,
    getDistance: (x, y) =>
      getBoxDistance(x, y, 112, 70 - 0.12 * x, 34) + 5 * noise.sampleFractal(x, y, 40),
    addTopDetail(point) {
      if (!hasCrust) paintFlake(point, noise, getFlakePosition(point.x, point.y, noise));
    },
    addWallDetail(point, { x, y, depth }) {
      const crustEdge = CRUST_DEPTH + 0.12 * noise.sampleFractal(point.x, point.y, 10);
      if (hasCrust && depth < crustEdge) return;
      paintFlake(point, noise, getFlakePosition(x + 26 * depth * depth, y, noise));
    },
  });
}

/** Cod or halibut in large white flakes. It takes neither a color nor a coating. */
export const barePortion: Shape = {
  coating: fresh,
  color: COOKED_FISH,
  createPiece: (context) => createPortion(context, false),
};

/** The coating, color and toppings apply to the crust on top. */
export const crustedPortion: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) => createPortion(context, true),
};
