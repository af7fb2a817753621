import { getLength } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const RING_RADIUS = 62;
const TUBE_RADIUS = 40;

export const doughnut: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: RING_RADIUS + TUBE_RADIUS,
      halfWidth: RING_RADIUS + TUBE_RADIUS,
      thickness: 34,
      bevel: TUBE_RADIUS,
      noiseOffset: 2,
      coreDepth: TUBE_RADIUS,
      getDistance: (x, y) => Math.abs(getLength(x, y) - RING_RADIUS) - TUBE_RADIUS,
      addRelief(point) {
        point.browning = 0.5 * Math.min(point.centrality, 0.45) - 0.06;
      },
    }),
};
