import { BASE_TONE, mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { createAssembly, createPose, setFinish } from '../../engine/piece';
import { createLayeredShape } from '../builders/layers';
import { createSolid } from '../builders/solid';
import { createFoodPiece } from '../food-pieces';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { createCylinder } from '../general/shapes/cylinder';
import { fineDice } from '../general/shapes/fine-cuts';
import type { Shape, Topping } from '../types';
import { strip } from '../vegetables/strip';

const ROLL_HALF_LENGTH = 128;

const rollHalf: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: ROLL_HALF_LENGTH,
      halfWidth: 32,
      thickness: 22,
      bevel: 28,
      noiseOffset: 1.5,
      getDistance: (x, y) => getBoxDistance(x, y, ROLL_HALF_LENGTH, 31, 31),
      addRelief(point) {
        point.browning = 0.14;
      },
      addDetail(point) {
        const pore = context.noise.sampleFractal(point.x, point.y, 5);
        const cutFace = smoothStep(3, -1, point.y + pore);
        point.height += 0.6 * pore * cutFace;
        mixRamp(point, PALETTES.cream, 0.2 - 0.2 * pore, cutFace);
      },
    }),
};

/** The coating, color and toppings apply to the sausage. */
const sausageInRoll: Shape = {
  coating: roastedSkin,
  color: PALETTES.sausage,
  createPiece(context) {
    const { random } = context;
    const link = createCylinder(context, { halfLength: 146, radius: 22, endRadius: 22, bend: 5 });
    return createAssembly([
      {
        piece: createFoodPiece({ shape: rollHalf }, random),
        pose: createPose(0, 30),
        elevation: 2,
      },
      {
        piece: createFoodPiece({ shape: rollHalf }, random),
        pose: createPose(0, -30, Math.PI),
        elevation: 2,
      },
      { piece: link, pose: createPose(), elevation: 22 },
    ]);
  },
};

/** A zigzag of mustard from a squeeze bottle, along the middle of a piece. */
export const mustardZigzag: Topping = {
  color: parseRamp('f8d434 ecbc1c'),
  applyTexture(point, noise, ramp) {
    const phase = point.x / 6 + noise.sampleSmooth(point.x, 0, 50);
    const distance =
      Math.abs(point.y - 9 * Math.sin(phase)) / getLength(1, 1.4 * Math.cos(phase)) - 3;
    if (distance > 0 || Math.abs(point.x) > 122) return;
    point.height = point.bareHeight + 3 + 3 * getDomeProfile(distance, 3);
    mixRamp(point, ramp, BASE_TONE);
    setFinish(point, 0.8, 0.7);
  },
};

export const hotDog = createLayeredShape(sausageInRoll, [
  {
    foods: [{ shape: fineDice, color: PALETTES.green.slice(0, 3), count: 60, size: 0.6 }],
    centerY: 22,
    radiusX: 112,
    radiusY: 7,
    elevation: 37,
  },
  {
    foods: [{ shape: fineDice, count: 36, size: 0.62 }],
    centerY: -22,
    radiusX: 110,
    radiusY: 6,
    elevation: 38,
  },
]);

export const sausageHero = createLayeredShape(
  sausageInRoll,
  [-22, 22].map((centerY) => ({
    foods: [PALETTES.red, PALETTES.green, PALETTES['pale-golden']].map((color) => ({
      shape: strip,
      color,
      count: 3,
      size: 0.42,
    })),
    centerY,
    radiusX: 104,
    radiusY: 6,
    elevation: 38,
    rotationLimit: 0.6,
  })),
);
