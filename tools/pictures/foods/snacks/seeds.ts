import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import type { SurfacePoint } from '../../engine/piece';
import type { Topping } from '../types';

/** Stretched cells all point one way, so seeds are drawn in one pass per direction. */
const SEED_DIRECTIONS = [0.3, 1.35, 2.4].map((angle) => ({
  cosine: Math.cos(angle),
  sine: Math.sin(angle),
}));

function paintSeeds(point: SurfacePoint, noise: Noise, ramp: Ramp, density: number): void {
  const { x, y, height } = point;
  for (const { cosine, sine } of SEED_DIRECTIONS) {
    const cell = noise.sampleCells(x * cosine + y * sine, y * cosine - x * sine, 10, 5.6);
    if (cell.value > density || cell.centerDistance > 0.38) continue;
    point.height = height + 0.7 + 0.9 * smoothStep(0.4, 0, cell.centerDistance);
    mixRamp(point, ramp, cell.value / density);
  }
}

function createSeedTopping(color: Ramp, density: number): Topping {
  return {
    color,
    applyTexture(point, noise, ramp) {
      if (point.centrality > 0.2) paintSeeds(point, noise, ramp, density);
    },
  };
}

export const SEED_TOPPINGS = {
  'sesame-sprinkle': createSeedTopping(parseRamp('faf0d4 ecd4a0'), 0.14),
  'sesame-layer': createSeedTopping(parseRamp('faeecc f0d69c e2b468 c88a3c'), 0.9),
  'everything-seasoning': createSeedTopping(
    parseRamp('faf0d8 f6e8c4 f0dcac e8c078 2c2624 201c1e'),
    0.32,
  ),
};
