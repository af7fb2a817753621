import { mixRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** A wet, sticky sauce. The same noise drives height and color, so ridges caramelize. */
export const glaze: Coating = {
  raggedness: 0.6,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 42);
    const wrinkle = (1 - Math.abs(noise.sampleSmooth(x + 15 * swell, y + 20 * swell, 17, 34))) ** 2;
    const grain = noise.sampleFractal(x, y, 10);
    const scorch = smoothStep(0.3, 0.9, noise.sampleSmooth(x, y, 24) + 0.5 * grain);
    const tone =
      0.27 + point.browning + 0.22 * swell + 0.1 * wrinkle + 0.12 * grain + 0.33 * scorch;
    point.height += 4.5 * swell + 2.2 * wrinkle + 0.95 * grain;
    mixRamp(point, ramp, tone);
    setFinish(point, 1 - 0.3 * smoothStep(0.75, 1, tone), 0.45);
  },
};
