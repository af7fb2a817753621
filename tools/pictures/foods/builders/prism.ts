import { mixRamp, type Ramp } from '../../engine/color';
import { clampValue, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import type { Piece, SurfacePoint } from '../../engine/piece';
import type { ShapeContext } from '../types';
import { createSolid } from './solid';

const WALL_HEIGHT = 14;
const EXTRUSION_STEP = 4;

type PrismOptions = {
  /** Half the size of the box around the top face. */
  halfLength: number;
  halfWidth: number;
  /** How far the wall extends from the face along positive y. */
  wallWidth: number;
  getFaceDistance: (x: number, y: number) => number;
  /** Paints over the coating. `faceDistance` is negative on the face and positive on the wall. */
  addDetail?: (point: SurfacePoint, faceDistance: number) => void;
};

/** A thick cut with a flat, browned face, tilted so that one wall shows. */
export function createPrism(context: ShapeContext, options: PrismOptions): Piece {
  const { halfLength, halfWidth, wallWidth, getFaceDistance, addDetail } = options;
  return createSolid(context, {
    halfLength,
    halfWidth: halfWidth + wallWidth,
    thickness: 4,
    bevel: 4,
    noiseOffset: 1.5,
    getDistance(x, y) {
      let distance = Infinity;
      for (let offset = 0; offset <= wallWidth; offset += EXTRUSION_STEP)
        distance = Math.min(distance, getFaceDistance(x, y - offset));
      return distance;
    },
    addRelief(point) {
      const faceDistance = getFaceDistance(point.x, point.y);
      const face = smoothStep(5, 0, faceDistance);
      point.height += WALL_HEIGHT * (1 - clampValue((faceDistance + 2) / wallWidth));
      point.browning = face * (0.06 + 0.17 * smoothStep(-12, -1, faceDistance));
    },
    addDetail: (point) => addDetail?.(point, getFaceDistance(point.x, point.y)),
  });
}

/** Paints speckled peel wherever `peelDepth` is positive. */
export function paintPeel(point: SurfacePoint, noise: Noise, color: Ramp, peelDepth: number): void {
  const speckle = noise.sampleFractal(point.x, point.y, 7);
  mixRamp(point, color, 0.42 + 0.25 * speckle, smoothStep(-2, 1, peelDepth));
}
