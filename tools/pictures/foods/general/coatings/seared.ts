import { mixRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** Bare meat with a juicy browned crust and visible fibers. */
export const seared: Coating = {
  raggedness: 1,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 46);
    const grain = noise.sampleFractal(x, y, 8, 3);
    const fiber = noise.sampleSmooth(x + y + 14 * swell, x - y, 11, 64);
    const crust = smoothStep(-0.3, 0.8, swell + 0.45 * grain + 0.35 * fiber);
    point.height += 3.2 * swell + 0.65 * grain + fiber;
    mixRamp(point, ramp, 0.22 + point.browning + 0.33 * crust + 0.09 * grain + 0.05 * fiber);
    setFinish(point, 0.82, 0.4);
  },
};
