import { mixRamp, parseRamp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';

const CHEESE_AND_SPINACH = parseRamp('fcf8e8 f4ecc8 e0e4b0 4c7c28 24481a');

/** Paints white cheese marbled with spinach. `spinachBias` above 0 adds spinach. */
export function paintSpinachFilling(point: SurfacePoint, noise: Noise, spinachBias: number): void {
  const { x, y } = point;
  const curd = noise.sampleFractal(x, y, 9);
  const leaf = noise.sampleFractal(x + 6 * curd, y, 15) + spinachBias;
  point.height += 1.1 * curd + 1.5 * Math.abs(leaf);
  mixRamp(point, CHEESE_AND_SPINACH, smoothStep(-0.4, 0.4, leaf));
  setFinish(point, 0.8, 0.7);
}
