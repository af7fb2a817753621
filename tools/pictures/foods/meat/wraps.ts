import { parseRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { roasted } from '../general/coatings/roasted';
import { rub } from '../general/coatings/rub';
import { seared } from '../general/coatings/seared';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { cube } from '../general/shapes/cube';
import { applyTortillaTexture } from '../general/sides/tortilla';
import { createSolid } from '../solid';
import type { Food, Shape } from '../types';
import { HERB_LEAF } from '../vegetables/dishes/fillings';
import { strip } from '../vegetables/strip';
import { createLayeredShape } from './layered-shape';
import { MEAT_PALETTES } from './palettes';
import { plumpChunk } from './plump-chunk';
import { fineDice, shavedMeat } from './small-cuts';

const TORTILLA_RADIUS = 128;

export const openTortilla: Shape = {
  coating: { raggedness: 0.6, applyTexture: applyTortillaTexture },
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: TORTILLA_RADIUS,
      halfWidth: TORTILLA_RADIUS,
      thickness: 2,
      bevel: 3,
      wobble: 3,
      getDistance: (x, y) => getLength(x, 1.12 * y) - TORTILLA_RADIUS,
      addRelief(point) {
        point.height += 30 * Math.abs(point.y / TORTILLA_RADIUS) ** 3;
      },
    }),
};

/** A cupped leaf of soft lettuce, with veins that fan out from its pale stem. */
export const lettuceCup: Shape = {
  coating: fresh,
  color: parseRamp('e4ecb0 b4d468 84b440 58902c 386c1e'),
  createPiece(context) {
    const getFanAngle = (x: number, y: number) => Math.atan2(y, x + 150);
    const getFrill = (x: number, y: number) => context.noise.sampleFractal(x, y, 30);
    return createSolid(context, {
      halfLength: 142,
      halfWidth: 116,
      thickness: 2,
      bevel: 3,
      wobble: 5,
      getDistance: (x, y) => getEllipseDistance(x, y, 130, 96 + 0.14 * x) + 7 * getFrill(x, y),
      addRelief(point, distance) {
        const { x, y } = point;
        const rim = smoothStep(-56, 4, distance);
        const vein = smoothStep(
          0.03,
          0,
          getStripeDistance(getFanAngle(x, y) + 0.02 * getFrill(x, y), 0.22),
        );
        point.height += rim * (16 + 8 * getFrill(x, y)) + vein;
        point.browning = 0.2 * rim + 0.0013 * x - 0.14 * vein - 0.06;
      },
    });
  },
};

function createStreetTaco(foods: readonly Food[]): Shape {
  return createLayeredShape(openTortilla, [
    { foods, radiusX: 104, radiusY: 66, elevation: 13 },
    {
      foods: [
        { shape: fineDice, count: 16, size: 0.8 },
        { ...HERB_LEAF, count: 10, size: 0.18 },
      ],
      radiusX: 92,
      radiusY: 54,
      elevation: 36,
    },
  ]);
}

export const WRAPS: Record<string, Shape> = {
  'asada-taco': createStreetTaco([
    { shape: plumpChunk, count: 36, size: 0.36 },
    {
      shape: cube,
      coating: seared,
      color: parseRamp('c88070 b06c54 7c4428 4e2415'),
      count: 13,
      size: 0.36,
    },
  ]),
  'bulgogi-wrap': createLayeredShape(lettuceCup, [
    {
      foods: [
        { shape: shavedMeat, color: PALETTES.teriyaki, count: 16, size: 0.58 },
        { shape: strip, color: PALETTES['pale-golden'], count: 4, size: 0.42 },
      ],
      radiusX: 62,
      radiusY: 40,
      elevation: 22,
    },
  ]),
  'pastor-taco': createStreetTaco([
    {
      shape: shavedMeat,
      coating: rub,
      color: parseRamp('e08840 c45424 9c3416 68200e 30120a'),
      count: 44,
      size: 0.42,
    },
    {
      shape: cube,
      coating: roasted,
      color: MEAT_PALETTES['roasted-pineapple'],
      count: 7,
      size: 0.46,
    },
  ]),
};
