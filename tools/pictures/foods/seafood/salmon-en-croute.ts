import { mixRamp, parseRamp } from '../../engine/color';
import { getFraction, getLength, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { PALETTES } from '../general/palettes';
import { createHalvedPastry } from '../meat/halved-pastry';

const CREAMED_SPINACH = parseRamp('d8dcb0 6c8c3c 3c5c20 2c4818');

export const salmonEnCroute = createHalvedPastry(0.4, (point, noise, _depth, rise) => {
  const swell = noise.sampleFractal(point.x, point.y, 26);
  if (rise + 0.1 * swell + 0.00004 * point.y ** 2 > 0.38) {
    paintChunks(point, noise, CREAMED_SPINACH, 5);
    return;
  }
  const flake = getFraction(getLength(point.y, 50 * (rise + 0.6)) / 14 + 0.3 * swell);
  point.height += 1.2 * flake;
  mixRamp(point, PALETTES.salmon, 0.2 * smoothStep(0, 0.35, flake) + 0.04 * swell);
  setFinish(point, 0.7, 0.7);
});
