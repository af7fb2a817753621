import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import { createRound } from '../builders/round';
import { createThickCut } from '../builders/thick-cut';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { lumpMeat } from './crusts';

const CRAB_CAKE_RADIUS = 80;
const CRABMEAT = parseRamp('fffaf0 fcf0dc f8d8b0 f08850 dc5c30');
const GREEN_BEAN = parseRamp('c0c070 84983c 4c6c20 3c501c');

/** Paints white lumps of crab, tinged red and toasted according to `point.browning`. */
function paintCrabLumps(point: SurfacePoint, noise: Noise): void {
  const { x, y } = point;
  const grain = noise.sampleFractal(x, y, 14);
  const { centerDistance, borderDistance, value } = noise.sampleCells(
    x + 5 * grain,
    y - 5 * grain,
    34,
    27,
  );
  const distance = Math.max(centerDistance - 0.3 - 0.45 * value, 0.05 - borderDistance);
  if (distance > 0) return;
  const fiber = noise.sampleSmooth(x + (4 * value - 2) * y, y, 4, 30);
  point.height = point.bareHeight + 1 + 4 * getDomeProfile(distance, 0.4) + 0.6 * fiber;
  mixRamp(
    point,
    CRABMEAT,
    0.2 + 0.15 * fiber + 0.7 * smoothStep(0, 0.6, noise.sampleSmooth(y, x, 15)),
  );
  const toast = point.browning + 0.3 * noise.sampleFractal(x, y, 20, 3) + 0.12 * fiber;
  mixRamp(point, PALETTES.golden, 0.1 + 1.1 * toast, smoothStep(-0.1, 0.3, toast));
  setFinish(point, 0.75, 0.8);
}

/** A tall, loose mound. The coating and color apply between the lumps of crab. */
export const crabCake: Shape = {
  coating: lumpMeat,
  color: PALETTES.golden,
  createPiece(context) {
    const { noise } = context;
    const addLumps = (point: SurfacePoint) => paintCrabLumps(point, noise);
    return createThickCut(context, {
      halfSize: CRAB_CAKE_RADIUS + 8,
      wallHeight: 34,
      domeHeight: 12,
      bevel: 24,
      topBrowning: 0.27,
      wallBrowning: -0.08,
      getDistance: (x, y) => getLength(x, y) - CRAB_CAKE_RADIUS + 3 * noise.sampleFractal(x, y, 26),
      addTopDetail: addLumps,
      addWallDetail: addLumps,
    });
  },
};

/** A hand-flattened, puffy Thai fish cake, studded with coins of green bean. */
export const fishCake: Shape = {
  coating: roastedSkin,
  color: parseRamp('f0c070 dc9440 bc6424 903c14 5c240e'),
  createPiece(context) {
    const { noise } = context;
    return createRound(context, {
      radius: 68,
      thickness: 18,
      bevel: 22,
      noiseOffset: 8,
      addRelief(point) {
        const swell = noise.sampleSmooth(point.x, point.y, 30);
        point.height += 3 * swell;
        point.browning = 0.22 * smoothStep(0.05, 0.35, point.centrality) + 0.14 * swell - 0.16;
      },
      addDetail(point) {
        const { centerDistance, value } = noise.sampleCells(point.x, point.y, 27);
        const reach = centerDistance / 0.29;
        if (reach > 1 || value < 0.55) return;
        point.height += Math.sin(Math.PI * reach);
        mixRamp(point, GREEN_BEAN, reach, 0.9 * smoothStep(1, 0.8, reach));
      },
    });
  },
};
