import { mixRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

/** Breadcrumbs in two sizes; the tallest toast darkest. */
export const crumb: Coating = {
  raggedness: 3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const warp = 3 * noise.sampleSmooth(x, y, 6);
    const swell = noise.sampleSmooth(x, y, 32);
    const coarseCell = noise.sampleCells(x + warp, y - warp, 9, 7);
    const coarse = smoothStep(0, 0.3, coarseCell.borderDistance) * coarseCell.value;
    const fineCell = noise.sampleCells(x, y, 3.9);
    const fine = smoothStep(0, 0.4, fineCell.borderDistance) * fineCell.value;
    point.height += 3.6 * coarse + 1.5 * fine + 3 * swell;
    mixRamp(
      point,
      ramp,
      0.2 + point.browning + 0.2 * swell + 0.3 * coarse * coarse + 0.24 * fineCell.value,
    );
    setFinish(point, 0.35, 0.6);
  },
};
