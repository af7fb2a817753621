import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { getStripeDistance, smoothStep } from '../../engine/math';
import type { SurfacePoint } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createSolid } from '../builders/solid';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const HALF_LENGTH = 76;
const HALF_WIDTH = 50;
const FACE_RADIUS = 31;
const FACE_X = HALF_LENGTH - FACE_RADIUS;
const PASTRY_THICKNESS = 10;
const SLASH_SPACING = 24;
const SAUSAGE_MEAT = parseRamp('c48c64 ac7048 985c38 7c482a');

const getFaceDistance = (x: number, y: number) =>
  getEllipseDistance(x - FACE_X, y, FACE_RADIUS, HALF_WIDTH);

function paintCutFace(point: SurfacePoint, { noise, color }: ShapeContext): void {
  const { x, y } = point;
  const faceDistance = getFaceDistance(x, y) + 1.5 * noise.sampleSmooth(x, y, 16);
  if (faceDistance > 0 && x < FACE_X) return;
  point.height = 16 + 0.45 * (HALF_LENGTH - x);
  if (faceDistance < -PASTRY_THICKNESS) {
    point.height += 5 * getDomeProfile(faceDistance + PASTRY_THICKNESS, 10) - 2;
    paintChunks(point, noise, SAUSAGE_MEAT, 6);
  } else {
    const layer = Math.sin(1.9 * faceDistance);
    point.height += 0.6 * layer;
    mixRamp(point, color, 0.18 + 0.14 * layer);
  }
}

/** Slashed puff pastry, with the meat showing at one cut end. */
export const sausageRoll: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: HALF_WIDTH,
      thickness: 12,
      bevel: 12,
      noiseOffset: 2,
      getDistance: (x, y) =>
        x > FACE_X
          ? getFaceDistance(x, y)
          : getBoxDistance(Math.min(x, 0) - 0.006 * y * y, y, HALF_LENGTH, HALF_WIDTH, 12),
      addRelief(point) {
        const { x, y } = point;
        const arch = getDomeProfile(Math.abs(y) - HALF_WIDTH, HALF_WIDTH);
        const along = x + 27 + 0.2 * y;
        const slashDistance = getEllipseDistance(
          getStripeDistance(along, SLASH_SPACING),
          y,
          4.5,
          32,
        );
        const slash = Math.abs(along) < 1.5 * SLASH_SPACING ? smoothStep(1, -2, slashDistance) : 0;
        const flake = context.noise.sampleFractal(x, y, 16);
        point.height += 22 * arch - 3 * slash + 0.6 * flake;
        point.browning = 0.36 * arch ** 3 - 0.5 * slash + 0.07 * flake - 0.07;
      },
      addDetail: (point) => paintCutFace(point, context),
    }),
};
