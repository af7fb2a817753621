import { mixRamp, parseRamp, scaleColor, type Ramp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import type { Topping } from '../types';

const BARE_MARGIN = 0.72;

/** Paints packed chunks. Each takes its own color from `ramp`, which may mix several hues. */
export function paintChunks(
  point: SurfacePoint,
  noise: Noise,
  ramp: Ramp,
  chunkSize: number,
): void {
  const warp = 0.34 * chunkSize * noise.sampleFractal(point.x, point.y, chunkSize);
  const cell = noise.sampleCells(point.x + warp, point.y - warp, chunkSize, 0.8 * chunkSize);
  const fullness = smoothStep(0.8, 0.1, cell.centerDistance);
  point.height += 0.2 * chunkSize * fullness;
  mixRamp(point, ramp, cell.value);
  scaleColor(point, 0.85 + 0.15 * fullness);
  setFinish(point, 0.75, 0.7);
}

/** A heap of salsa or other diced food along the middle of a piece. */
export const chopped: Topping = {
  color: parseRamp('f4ecd8 ee6a3c dc3c20 e04a28 c42c18 e85830 d8381e 4a8428'),
  applyTexture(point, noise, ramp) {
    const depth = point.centrality + 0.3 * noise.sampleSmooth(point.x, point.y, 15) - BARE_MARGIN;
    if (depth < 0) return;
    point.height += 3 + 4 * smoothStep(0, 0.25, depth);
    paintChunks(point, noise, ramp, 14);
  },
};
