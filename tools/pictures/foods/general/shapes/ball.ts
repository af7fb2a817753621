import { createRound } from '../../builders/round';
import type { Shape } from '../../types';
import { seared } from '../coatings/seared';
import { PALETTES } from '../palettes';

const RADIUS = 44;

/** A meatball, falafel, doughnut hole or cherry tomato. */
export const ball: Shape = {
  coating: seared,
  color: PALETTES.sausage,
  createPiece: (context) =>
    createRound(context, {
      radius: RADIUS,
      thickness: 0.9 * RADIUS,
      bevel: RADIUS,
      noiseOffset: 3,
      addRelief(point) {
        point.browning = 0.14 * point.centrality - 0.04;
      },
    }),
};
