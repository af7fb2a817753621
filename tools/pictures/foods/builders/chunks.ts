import { mixRamp, scaleColor, type Ramp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';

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
