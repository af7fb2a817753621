import { mixRamp, type Ramp } from '../../engine/color';
import { blendDistances, getBoxDistance, getDomeProfile } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Coating, Shape } from '../types';

const OUTER_LOBE_COUNT = 5;
const LOBE_COUNT = 9;
const BRANCH_SLOPES = [-0.7, 0, 0.7];

/** Tiny buds that char one by one; smooth char patches would look like sauce. */
const buds: Coating = {
  raggedness: 2,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const heat = noise.sampleSmooth(x, y, 30);
    const cluster = 1 - noise.sampleCells(x, y, 12).centerDistance;
    const bud = noise.sampleCells(x, y, 3.8);
    const scorch = 0.55 * heat + 0.5 * cluster + 0.4 * bud.value + 2 * point.browning - 0.42;
    point.height += 4.5 * cluster - 1.8 * bud.centerDistance;
    mixRamp(point, ramp, 0.38 + 0.2 * bud.centerDistance + 0.18 * bud.value - 0.12 * cluster);
    mixRamp(point, PALETTES.char, 0.45 + 0.9 * scorch, smoothStep(0.05, 0.55, scorch));
    setFinish(point, 0.5, 0.45);
  },
};

function paintStalk(point: SurfacePoint, noise: Noise, color: Ramp): boolean {
  const { x, y } = point;
  let distance = 100;
  for (const slope of BRANCH_SLOPES) {
    distance = blendDistances(
      distance,
      getBoxDistance(x + 18, y - slope * Math.max(0, x + 30), 36, 10, 4),
      5,
    );
  }
  if (distance > 0) return false;
  const scorch = noise.sampleFractal(x, y, 20, 4) + 0.4 * smoothStep(-44, -54, x);
  point.height = 12 + 10 * getDomeProfile(distance, 10);
  mixRamp(point, color, 0.2 + x / 300 + 0.08 * noise.sampleSmooth(x, y, 20, 3));
  mixRamp(point, PALETTES.char, 0.8 * scorch, smoothStep(0, 0.7, scorch));
  setFinish(point, 0.7, 0.45);
  return true;
}

/** Broccoli, or cauliflower with the cream palette. The coating covers the crown only. */
export const floret: Shape = {
  coating: buds,
  color: PALETTES.green,
  createPiece({ random, noise, color, applyCoating }) {
    const lobes = Array.from({ length: LOBE_COUNT }, (_, index) => {
      const isOuter = index < OUTER_LOBE_COUNT;
      const angle = 0.52 * ((index % OUTER_LOBE_COUNT) - (isOuter ? 2 : 1.5));
      const reach = isOuter ? 42 : 22;
      return {
        x: reach * Math.cos(angle) + random.getOffset(4),
        y: reach * Math.sin(angle),
        radius: random.getFloat(16, 23),
        elevation: isOuter ? 17 : 26,
      };
    });
    return {
      halfLength: 72,
      halfWidth: 64,
      sinkDepth: 17,
      paintPoint(point) {
        const fuzz = 50 * noise.sampleSmooth(point.x, point.y, 3);
        point.height = 0;
        for (const lobe of lobes) {
          const squaredRise =
            lobe.radius ** 2 - (point.x - lobe.x) ** 2 - (point.y - lobe.y) ** 2 + fuzz;
          if (squaredRise > 0)
            point.height = Math.max(point.height, lobe.elevation + 0.8 * Math.sqrt(squaredRise));
        }
        if (point.height === 0) return paintStalk(point, noise, color);
        point.browning = 0.12 * smoothStep(15, 60, point.x);
        applyCoating(point);
        return true;
      },
    };
  },
};
