import { mixRamp } from '../../../engine/color';
import { setFinish } from '../../../engine/piece';
import type { Coating } from '../../types';

type SmoothOptions = { baseTone: number; mottling: number; grainHeight: number; gloss: number };

function createSmoothCoating({ baseTone, mottling, grainHeight, gloss }: SmoothOptions): Coating {
  return {
    raggedness: grainHeight,
    applyTexture(point, noise, ramp) {
      const swell = noise.sampleSmooth(point.x, point.y, 42, 24);
      const grain = noise.sampleFractal(point.x, point.y, 8, 3);
      const variation = swell + 0.55 * grain;
      point.height += 1.2 * swell + grainHeight * grain;
      mixRamp(
        point,
        ramp,
        baseTone + point.browning * (1 + 0.7 * variation) + mottling * variation,
      );
      setFinish(point, gloss, 0.6);
    },
  };
}

/** The dry, blistered surface of fries, tofu and wrappers. */
export const crisp = createSmoothCoating({
  baseTone: 0.27,
  mottling: 0.14,
  grainHeight: 0.6,
  gloss: 0.52,
});

/** Egg-washed bread and pastry. */
export const baked = createSmoothCoating({
  baseTone: 0.36,
  mottling: 0.06,
  grainHeight: 0.15,
  gloss: 0.5,
});

/** Raw fruit and vegetables. */
export const fresh = createSmoothCoating({
  baseTone: 0.3,
  mottling: 0.05,
  grainHeight: 0.04,
  gloss: 0.9,
});
