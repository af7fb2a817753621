import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getSectorDistance } from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import { createPose, createUprightAssembly } from '../../engine/piece';
import { createBlock } from '../builders/block';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, Texture } from '../types';
import { cracked } from './cookie';
import { applySpongeTexture, scorchedCustard } from './textures';

const CAKE_RADIUS = 146;
const CAKE_HEIGHT = 66;
const SLICE_HALF_ANGLE = 0.42;
const NOTCH_HALF_ANGLE = 0.72;
const CRUST_DEPTH = 0.1;

/** A round cake with one slice cut out and set in front. `accent` colors the inside. */
function createCakeShape(
  finish: Pick<Shape, 'coating' | 'color'>,
  interior: Ramp,
  applyInterior: Texture,
): Shape {
  return {
    ...finish,
    createPiece({ noise, color, accent = interior, applyCoating }) {
      const createPortion = (halfAngle: number, rotation: number) =>
        createBlock({
          halfSize: CAKE_RADIUS + 4,
          wallHeight: CAKE_HEIGHT,
          rotation,
          getDistance: (x, y) =>
            getSectorDistance(x, y, CAKE_RADIUS, halfAngle) + 1.6 * noise.sampleSmooth(x, y, 34),
          paintTop(point) {
            const rimDepth = CAKE_RADIUS - getLength(point.x, point.y);
            point.centrality = clampValue(rimDepth / 34);
            point.height += 5 * getDomeProfile(-rimDepth, 30);
            point.browning = 0.14 * smoothStep(26, 0, rimDepth);
            applyCoating(point);
          },
          paintWall(point, wall) {
            const outside = smoothStep(CAKE_RADIUS - 8, CAKE_RADIUS - 3, getLength(wall.x, wall.y));
            const topCrust = smoothStep(1.4 * CRUST_DEPTH, 0.4 * CRUST_DEPTH, wall.depth);
            const mottle = noise.sampleFractal(point.x, point.y, 18, 3);
            applyInterior(point, noise, accent);
            mixRamp(
              point,
              color,
              0.46 - 0.3 * wall.depth + 0.08 * mottle,
              Math.max(0.9 * outside, topCrust),
            );
          },
        });
      const parts = [
        {
          piece: createPortion(Math.PI - NOTCH_HALF_ANGLE, -1.8),
          pose: createPose(-10, -36),
          elevation: 6,
        },
        { piece: createPortion(SLICE_HALF_ANGLE, 0.1), pose: createPose(4, 76), elevation: 14 },
      ];
      return createUprightAssembly(parts);
    },
  };
}

export const roundCake = createCakeShape(
  { coating: baked, color: PALETTES.golden },
  parseRamp('fdf0b4 f8e088 e4bc58'),
  applySpongeTexture,
);

export const burntCheesecake = createCakeShape(
  { coating: scorchedCustard, color: parseRamp('e0a448 a85c20 743414 4c200e 2c140a') },
  parseRamp('fef4d4 fae8b4 f0d490'),
  baked.applyTexture,
);

/** A square with a crackled top and fudgy sides. */
export const brownie: Shape = {
  coating: cracked,
  color: parseRamp('94623e 70422a 502c1a 341b11'),
  createPiece: ({ random, noise, applyCoating }) =>
    createBlock({
      halfSize: 92,
      wallHeight: 46,
      rotation: random.getFloat(0.35, 1.2),
      getDistance: (x, y) => getBoxDistance(x, y, 64, 64, 6) + 1.6 * noise.sampleFractal(x, y, 26),
      paintTop(point) {
        applyCoating(point);
        point.gloss = 0.55;
      },
      paintWall(point) {
        applySpongeTexture(point, noise, PALETTES.chocolate);
        point.height += 1.6 * noise.sampleSmooth(point.x, point.y, 14);
        point.gloss = 0.7;
      },
    }),
};
