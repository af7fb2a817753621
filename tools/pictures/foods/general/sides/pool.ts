import { getBaseColor, mixRamp, type Ramp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import { createPose, setFinish, type SurfacePoint } from '../../../engine/piece';
import { drawSurfaceLayer } from '../../../engine/stamp';
import { FULL_FRAME } from '../../../layouts/region';
import type { Side } from '../../types';

const MARGIN = 34;

/** A thin liquid. It is paler at its shallow edge and in its beads of oil. */
export function createPoolSide(color: Ramp): Side {
  return {
    dominantColor: getBaseColor(color),
    drawSide({ canvas, random, region }) {
      const noise = new Noise(random);
      const paintPoint = (point: SurfacePoint) => {
        const flow = noise.sampleSmooth(point.x, point.y, 170);
        const distance = region(point) + MARGIN * (1 + 0.8 * flow);
        if (distance > 0) return false;
        const cell = noise.sampleCells(point.x, point.y, 38);
        const bead = getDomeProfile(cell.centerDistance - 0.3 * cell.value ** 3, 0.2);
        point.height = 3 * getDomeProfile(distance, 9) + bead;
        mixRamp(point, color, smoothStep(4, -36, distance) * (0.7 + 0.2 * flow - 0.45 * bead));
        setFinish(point, 1, 0.2);
        return true;
      };
      drawSurfaceLayer(canvas, { ...FULL_FRAME, paintPoint }, createPose());
    },
  };
}
