import { mixRamp, parseRamp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import type { Topping } from '../../types';
import { PALETTES } from '../palettes';

/** Granulated sugar all over. The cinnamon palette makes it cinnamon sugar. */
export const sugar: Topping = {
  color: PALETTES.white,
  applyTexture(point, noise, ramp) {
    const density = 0.5 + 0.2 * noise.sampleSmooth(point.x, point.y, 24);
    const cell = noise.sampleCells(point.x, point.y, 2.6);
    const crystal = smoothStep(density, density - 0.25, cell.centerDistance);
    point.height += 0.7 * crystal;
    mixRamp(point, ramp, cell.value, 0.75 * crystal);
  },
};

export const powderedSugar: Topping = {
  color: PALETTES.white,
  applyTexture(point, noise, ramp) {
    const drift =
      noise.sampleFractal(point.x, point.y, 44) + 0.6 * noise.sampleSmooth(point.x, point.y, 1.8);
    const opacity = 0.9 * smoothStep(-0.5, 0.9, drift) * smoothStep(0.05, 0.5, point.centrality);
    mixRamp(point, ramp, 0, opacity);
    point.gloss *= 1 - opacity;
  },
};

/** Chopped herbs cooked onto the surface. */
export const herbFlecks: Topping = {
  color: parseRamp('7c9430 4e6e1e 304414'),
  applyTexture(point, noise, ramp) {
    const density = noise.sampleSmooth(point.x, point.y, 30);
    const fleck = smoothStep(0.58, 0.68, noise.sampleFractal(point.x, point.y, 9) + 0.2 * density);
    point.height += 0.6 * fleck;
    mixRamp(point, ramp, 0.5 + density, fleck);
  },
};
