import { mixRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** Crisp poultry skin: taut wrinkles, follicle bumps and browned blisters. */
export const roastedSkin: Coating = {
  raggedness: 0.8,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 48);
    const wrinkle = (1 - Math.abs(noise.sampleSmooth(x + 16 * swell, y, 15, 40))) ** 2;
    const grain = noise.sampleFractal(x, y, 6);
    const bump = smoothStep(0.55, 0, noise.sampleCells(x, y, 6.5).centerDistance);
    const blister = smoothStep(0.15, 0.9, noise.sampleSmooth(x, y, 21) + 0.4 * grain);
    point.height += 3.4 * swell + 1.3 * wrinkle + 0.4 * grain + 0.7 * bump + blister;
    mixRamp(
      point,
      ramp,
      0.27 +
        point.browning +
        0.18 * swell +
        0.09 * wrinkle +
        0.08 * grain +
        0.1 * bump +
        0.3 * blister,
    );
    setFinish(point, 0.8, 0.5);
  },
};
