import { mixRamp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Topping } from '../../types';
import { PALETTES } from '../palettes';

const BARE_MARGIN = 0.4;

export const meltedCheese: Topping = {
  color: PALETTES.mozzarella,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const flow = noise.sampleFractal(x, y, 36);
    const distance = BARE_MARGIN + 0.2 * flow - point.centrality;
    if (distance > 0) return;
    const grain = noise.sampleSmooth(x, y, 6);
    const cell = noise.sampleCells(x + 3 * grain, y + 8 * flow, 19);
    const blister = smoothStep(0.75 * cell.value, 0, cell.centerDistance) * cell.value;
    point.height =
      point.bareHeight + 7 + 4 * getDomeProfile(distance, 0.12) + 1.6 * flow + 2 * blister;
    mixRamp(point, ramp, 0.22 - 0.2 * flow + 0.75 * blister + 0.05 * grain);
    setFinish(point, 0.76, 0.7);
  },
};
