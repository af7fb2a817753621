import { mixRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Coating } from '../types';

/** Kernels half sunk in a creamy dressing. */
export const creamedCorn: Coating = {
  raggedness: 1.5,
  applyTexture(point, noise, ramp) {
    const cell = noise.sampleCells(point.x, point.y, 16, 14);
    const dome = getDomeProfile(Math.max(cell.centerDistance - 0.56, -cell.borderDistance), 0.5);
    point.height += 4.5 * dome;
    mixRamp(point, PALETTES.mozzarella, 0.2 + 2 * point.browning);
    mixRamp(point, ramp, 0.08 + 0.3 * cell.value + point.browning, smoothStep(0, 0.5, dome));
    setFinish(point, 0.8, 0.7);
  },
};
