import { mixRamp, parseRamp } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createAssembly, createPose, type Piece, type SurfacePoint } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { applySpongeTexture } from './textures';

const LOAF_HALF_LENGTH = 108;
const HALF_WIDTH = 82;
const SLICE_HALF_HEIGHT = 66;
const SLICE_COUNT = 3;
const BANANA_CRUMB = parseRamp('ecc888 d8a860 b47c3c 7c4c22');
const WALNUT = parseRamp('ecd4a4 b47c44 6c3c1c');

function paintWalnuts(point: SurfacePoint, noise: Noise): void {
  const warp = 5 * noise.sampleSmooth(point.x, point.y, 9);
  const cell = noise.sampleCells(point.x + warp, point.y - warp, 34);
  const radial = cell.centerDistance / (0.08 + 0.2 * cell.value);
  if (radial > 1) return;
  point.height += 2 * (1 - radial ** 2);
  mixRamp(point, WALNUT, 0.2 + radial ** 2);
}

function createUncutLoaf(context: ShapeContext): Piece {
  const { noise } = context;
  return createSolid(context, {
    halfLength: LOAF_HALF_LENGTH,
    halfWidth: HALF_WIDTH,
    thickness: 34,
    bevel: 14,
    noiseOffset: 2,
    getDistance: (x, y) => getBoxDistance(x, y, LOAF_HALF_LENGTH, HALF_WIDTH, x < 0 ? 30 : 5),
    addRelief(point) {
      point.height += 30 * (1 - (point.y / HALF_WIDTH) ** 2) * smoothStep(-130, -50, point.x);
      point.browning += 0.2;
    },
    addDetail(point) {
      const { x, y } = point;
      const splitDistance =
        Math.abs(y + 9 * noise.sampleFractal(x, y, 30, 3)) - 17 * smoothStep(-100, -40, x);
      if (splitDistance < 0) {
        point.height -= 5 * smoothStep(0, -5, splitDistance);
        point.browning = 0.05;
        applySpongeTexture(point, noise, BANANA_CRUMB);
      }
      paintWalnuts(point, noise);
    },
  });
}

/** A slice lying on its side, with its domed top toward negative x. */
function createLoafSlice(context: ShapeContext): Piece {
  const noise = new Noise(context.random);
  return createSolid(context, {
    halfLength: SLICE_HALF_HEIGHT + 14,
    halfWidth: HALF_WIDTH + 4,
    thickness: 8,
    bevel: 5,
    noiseOffset: 2,
    getDistance: (x, y) =>
      blendDistances(
        getBoxDistance(x - 14, y, SLICE_HALF_HEIGHT - 14, HALF_WIDTH - 6 - 0.08 * x, 12),
        getEllipseDistance(x + 28, y, 44, HALF_WIDTH - 2),
        8,
      ),
    addRelief(point) {
      point.height += 0.24 * (SLICE_HALF_HEIGHT - point.x);
      point.browning = 0.3;
    },
    addDetail(point, distance) {
      if (distance > -5) return;
      point.browning = 0.4 * smoothStep(-16, -4, distance);
      applySpongeTexture(point, noise, BANANA_CRUMB);
      paintWalnuts(point, noise);
    },
  });
}

/** A nut loaf with a split top and slices fallen from one end. */
export const slicedLoaf: Shape = {
  coating: crisp,
  color: PALETTES['deep-golden'],
  createPiece(context) {
    const slices = Array.from({ length: SLICE_COUNT }, (_, index) => ({
      piece: createLoafSlice(context),
      pose: createPose(52 + 50 * index, 9 * index ** 2, 0.14 * index),
      elevation: 4 + 3 * index,
    }));
    return createAssembly([
      { piece: createUncutLoaf(context), pose: createPose(-122, 0), elevation: 2 },
      ...slices,
    ]);
  },
};
