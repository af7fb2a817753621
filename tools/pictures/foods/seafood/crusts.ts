import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { blisteredCheese } from '../general/coatings/blistered-cheese';
import { crumb } from '../general/coatings/crumb';
import { rub } from '../general/coatings/rub';
import { PALETTES } from '../general/palettes';
import type { Coating, Topping } from '../types';

const BARE_MARGIN = 0.32;

/** A layer of `coating` pressed onto the top of a piece, leaving its sides bare. */
function createCrust(coating: Coating, color: Ramp): Topping {
  return {
    color,
    applyTexture(point, noise, ramp) {
      const distance =
        BARE_MARGIN + 0.12 * noise.sampleFractal(point.x, point.y, 20, 3) - point.centrality;
      if (distance > 0) return;
      point.height = point.bareHeight + 2 + 3 * getDomeProfile(distance, 0.1);
      point.browning = 0;
      coating.applyTexture(point, noise, ramp);
    },
  };
}

export const CRUSTS: Record<string, Topping> = {
  'blistered-crust': createCrust(blisteredCheese, parseRamp('f4d890 e8b458 cc8834 a0581c 6c3410')),
  'crumb-crust': createCrust(crumb, PALETTES.golden),
  'paste-crust': createCrust(rub, PALETTES.pesto),
};

/** Lumps of crab or fish, browned on their peaks and pale between them. */
export const lumpMeat: Coating = {
  raggedness: 3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const grain = noise.sampleFractal(x, y, 9, 3);
    const swell = noise.sampleSmooth(x, y, 36);
    const cell = noise.sampleCells(x + 5 * grain, y + 10 * swell, 27, 19);
    const peak = smoothStep(0.8, 0.1, cell.centerDistance);
    point.height += 5 * peak + 1.2 * grain + 3 * swell;
    mixRamp(
      point,
      ramp,
      0.24 + 1.5 * point.browning + 0.42 * peak * cell.value + 0.14 * grain + 0.16 * swell,
    );
    setFinish(point, 0.6, 0.6);
  },
};
