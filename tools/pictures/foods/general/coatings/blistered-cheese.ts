import { mixRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** Melted cheese with raised, browned blisters of several sizes. */
export const blisteredCheese: Coating = {
  raggedness: 0.3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const heat = noise.sampleFractal(x, y, 56);
    const grain = noise.sampleFractal(x, y, 9);
    const cell = noise.sampleCells(x + 3 * grain, y + 8 * heat, 21);
    const blister =
      smoothStep(0.3 + 0.65 * cell.value, 0.05, cell.centerDistance) * smoothStep(-0.7, 0.25, heat);
    point.height += 2.4 * heat + 2.2 * blister + 0.25 * grain;
    mixRamp(point, ramp, 0.24 + point.browning + 0.2 * heat + (0.5 + 0.12 * grain) * blister);
    setFinish(point, 0.86, 0.7);
  },
};
