import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import {
  createAssembly,
  createPose,
  setFinish,
  type Piece,
  type SurfacePoint,
} from '../../engine/piece';
import { createSolid } from '../builders/solid';
import type { Shape } from '../types';
import { taperedFillet } from './fish-cuts';
import { fishSkin } from './fish-skin';

const FIN = parseRamp('d8b474 a07840 604424 2c1c10');
const SNAPPER_FIN = parseRamp('f0a868 d8683c a03c20 582010');
const EYE = parseRamp('1c1814 2c241c f0e8d4 e4d8bc 5c4428');
const FIN_HALF_ANGLE = 0.52;

/** A fan of rays along x. `forkDepth` is the fraction of `length` that is missing in the middle. */
function createFin(noise: Noise, length: number, forkDepth: number, color = FIN): Piece {
  return {
    halfLength: 1.3 * length,
    halfWidth: 0.6 * length,
    paintPoint(point) {
      const spread = Math.atan2(point.y, point.x) / FIN_HALF_ANGLE;
      const ray = Math.sin(26 * spread);
      const reach =
        getLength(point.x, point.y) /
        (length * (1 - forkDepth * (1 - Math.abs(spread) ** 1.4)) + ray);
      if (Math.abs(spread) > 1 || reach > 1) return false;
      point.height = 5 - 3 * reach + 0.4 * ray;
      mixRamp(
        point,
        color,
        0.15 + 0.5 * reach ** 3 - 0.1 * ray + 0.2 * noise.sampleFractal(point.x, point.y, 20),
      );
      setFinish(point, 0.6, 0.6);
      return true;
    },
  };
}

/** Paints the gill cover, mouth and eye. `fromNose` is the distance behind the tip of the nose. */
function paintHead(point: SurfacePoint, fromNose: number): void {
  const gillDistance = getLength(fromNose - 36, 0.9 * point.y) - 62;
  const mouthDistance = getBoxDistance(fromNose - 10, point.y - 0.3 * fromNose, 22, 0.5, 0.5);
  const crease = Math.max(
    smoothStep(4, 0, Math.abs(gillDistance)),
    smoothStep(2.5, 0, mouthDistance),
  );
  point.height += 2.5 * smoothStep(1, -2, gillDistance) - crease;
  mixRamp(point, FIN, 0.75, 0.8 * crease);
  const eyeRadius = getLength(fromNose - 42, point.y + 8) / 10;
  const eye = smoothStep(1.1, 0.95, eyeRadius);
  point.height += 1.5 * eye * (1 - eyeRadius ** 2);
  mixRamp(point, EYE, eyeRadius, eye);
}

/** A whole fish on its side, with its head at negative x. */
function createWholeFish(halfLength: number, halfWidth: number, color: Ramp): Shape {
  const noseX = -halfLength - 26;
  const tailX = halfLength - 26;
  return {
    coating: fishSkin,
    color,
    createPiece(context) {
      const body = createSolid(context, {
        halfLength: -noseX,
        halfWidth: 1.05 * halfWidth,
        thickness: 0.45 * halfWidth,
        bevel: halfWidth,
        noiseOffset: 1.2,
        getDistance(x, y) {
          const along = clampValue((x - noseX) / (tailX - noseX));
          const profile = 0.24 * along + 0.9 * Math.abs(Math.sin(Math.PI * along ** 0.72));
          return Math.max(Math.abs(y) - halfWidth * profile - 2, noseX - x, x - tailX);
        },
        addRelief(point) {
          point.browning = 0.12 * point.centrality - 0.08;
        },
        addDetail: (point) => paintHead(point, point.x - noseX),
      });
      const parts = [
        {
          piece: createFin(context.noise, 60 + halfWidth, 0.3),
          pose: createPose(tailX - 32),
          elevation: 14,
        },
        {
          piece: createFin(context.noise, 38, -0.25),
          pose: createPose(noseX + 94, 14, 0.3),
          elevation: 12 + 0.45 * halfWidth,
        },
      ];
      return { ...body, parts };
    },
  };
}

export const wholeBass = createWholeFish(200, 60, parseRamp('f4eee0 dcd8cc a8aca8 6c7474 3c4444'));
export const wholeSardine = createWholeFish(
  196,
  40,
  parseRamp('f4f0e8 e4e4e0 a8b8c0 40586c 24343c'),
);

/** One side of a red snapper, skin up. The tail distinguishes it from a chicken breast. */
export const snapperFillet: Shape = {
  coating: fishSkin,
  color: parseRamp('fce4c4 f4a878 e06840 b83c24'),
  createPiece: (context) =>
    createAssembly([
      {
        piece: createFin(context.noise, 124, 0.3, SNAPPER_FIN),
        pose: createPose(100, -6, -0.14),
        elevation: 18,
      },
      { piece: taperedFillet.createPiece(context), pose: createPose(-40), elevation: 10 },
    ]),
};
