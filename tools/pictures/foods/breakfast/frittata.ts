import { mixRamp, parseRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, type SurfacePoint } from '../../engine/piece';
import { createPrism } from '../builders/prism';
import { createFoodPiece } from '../food-pieces';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { roastedTomatoHalf } from './cut-fruit';

const RADIUS_X = 170;
const RADIUS_Y = 134;
const WILTED_SPINACH = parseRamp('7c9c38 447028 28501c');
const TOMATO_POSITIONS = [
  { x: -118, y: -34 },
  { x: -56, y: -104 },
  { x: -34, y: -44 },
  { x: -74, y: 34 },
  { x: 38, y: -92 },
  { x: 108, y: -62 },
  { x: 102, y: -2 },
];

function paintSpinach(point: SurfacePoint, noise: Noise): void {
  const { x, y } = point;
  const leaf = noise.sampleFractal(x + 12 * noise.sampleSmooth(y, x, 20), 1.3 * y, 23, 3);
  mixRamp(point, WILTED_SPINACH, 1.8 * leaf - 0.2, smoothStep(0.18, 0.36, leaf));
}

function paintRicotta(point: SurfacePoint, noise: Noise): void {
  const grain = noise.sampleFractal(point.x, point.y, 12);
  const { centerDistance } = noise.sampleCells(point.x, point.y, 70, 54);
  const ricotta = smoothStep(0.26, 0.16, centerDistance + 0.06 * grain);
  point.height += ricotta * (2 + grain);
  mixRamp(point, PALETTES.white, 0.1, ricotta);
}

/** A thick round of eggs, spinach, ricotta and tomatoes, seen obliquely with a wedge cut out. */
export const frittata: Shape = {
  coating: crisp,
  color: parseRamp('fcf0ac f8dc70 e8b444 c07c28 84481a'),
  createPiece(context) {
    const { random, noise, color } = context;
    const round = createPrism(context, {
      halfLength: RADIUS_X,
      halfWidth: RADIUS_Y,
      wallWidth: 46,
      getFaceDistance: (x, y) =>
        Math.max(
          getEllipseDistance(x, y, RADIUS_X, RADIUS_Y),
          0.55 * y - 0.7 * Math.abs(x - 0.2 * y),
        ),
      addDetail(point, faceDistance) {
        const puff = noise.sampleFractal(point.x, point.y, 30, 3);
        const isTop = faceDistance < 0;
        const topTone = 0.33 + 0.22 * puff + 0.28 * smoothStep(-22, 0, faceDistance);
        point.height += 2.5 * puff;
        mixRamp(point, color, isTop ? topTone : 0.1);
        paintSpinach(point, noise);
        if (isTop) paintRicotta(point, noise);
      },
    });
    const parts = TOMATO_POSITIONS.map(({ x, y }) => ({
      piece: { ...createFoodPiece({ shape: roastedTomatoHalf }, random), sinkDepth: 22 },
      pose: createPose(x, y, random.getAngle(), random.getFloat(0.3, 0.36)),
    }));
    return { ...round, parts, isUpright: true };
  },
};
