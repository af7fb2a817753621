import { BASE_TONE, mixRamp, parseRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

const CARAMELIZED = parseRamp('b8701e 7a3a12 40200c 22130a');

/** An oiled vegetable or fruit that keeps its own color between charred spots. */
export const roasted: Coating = {
  raggedness: 0.4,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleSmooth(x, y, 34, 24);
    const grain = noise.sampleFractal(x, y, 8, 3);
    const scorch = 0.12 + 0.62 * swell + 0.3 * grain + 1.7 * point.browning;
    point.height += 1.8 * swell + 0.5 * grain;
    mixRamp(point, ramp, BASE_TONE - 0.04 + 0.25 * scorch);
    mixRamp(point, CARAMELIZED, 1.1 * (scorch - 0.3), smoothStep(0.1, 0.65, scorch));
    setFinish(point, 0.78, 0.5);
  },
};
