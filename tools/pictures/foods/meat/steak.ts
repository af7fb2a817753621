import { mixRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

/** A thick boneless steak, with seams between its muscles and a strip of fat along one side. */
export const steak: Shape = {
  coating: seared,
  color: PALETTES.beef,
  createPiece(context) {
    const { noise } = context;
    return createSolid(context, {
      halfLength: 156,
      halfWidth: 108,
      thickness: 26,
      bevel: 20,
      noiseOffset: 6,
      coreDepth: 80,
      getDistance: (x, y) => getBoxDistance(x, y - 0.0013 * x * x + 10, 154, 82 - 0.14 * x, 62),
      addRelief(point) {
        const warp = 16 * noise.sampleFractal(point.x, point.y, 50);
        const seam = smoothStep(
          0.09,
          0,
          noise.sampleCells(point.x + warp, point.y + warp, 120, 90).borderDistance,
        );
        point.height += 5 * point.centrality - 3 * seam;
        point.browning = 0.12 * seam + 0.16 * smoothStep(0.02, 0.15, point.centrality) - 0.12;
      },
      addDetail(point, distance) {
        const grain = noise.sampleFractal(point.x, point.y, 13);
        const fat = smoothStep(-16, -10, distance + 3 * grain) * smoothStep(-20, -60, point.y);
        mixRamp(point, PALETTES['deep-golden'], 0.42 + 0.25 * grain, 0.85 * fat);
      },
    });
  },
};
