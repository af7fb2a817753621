import { parseRamp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { getLength } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import { createPose, type Piece } from '../../../engine/piece';
import { createLayerParts, type FoodLayer } from '../../builders/layers';
import { crumb } from '../../general/coatings/crumb';
import { rub } from '../../general/coatings/rub';
import { baked, fresh } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import { ball } from '../../general/shapes/ball';
import { cube } from '../../general/shapes/cube';
import { lump } from '../../general/shapes/lump';
import { tender } from '../../general/shapes/tender';
import { applyTortillaTexture } from '../../general/sides/tortilla';
import { herbFlecks } from '../../general/toppings/dusted';
import type { Shape } from '../../types';
import { halfSlice, tomatoSlice } from '../cuts/slices';
import { strip } from '../strip';
import { DICED_TOMATO, ONION_SLIVER } from './fillings';

const RADIUS = 170;
/** Above the 2 of a flat reflection, because a flap also climbs over the filling. */
const FLAP_SHIFT = 2.2;
const BOUNDS = { halfLength: RADIUS + 30, halfWidth: RADIUS + 30 };

/** A fold line `offset` from the center of the bread, with its outward normal at `angle`. */
type Fold = { angle: number; offset: number };

function getFoldDistance(x: number, y: number, { angle, offset }: Fold): number {
  return x * Math.cos(angle) + y * Math.sin(angle) - offset;
}

function getOuterFoldDistance(x: number, y: number, folds: readonly Fold[]): number {
  let distance = -Infinity;
  for (const fold of folds) distance = Math.max(distance, getFoldDistance(x, y, fold));
  return distance;
}

/** A round of bread cut off at `folds`. With `flapFold`, the part reflected over that fold. */
function createBread(noise: Noise, folds: readonly Fold[], flapFold?: Fold): Piece {
  const centerX = flapFold ? FLAP_SHIFT * flapFold.offset * Math.cos(flapFold.angle) : 0;
  const centerY = flapFold ? FLAP_SHIFT * flapFold.offset * Math.sin(flapFold.angle) : 0;
  const foldHeight = flapFold ? 34 : 0;
  return {
    ...BOUNDS,
    sinkDepth: 6,
    paintPoint(point) {
      const { x, y } = point;
      const foldDistance = getOuterFoldDistance(x, y, folds) + 2 * noise.sampleSmooth(x, y, 80);
      const rimDistance =
        getLength(x - centerX, y - centerY) - RADIUS + 4 * noise.sampleSmooth(x, y, 50);
      if (foldDistance > 0 || rimDistance > 0) return false;
      point.height =
        6 + foldHeight * getDomeProfile(foldDistance, 50) + 6 * getDomeProfile(rimDistance, 8);
      applyTortillaTexture(point, noise);
      return true;
    },
  };
}

function createFoldedFlatbread(folds: readonly Fold[], layers: readonly FoodLayer[]): Shape {
  return {
    coating: baked,
    color: PALETTES.dough,
    createPiece: ({ random, noise }) => ({
      ...createBread(noise, folds),
      parts: [
        ...layers.flatMap((layer) => createLayerParts(layer, random)),
        ...folds.map((fold, index) => ({
          piece: createBread(new Noise(random), folds, fold),
          pose: createPose(),
          elevation: 22 + 7 * index,
        })),
      ],
    }),
  };
}

function createConeFolds(spreadAngle: number, offset: number): Fold[] {
  return [1, -1].map((side) => ({ angle: side * (Math.PI / 2 + spreadAngle), offset }));
}

const TZATZIKI = { shape: lump, coating: fresh, color: PALETTES.white, toppings: [herbFlecks] };

export const gyro = createFoldedFlatbread(createConeFolds(0.36, 82), [
  {
    foods: [{ shape: tender, coating: rub, color: PALETTES.sausage, count: 36, size: 0.46 }],
    centerX: 56,
    radiusX: 92,
    radiusY: 74,
    elevation: 14,
    rotationLimit: 0.8,
  },
  {
    foods: [
      { shape: tomatoSlice, count: 3, size: 0.42 },
      { ...TZATZIKI, count: 2, size: 0.4 },
    ],
    centerX: 70,
    radiusX: 84,
    radiusY: 76,
    elevation: 24,
  },
  { foods: [{ ...ONION_SLIVER, count: 6 }], centerX: 70, radiusX: 76, radiusY: 60, elevation: 36 },
]);

export const kathiRoll = createFoldedFlatbread(createConeFolds(0.2, 78), [
  {
    foods: [{ shape: lump, coating: fresh, color: PALETTES.pesto, count: 6, size: 0.5 }],
    centerX: 90,
    radiusX: 56,
    radiusY: 42,
    elevation: 4,
  },
  {
    foods: [
      {
        shape: cube,
        coating: rub,
        color: parseRamp('fae0a8 f0a850 dc6c28 943414'),
        count: 16,
        size: 0.54,
      },
      { shape: strip, count: 6, size: 0.45 },
    ],
    centerX: 80,
    radiusX: 86,
    radiusY: 58,
    elevation: 16,
    rotationLimit: 0.6,
  },
  { foods: [{ ...ONION_SLIVER, count: 5 }], centerX: 96, radiusX: 60, radiusY: 26, elevation: 38 },
]);

export const falafelPita = createFoldedFlatbread(createConeFolds(0.4, 88), [
  {
    foods: [
      { ...DICED_TOMATO, count: 24, size: 0.38 },
      {
        shape: halfSlice,
        coating: fresh,
        color: parseRamp('e8f0c8 c8dc98'),
        count: 24,
        size: 0.36,
      },
    ],
    centerX: 62,
    radiusX: 96,
    radiusY: 88,
    elevation: 14,
  },
  {
    foods: [
      {
        shape: ball,
        coating: crumb,
        color: parseRamp('b89c48 946428 68401a 40260e'),
        count: 4,
        size: 0.8,
      },
    ],
    centerX: 58,
    radiusX: 80,
    radiusY: 58,
    elevation: 12,
  },
]);
