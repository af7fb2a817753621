import { createRound } from '../../builders/round';
import type { Shape } from '../../types';
import { crumb } from '../coatings/crumb';
import { PALETTES } from '../palettes';

const RADIUS = 84;

/** A patty, fish cake or fritter, browned most on its flat top. */
export const puck: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createRound(context, {
      radius: RADIUS,
      thickness: 24,
      bevel: 22,
      noiseOffset: 5,
      addRelief(point) {
        point.browning = 0.8 * Math.min(point.centrality, 0.28) - 0.1;
      },
    }),
};
