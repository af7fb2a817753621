import { mixRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** Ground spices on a lightly oiled surface. */
export const rub: Coating = {
  raggedness: 0.9,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 38);
    const clump = noise.sampleFractal(x, y, 9);
    const speck = smoothStep(0.25, 0.75, noise.sampleSmooth(x, y, 2.6) + 0.35 * clump);
    const scorch = smoothStep(0.15, 0.9, swell + 0.5 * clump);
    point.height += 3 * swell + 0.9 * clump + 0.5 * speck;
    mixRamp(
      point,
      ramp,
      0.26 + 1.2 * point.browning + 0.16 * swell + 0.1 * clump + 0.24 * speck + 0.3 * scorch,
    );
    setFinish(point, 0.72 - 0.3 * speck, 0.45);
  },
};
