import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import type { SurfacePoint } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createSolid } from '../builders/solid';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { bubbled } from './wrappers';

const HALF_LENGTH = 112;
const RADIUS = 31;
const WRAPPER_THICKNESS = 5;
const VEGETABLE_FILLING = parseRamp('ee7c20 f09a3c e8dca0 d4d488 8cb044 e0d498 70482c');

/** Raises the pointed last flap of the wrapper, whose tip is at `tipX`. */
function addFlap(point: SurfacePoint, tipX: number, radius: number): void {
  const depth = 0.55 * radius - 0.5 * Math.abs(point.x - tipX) - point.y;
  if (depth < 0) return;
  const edge = smoothStep(9, 0, depth);
  point.height += 1.6 + 1.2 * edge;
  point.browning += 0.2 * edge;
}

/** A closed spring roll, egg roll or chimichanga. */
export const wrappedRoll: Shape = {
  coating: bubbled,
  color: PALETTES.golden,
  createPiece(context) {
    const tipX = context.random.getOffset(40);
    return createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: RADIUS,
      thickness: 0.9 * RADIUS,
      bevel: RADIUS,
      noiseOffset: 1.8,
      getDistance: (x, y) => getBoxDistance(x, y, HALF_LENGTH, RADIUS, 19),
      addRelief(point) {
        const end = smoothStep(HALF_LENGTH - 34, HALF_LENGTH, Math.abs(point.x));
        point.height += 3 * end * context.noise.sampleSmooth(point.x, point.y, 60, 9);
        point.browning = 0.12 * point.centrality + 0.26 * end - 0.06;
        addFlap(point, tipX, RADIUS);
      },
    });
  },
};

type CutRollSize = { halfLength: number; radius: number; faceRadius: number; chunkSize: number };

/** A roll cut on the diagonal. `accent` lists the colors of the filling. */
function createCutRollShape({ halfLength, radius, faceRadius, chunkSize }: CutRollSize): Shape {
  const faceX = halfLength - faceRadius;
  const thickness = 0.6 * radius;
  const getFaceDistance = (x: number, y: number) =>
    getEllipseDistance(x - faceX, y, faceRadius, radius);
  return {
    coating: bubbled,
    color: PALETTES.golden,
    createPiece(context) {
      const { noise, color, accent = VEGETABLE_FILLING } = context;
      return createSolid(context, {
        halfLength,
        halfWidth: radius,
        thickness,
        bevel: radius,
        noiseOffset: 1.5,
        getDistance: (x, y) =>
          x > faceX
            ? getFaceDistance(x, y)
            : getBoxDistance(Math.min(x, 0), y, halfLength, radius, 0.65 * radius),
        addRelief(point) {
          const end = smoothStep(radius - halfLength, -halfLength, point.x);
          point.height += 0.4 * thickness + 4 * end * noise.sampleSmooth(point.x, point.y, 70, 12);
          point.browning = 0.12 * point.centrality + 0.2 * end - 0.05;
          addFlap(point, halfLength, 1.6 * radius);
        },
        addDetail(point) {
          const faceDistance = getFaceDistance(point.x, point.y);
          if (faceDistance > 0 && point.x < faceX) return;
          point.height = 14 + 0.7 * thickness * ((halfLength - point.x) / faceRadius);
          if (faceDistance > -WRAPPER_THICKNESS) {
            point.height += 2;
            mixRamp(point, color, 0.1 + 0.1 * Math.cos(2.4 * faceDistance));
          } else {
            paintChunks(point, noise, accent, chunkSize);
          }
        },
      });
    },
  };
}

export const CUT_ROLLS = {
  'cut-roll': createCutRollShape({ halfLength: 76, radius: RADIUS, faceRadius: 36, chunkSize: 10 }),
  'cut-burrito': createCutRollShape({ halfLength: 128, radius: 62, faceRadius: 58, chunkSize: 17 }),
};
