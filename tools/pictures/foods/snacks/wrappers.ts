import { mixRamp } from '../../engine/color';
import { getFraction, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import type { Coating } from '../types';

/** An oiled wrapper or tortilla: small bubbles and toasted patches. */
export const bubbled: Coating = {
  raggedness: 0.5,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 46);
    const grain = noise.sampleFractal(x, y, 7);
    const cell = noise.sampleCells(x, y, 9);
    const bubble = smoothStep(0.1 + 0.45 * cell.value, 0.05, cell.centerDistance) * cell.value;
    const patch = smoothStep(0.1, 0.9, noise.sampleSmooth(x, y, 26, 18) + 0.35 * grain);
    point.height += 1.8 * swell + 1.2 * bubble + 0.2 * grain;
    mixRamp(point, ramp, 0.28 + point.browning + 0.16 * swell + 0.27 * patch - 0.1 * bubble);
    setFinish(point, 0.66, 0.6);
  },
};

/** Overlapping sheets of phyllo, each browned along its lifted edge. */
export const phyllo: Coating = {
  raggedness: 1.2,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleSmooth(x, y, 50);
    const grain = noise.sampleFractal(x, y, 11);
    const sheet = getFraction(1.5 * noise.sampleSmooth(x + y, y - x, 240, 90) + 0.07 * grain);
    const crease = (1 - Math.abs(noise.sampleSmooth(x - y + 9 * swell, x + y, 22, 110))) ** 4;
    point.height += 1.5 * swell + 2.6 * sheet * sheet + 0.9 * crease;
    mixRamp(
      point,
      ramp,
      0.2 + point.browning + 0.12 * swell + 0.24 * sheet ** 3 + 0.08 * crease + 0.04 * grain,
    );
    setFinish(point, 0.62, 0.6);
  },
};
