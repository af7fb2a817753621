import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import {
  blendDistances,
  getBoxDistance,
  getDomeProfile,
  getEllipseDistance,
  getSectorDistance,
} from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import {
  createPose,
  createUprightAssembly,
  setFinish,
  type Piece,
  type SurfacePoint,
} from '../../engine/piece';
import { createBlock } from '../builders/block';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { cracked } from './cookie';
import { applySauceTexture, applySpongeTexture } from './textures';

const RADIUS = 92;
const WALL_HEIGHT = 66;
const POOL_RADIUS_X = 132;
const POOL_RADIUS_Y = 92;
const MOLTEN_CHOCOLATE = parseRamp('663016 44200e 2a120a');

function createPool(noise: Noise, ramp: Ramp): Piece {
  return {
    halfLength: POOL_RADIUS_X + 24,
    halfWidth: POOL_RADIUS_Y + 16,
    paintPoint(point) {
      const { x, y } = point;
      const distance =
        getEllipseDistance(x, y, POOL_RADIUS_X, POOL_RADIUS_Y) + 12 * noise.sampleSmooth(x, y, 52);
      if (distance > 0) return false;
      point.height = 3 + 7 * getDomeProfile(distance, 14);
      applySauceTexture(point, noise, ramp);
      return true;
    },
  };
}

/** Sauce that slopes down toward positive y and spreads into a pool. */
function createFlow(noise: Noise, ramp: Ramp): Piece {
  return {
    halfLength: 104,
    halfWidth: 112,
    paintPoint(point) {
      const { x, y } = point;
      const distance =
        blendDistances(
          getEllipseDistance(x, y + 2, 38, 30),
          getEllipseDistance(x, y - 58, 76, 44),
          20,
        ) +
        6 * noise.sampleSmooth(x, y, 32);
      if (distance > 0) return false;
      const sourceDistance = getLength(1.15 * x, y + 34);
      const slope = smoothStep(104, 0, sourceDistance);
      const ripple = noise.sampleSmooth(x, y, 18, 46);
      point.height = 3 + 26 * slope + (7 + 3 * ripple) * getDomeProfile(distance, 10);
      applySauceTexture(point, noise, ramp);
      return true;
    },
  };
}

/** One square of a chocolate bar, with a raised middle. */
function createChocolateSquare(rotation: number): Piece {
  const paintChocolate = (point: SurfacePoint) => {
    mixRamp(point, PALETTES.chocolate, 0.2);
    setFinish(point, 0.6, 0.1);
  };
  return createBlock({
    halfSize: 36,
    wallHeight: 8,
    rotation,
    getDistance: (x, y) => getBoxDistance(x, y, 24, 24, 2),
    paintWall: paintChocolate,
    paintTop(point, distance) {
      point.height += 4 * smoothStep(-6, -11, distance);
      paintChocolate(point);
    },
  });
}

/** How far the sauce has run down the wall at `x`, as a fraction of the wall's height. */
function getDripLength(x: number, noise: Noise): number {
  const wave = Math.sin(x / 8 + 2 * noise.sampleSmooth(x, 0, 40));
  return 0.16 + smoothStep(-1.1, 1.15, wave) * (0.36 + 0.5 * noise.sampleSmooth(x, 90, 70));
}

/** A small cake, cut open, with its center running onto the plate. */
export const lavaCake: Shape = {
  coating: cracked,
  color: parseRamp('905c3a 6c4028 4c2a18 301a10'),
  createPiece({ noise, color, applyCoating }) {
    const cake = createBlock({
      halfSize: RADIUS + 4,
      wallHeight: WALL_HEIGHT,
      rotation: -1.2,
      getDistance: (x, y) =>
        getSectorDistance(x, y, RADIUS, Math.PI - 0.8) + 2 * noise.sampleFractal(x, y, 26),
      paintTop(point, distance) {
        point.height += 5 * getDomeProfile(distance, 16);
        point.browning = -0.12;
        applyCoating(point);
      },
      paintWall(point, { depth }) {
        point.browning = 0.16 + 0.16 * depth;
        applySpongeTexture(point, noise, color);
      },
    });
    const parts = [
      { piece: cake, pose: createPose(0, -26), elevation: 14 },
      { piece: createFlow(noise, MOLTEN_CHOCOLATE), pose: createPose(-10, 6, 0.35), elevation: 12 },
      { piece: createChocolateSquare(0.5), pose: createPose(84, 88), elevation: 14 },
      { piece: createChocolateSquare(1), pose: createPose(114, 56), elevation: 22 },
    ];
    return createUprightAssembly(parts);
  },
};

/** A turned-out sponge under a sauce that runs down into a pool. `accent` colors the sauce. */
export const saucedPudding: Shape = {
  coating: { raggedness: 0.5, applyTexture: applySpongeTexture },
  color: parseRamp('9c6030 74401c 4c2612'),
  createPiece({ noise, accent = PALETTES.caramel, applyCoating }) {
    const sponge = createBlock({
      halfSize: RADIUS + 4,
      wallHeight: WALL_HEIGHT,
      getDistance: (x, y) => getLength(x, y) - RADIUS + 2 * noise.sampleSmooth(x, y, 50),
      paintTop(point, distance) {
        point.height +=
          4 + 12 * clampValue(-distance / 50) ** 0.8 + noise.sampleSmooth(point.x, point.y, 14);
        applySauceTexture(point, noise, accent);
      },
      paintWall(point, { x, depth }) {
        const dripLength = getDripLength(x, noise);
        if (depth > dripLength) return applyCoating(point);
        point.height += 4 * getDomeProfile(depth - dripLength, 0.16);
        applySauceTexture(point, noise, accent);
      },
    });
    const parts = [
      { piece: createPool(noise, accent), pose: createPose(0, 36), elevation: 12 },
      { piece: sponge, pose: createPose(0, -14), elevation: 17 },
    ];
    return createUprightAssembly(parts);
  },
};
