import { mixRamp, parseRamp } from '../../engine/color';
import {
  getBoxDistance,
  getDomeProfile,
  getEllipseDistance,
  getTriangleDistance,
} from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { paintChunks } from '../builders/chunks';
import { createSolid } from '../builders/solid';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { bubbled, phyllo } from './wrappers';

/** A plump cone with a seam down its face and a pinched base. */
export const samosa: Shape = {
  coating: bubbled,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 92,
      halfWidth: 82,
      thickness: 5,
      bevel: 6,
      noiseOffset: 3,
      coreDepth: 54,
      getDistance: (x, y) => getTriangleDistance(x, y, 86, 76) - 5,
      addRelief(point, distance) {
        const { x, y, centrality } = point;
        const body = smoothStep(72, 46, y);
        const bulge = getDomeProfile(distance, 44) * smoothStep(150, 0, getLength(x, y - 18));
        const crimp = smoothStep(60, 68, y) * Math.sin(x / 2.6);
        const seamOffset = x - 0.14 * y - 8;
        const seam = seamOffset > 0 ? body * smoothStep(14, 0, seamOffset) : 0;
        point.height += 32 * body * bulge + 1.5 * crimp + 2.5 * seam;
        point.browning =
          0.16 * centrality +
          0.2 * smoothStep(-12, 0, distance) +
          0.16 * seam +
          0.07 * crimp -
          0.05;
      },
    }),
};

/** A flat, folded triangle: spanakopita, börek or a turnover. */
export const triangleParcel: Shape = {
  coating: phyllo,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 112,
      halfWidth: 60,
      thickness: 20,
      bevel: 26,
      noiseOffset: 2,
      coreDepth: 46,
      getDistance: (x, y) => getTriangleDistance(x, y, 112, 58),
      addRelief(point) {
        point.browning =
          0.1 * point.centrality + 0.28 * smoothStep(48, 104, getLength(point.x, point.y - 14));
      },
    }),
};

/** A thin wrapper folded corner to corner over a mound of filling. */
export const wonton: Shape = {
  coating: bubbled,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 108,
      halfWidth: 58,
      thickness: 3,
      bevel: 3,
      noiseOffset: 3,
      coreDepth: 44,
      getDistance: (x, y) => getTriangleDistance(x, y, 108, 56),
      addRelief(point, distance) {
        const { x, y } = point;
        const reach = getLength(0.8 * x, y - 24);
        const mound = smoothStep(46, 10, reach);
        const ripple = (1 - mound) * context.noise.sampleSmooth(x, y, 24);
        point.height += 22 * mound * smoothStep(4, -14, distance) + 4 * ripple + 0.0012 * x * x;
        point.browning =
          0.34 * smoothStep(34, 86, reach) +
          0.1 * ripple +
          0.1 * smoothStep(-7, 0, distance) -
          0.08;
      },
    }),
};

/** A rectangular packet with its sides turned under. */
export const squareParcel: Shape = {
  coating: phyllo,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 100,
      halfWidth: 72,
      thickness: 22,
      bevel: 24,
      noiseOffset: 3,
      getDistance: (x, y) => getBoxDistance(x, y, 100, 72, 14),
      addRelief(point) {
        point.browning = 0.3 * smoothStep(56, 122, getLength(point.x, point.y));
      },
    }),
};

const OPEN_FACE_Y = 30;
const SPINACH_FILLING = parseRamp('24481c 386424 2c5420 4c7c2c 305c20 f4eedc faf6e8');

const getOpenFaceDistance = (x: number, y: number) =>
  getEllipseDistance(x, y - OPEN_FACE_Y, 64, 28);

/** Half a triangular parcel. `accent` lists the colors of the filling in its cut face. */
export const cutParcel: Shape = {
  coating: phyllo,
  color: PALETTES.golden,
  createPiece(context) {
    const { noise, color, accent = SPINACH_FILLING } = context;
    return createSolid(context, {
      halfLength: 70,
      halfWidth: 70,
      thickness: 22,
      bevel: 28,
      noiseOffset: 2,
      getDistance: (x, y) =>
        y > OPEN_FACE_Y ? getOpenFaceDistance(x, y) : getTriangleDistance(x, y, 92, 68),
      addRelief(point) {
        point.browning = 0.06 + 0.24 * smoothStep(-10, -60, point.y);
      },
      addDetail(point) {
        const faceDistance = getOpenFaceDistance(point.x, point.y);
        if (faceDistance > 0 && point.y < OPEN_FACE_Y) return;
        point.height = 22 - 0.35 * (point.y - OPEN_FACE_Y);
        if (faceDistance < -5) paintChunks(point, noise, accent, 10);
        else mixRamp(point, color, 0.12 + 0.12 * Math.cos(2.4 * faceDistance));
      },
    });
  },
};
