import { BASE_TONE, getBaseColor, mixRamp, type Ramp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { Noise } from '../../../engine/noise';
import { createPose, setFinish } from '../../../engine/piece';
import { drawSurfaceLayer } from '../../../engine/stamp';
import { FULL_FRAME } from '../../../layouts/region';
import type { Side } from '../../types';

const MARGIN = 26;

type MoundOptions = { color: Ramp; thickness: number; grainHeight: number; gloss: number };

/** A sauce or purée spread with a spoon, whose ridges follow the edge of the region. */
export function createMound({ color, thickness, grainHeight, gloss }: MoundOptions): Side {
  return {
    dominantColor: getBaseColor(color),
    drawSide({ canvas, random, region }) {
      const noise = new Noise(random);
      drawSurfaceLayer(
        canvas,
        {
          ...FULL_FRAME,
          paintPoint(point) {
            const regionDistance = region(point);
            if (regionDistance > 0) return false;
            const flow = noise.sampleFractal(point.x, point.y, 130);
            const distance = regionDistance + MARGIN * (1 + 0.7 * flow);
            if (distance > 0) return false;
            const ridge = Math.sin(distance / 8 + 5 * flow) * (0.6 + flow);
            const grain = grainHeight * noise.sampleFractal(point.x, point.y, 12);
            point.height =
              (thickness * (1 + 0.17 * ridge) + grain) * getDomeProfile(distance, 1.6 * thickness);
            mixRamp(point, color, BASE_TONE - 0.08 * ridge - 0.1 * grain);
            setFinish(point, gloss, 0.7);
            return true;
          },
        },
        createPose(),
      );
    },
  };
}
