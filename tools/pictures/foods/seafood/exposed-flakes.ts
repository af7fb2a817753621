import { mixRamp } from '../../engine/color';
import { getFraction } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Topping } from '../types';

const FLAKE_WIDTH = 17;

/** The crust broken away from the negative end of a piece, up to `edgeX`, to show the fish inside. */
function createExposedFlakes(edgeX: number): Topping {
  return {
    color: PALETTES['white-fish'],
    applyTexture(point, noise, ramp) {
      const { x, y } = point;
      const grain = noise.sampleFractal(x, y, 16, 3);
      const depth = edgeX - x - 0.008 * y * y + 3 * grain;
      if (depth < 0 || point.centrality < 0.1 + 0.05 * grain) return;
      const acrossFlake = getFraction(depth / FLAKE_WIDTH + 0.3 * noise.sampleSmooth(x, y, 30));
      point.height = point.bareHeight - 4 + 3.6 * acrossFlake;
      mixRamp(point, ramp, 0.3 * (1 - acrossFlake) ** 2);
      setFinish(point, 0.8, 0.8);
    },
  };
}

export const EXPOSED_FLAKES: Record<string, Topping> = {
  'flaked-end': createExposedFlakes(-104),
  'flaked-half': createExposedFlakes(4),
};
