import { getBoxDistance } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import type { Piece } from '../../../engine/piece';
import { createSolid } from '../../builders/solid';
import type { Shape, ShapeContext } from '../../types';
import { crumb } from '../coatings/crumb';
import { PALETTES } from '../palettes';

type CylinderOptions = { halfLength: number; radius: number; endRadius: number; bend: number };

export function createCylinder(context: ShapeContext, options: CylinderOptions): Piece {
  const { halfLength, radius, endRadius, bend } = options;
  return createSolid(context, {
    halfLength,
    halfWidth: radius + bend / 2,
    thickness: 0.9 * radius,
    bevel: radius,
    noiseOffset: 1.6,
    getDistance: (x, y) =>
      getBoxDistance(x, y + bend * ((x / halfLength) ** 2 - 0.5), halfLength, radius, endRadius),
    addRelief(point) {
      const end = smoothStep(halfLength - 24, halfLength, Math.abs(point.x));
      point.browning = 0.16 * point.centrality + 0.2 * end - 0.04;
    },
  });
}

/** A cheese stick, croquette or kofta. */
export const cylinder: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createCylinder(context, { halfLength: 96, radius: 26, endRadius: 16, bend: 0 }),
};

export const tot: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createCylinder(context, { halfLength: 39, radius: 26, endRadius: 12, bend: 0 }),
};
