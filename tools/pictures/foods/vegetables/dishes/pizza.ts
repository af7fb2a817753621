import { mixRamp, parseRamp, type Ramp } from '../../../engine/color';
import { blendDistances, getDomeProfile } from '../../../engine/distance';
import { getLength, GOLDEN_ANGLE, smoothStep } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import type { SurfacePoint } from '../../../engine/piece';
import { createRound } from '../../builders/round';
import { roasted } from '../../general/coatings/roasted';
import { PALETTES } from '../../general/palettes';
import type { Shape } from '../../types';

const RADIUS = 180;
const RIM_WIDTH = 32;
const CHEESE_POOL_COUNT = 9;
const CHEESE_POOL_RADIUS = 29;
const CHEESE_POOL_CENTERS = Array.from({ length: CHEESE_POOL_COUNT }, (_, index) => {
  const radius = 114 * Math.sqrt((index + 0.4) / CHEESE_POOL_COUNT);
  return { x: radius * Math.cos(index * GOLDEN_ANGLE), y: radius * Math.sin(index * GOLDEN_ANGLE) };
});
const CHEESE = parseRamp('fbf2d4 f4e2b0 ecc878 c88434 8a4816');

function paintSauce(point: SurfacePoint, noise: Noise, color: Ramp, distance: number): void {
  const pulp = noise.sampleFractal(point.x, point.y, 14, 3);
  const opacity = smoothStep(6 - RIM_WIDTH, -RIM_WIDTH, distance + 6 * pulp);
  point.height += pulp * opacity;
  point.gloss = 0.3 + 0.55 * opacity;
  mixRamp(point, color, 0.32 - 0.25 * pulp, opacity);
}

function paintCheese(point: SurfacePoint, noise: Noise, poolDistance: number): void {
  const flow = noise.sampleFractal(point.x, point.y, 30);
  const distance = poolDistance + 10 * flow;
  if (distance > 0) return;
  const cell = noise.sampleCells(point.x, point.y + 8 * flow, 15);
  const blister = smoothStep(0.7 * cell.value, 0, cell.centerDistance) * cell.value ** 2;
  point.height += 2.5 * getDomeProfile(distance, 10) + blister;
  point.gloss = 0.75;
  mixRamp(
    point,
    CHEESE,
    0.2 + 0.7 * blister + 0.3 * smoothStep(-9, 0, distance),
    smoothStep(0, -3, distance),
  );
}

/** A whole pizza. The coating and color apply to the crust. */
export const pizza: Shape = {
  coating: roasted,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const { noise } = context;
    return createRound(context, {
      radius: RADIUS,
      thickness: 16,
      bevel: 18,
      noiseOffset: 4,
      addRelief(point, distance) {
        point.height -= 11 * smoothStep(-16, -RIM_WIDTH - 4, distance);
        point.browning = 0.2 * smoothStep(18, 2, Math.abs(distance + 15)) - 0.06;
      },
      addDetail(point, distance) {
        let poolDistance = RADIUS;
        for (const { x, y } of CHEESE_POOL_CENTERS) {
          const centerDistance = getLength(point.x - x, point.y - y);
          poolDistance = blendDistances(poolDistance, centerDistance - CHEESE_POOL_RADIUS, 14);
        }
        paintSauce(point, noise, PALETTES.marinara, distance);
        paintCheese(point, noise, Math.max(poolDistance, distance + RIM_WIDTH + 6));
      },
    });
  },
};
