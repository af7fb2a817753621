import { mixRamp } from '../../../engine/color';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** A craggy flour dredge, as on fried chicken. */
export const batter: Coating = {
  raggedness: 3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleSmooth(x, y, 34);
    const grain = noise.sampleFractal(x, y, 7);
    const crag = (1 - Math.abs(noise.sampleFractal(x + 4 * grain, y + 9 * swell, 19))) ** 2;
    point.height += 4 * swell + 5 * crag + 1.7 * grain;
    mixRamp(point, ramp, 0.32 + point.browning + 0.2 * swell + 0.27 * crag + 0.12 * grain);
    setFinish(point, 0.52, 0.6);
  },
};
