import { mixRamp, parseRamp, type Ramp } from '../../../engine/color';
import { blendDistances, getDomeProfile } from '../../../engine/distance';
import { getLength, GOLDEN_ANGLE, smoothStep, type Vector } from '../../../engine/math';
import type { Noise } from '../../../engine/noise';
import { createPose, type SurfacePoint } from '../../../engine/piece';
import { createFoodPieces } from '../../food-pieces';
import { roasted } from '../../general/coatings/roasted';
import { rub } from '../../general/coatings/rub';
import { PALETTES } from '../../general/palettes';
import { slice } from '../../general/shapes/slice';
import { createSolid } from '../../solid';
import type { Shape } from '../../types';

const RADIUS = 180;
const RIM_WIDTH = 32;
const CHEESE_POOL_COUNT = 9;
const CHEESE = parseRamp('fbf2d4 f4e2b0 ecc878 c88434 8a4816');
const PEPPERONI = { shape: slice, coating: rub, color: parseRamp('d8603a b0341e 7e2014 4e140c') };

function getToppingPosition(index: number, count: number): Vector {
  const radius = 114 * Math.sqrt((index + 0.4) / count);
  return { x: radius * Math.cos(index * GOLDEN_ANGLE), y: radius * Math.sin(index * GOLDEN_ANGLE) };
}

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

/** A whole pizza. The coating and color apply to the crust, and `accent` to the sauce. */
function createPizzaShape(cheeseRadius: number, pepperoniCount: number): Shape {
  const pools = Array.from({ length: CHEESE_POOL_COUNT }, (_, index) =>
    getToppingPosition(index, CHEESE_POOL_COUNT),
  );
  return {
    coating: roasted,
    color: PALETTES['pale-golden'],
    createPiece(context) {
      const { random, noise, accent = PALETTES.marinara } = context;
      const base = createSolid(context, {
        halfLength: RADIUS,
        halfWidth: RADIUS,
        thickness: 16,
        bevel: 18,
        wobble: 4,
        getDistance: (x, y) => getLength(x, y) - RADIUS,
        addRelief(point, distance) {
          point.height -= 11 * smoothStep(-16, -RIM_WIDTH - 4, distance);
          point.browning = 0.2 * smoothStep(18, 2, Math.abs(distance + 15)) - 0.06;
        },
        addDetail(point, distance) {
          let poolDistance = RADIUS;
          for (const { x, y } of pools) {
            const centerDistance = getLength(point.x - x, point.y - y);
            poolDistance = blendDistances(poolDistance, centerDistance - cheeseRadius, 14);
          }
          paintSauce(point, noise, accent, distance);
          paintCheese(point, noise, Math.max(poolDistance, distance + RIM_WIDTH + 6));
        },
      });
      const pepperoni = createFoodPieces([{ ...PEPPERONI, count: pepperoniCount }], random);
      const parts = pepperoni.map(({ piece }, index) => {
        const { x, y } = getToppingPosition(index, pepperoniCount);
        return { piece, pose: createPose(x, y, random.getAngle(), 0.45) };
      });
      return { ...base, parts };
    },
  };
}

export const pizza = createPizzaShape(29, 0);
export const cheesePizza = createPizzaShape(54, 0);
export const pepperoniPizza = createPizzaShape(54, 11);
