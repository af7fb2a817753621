// The burger is seen obliquely: each layer is a foreshortened disk whose front wall shows.
import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { setFinish, type Piece } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { ShapeContext } from '../types';
import { createSolid } from './solid';

export const BUN_RADIUS = 128;
export const FORESHORTENING = 0.42;

const PATTY_RADIUS = BUN_RADIUS + 6;
const BUN = parseRamp('f6e0a8 ecbc68 d8923a b86a20 8c4614');

/** The outline of a disk of `radius` whose wall is `2 * halfThickness` tall. */
export function getDiskDistance(
  x: number,
  y: number,
  radius: number,
  halfThickness: number,
): number {
  const cornerRadius = 0.8 * halfThickness;
  const wallY = clampValue(y, cornerRadius - halfThickness, halfThickness - cornerRadius);
  const radiusX = radius - cornerRadius;
  const radiusY = FORESHORTENING * radius;
  const radial = getLength(x / radiusX, (y - wallY) / radiusY) + 1e-6;
  const gradient = getLength(x / radiusX ** 2, (y - wallY) / radiusY ** 2) + 1e-8;
  return Math.max(-radiusY, (radial * (radial - 1)) / gradient) - cornerRadius;
}

function createDisk(
  noise: Noise,
  options: { radius: number; halfThickness: number; color: Ramp; gloss: number },
): Piece {
  const { radius, halfThickness, color, gloss } = options;
  return {
    halfLength: radius + 4,
    halfWidth: FORESHORTENING * radius + halfThickness + 4,
    paintPoint(point) {
      const mottle = noise.sampleFractal(point.x, point.y, 30, 4);
      const distance = getDiskDistance(point.x, point.y, radius, halfThickness) + mottle;
      if (distance > 0) return false;
      point.height = 12 * getDomeProfile(distance, 1.2 * halfThickness);
      mixRamp(
        point,
        color,
        0.2 + 0.26 * smoothStep(-1.6 * halfThickness, 0, distance) + 0.06 * mottle,
      );
      setFinish(point, gloss, 0.7);
      return true;
    },
  };
}

export const createBunHeel = (noise: Noise) =>
  createDisk(noise, { radius: BUN_RADIUS - 2, halfThickness: 20, color: BUN, gloss: 0.3 });

export const createTomato = (noise: Noise) =>
  createDisk(noise, { radius: BUN_RADIUS - 4, halfThickness: 9, color: PALETTES.red, gloss: 0.9 });

export function createLettuce(noise: Noise): Piece {
  return {
    halfLength: BUN_RADIUS + 30,
    halfWidth: 84,
    paintPoint(point) {
      const { x, y } = point;
      const frill = noise.sampleSmooth(x, y, 15, 34);
      const distance =
        getDiskDistance(x, y, BUN_RADIUS + 12, 6) + 9 * frill + 2.5 * noise.sampleSmooth(x, y, 5);
      if (distance > 0) return false;
      point.height = 8 + 3 * getDomeProfile(distance, 4) - 5 * frill;
      mixRamp(point, PALETTES.leaf, 0.08 + 0.22 * smoothStep(-18, 0, distance) + 0.12 * frill);
      setFinish(point, 0.65, 0.9);
      return true;
    },
  };
}

/** A square slice with one corner hanging over the front of the patty. */
export function createCheeseSlice(noise: Noise, color: Ramp): Piece {
  return {
    halfLength: BUN_RADIUS + 10,
    halfWidth: 90,
    paintPoint(point) {
      const { x, y } = point;
      const sag = noise.sampleSmooth(x, y, 30);
      const corner =
        Math.max(0, 30 - 0.5 * getLength(x - 18, 8)) + Math.max(0, 20 - 0.7 * getLength(x + 88, 6));
      const distance = getDiskDistance(x, y - corner, BUN_RADIUS + 2, 3) + 2 * sag;
      if (distance > 0) return false;
      point.height = 4 * getDomeProfile(distance, 5) + sag;
      mixRamp(point, color, 0.22 + 0.06 * sag);
      setFinish(point, 0.7, 0.8);
      return true;
    },
  };
}

export function createBunCrown(noise: Noise): Piece {
  return {
    halfLength: BUN_RADIUS + 6,
    halfWidth: 112,
    paintPoint(point) {
      const { x, y } = point;
      const mottle = noise.sampleFractal(x, y, 44, 5);
      const radiusY = y < 0 ? 106 : FORESHORTENING * BUN_RADIUS + 4;
      const radial =
        1 + getEllipseDistance(x, y, BUN_RADIUS + 2, radiusY) / radiusY + 0.008 * mottle;
      if (radial > 1) return false;
      const paleRim = smoothStep(0.7, 1, radial) * smoothStep(-30, 20, y);
      point.height = (32 - 0.15 * y) * Math.sqrt(1 - radial * radial) + 1.3 * mottle;
      mixRamp(point, BUN, 0.74 - 0.58 * paleRim + 0.11 * mottle);
      setFinish(point, 0.62, 0.6);
      return true;
    },
  };
}

export function createPatty(context: ShapeContext, halfThickness: number): Piece {
  return createSolid(context, {
    halfLength: PATTY_RADIUS,
    halfWidth: FORESHORTENING * PATTY_RADIUS + halfThickness,
    thickness: 10,
    bevel: 18,
    noiseOffset: 4,
    getDistance: (x, y) => getDiskDistance(x, y, PATTY_RADIUS, halfThickness),
    addRelief(point) {
      point.browning = 0.04;
    },
  });
}
