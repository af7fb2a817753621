import { getBaseColor, mixRamp, parseRamp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import { createPose, setFinish, type SurfacePoint } from '../../../engine/piece';
import { drawSurfaceLayer } from '../../../engine/stamp';
import { FULL_FRAME } from '../../../layouts/region';
import type { Side } from '../../types';

const TORTILLA = parseRamp('f6e6bc ecd298 d8a860 a86a2c 5e3214');

export function applyTortillaTexture(point: SurfacePoint, noise: Noise): void {
  const swell = noise.sampleFractal(point.x, point.y, 27);
  const grain = noise.sampleSmooth(point.x, point.y, 3.5);
  const toastedSpot = smoothStep(0.3, 1, swell + 0.15 * grain);
  point.height += 1.3 * swell + 0.2 * grain;
  mixRamp(point, TORTILLA, 0.18 + 0.1 * swell + 0.04 * grain + 0.6 * toastedSpot);
  setFinish(point, 0.2, 0.5);
}

/** A tortilla or flatbread that takes the outline of its region. */
export const tortilla: Side = {
  dominantColor: getBaseColor(TORTILLA),
  drawSide({ canvas, random, region }) {
    const noise = new Noise(random);
    drawSurfaceLayer(
      canvas,
      {
        ...FULL_FRAME,
        paintPoint(point) {
          const distance = region(point) + 8 + 8 * noise.sampleSmooth(point.x, point.y, 110);
          if (distance > 0) return false;
          const edgeLift =
            smoothStep(-60, 0, distance) * (1 + noise.sampleSmooth(point.x, point.y, 80));
          point.height = 4 + 4 * getDomeProfile(distance, 5) + 5 * edgeLift;
          applyTortillaTexture(point, noise);
          return true;
        },
      },
      createPose(),
    );
  },
};
