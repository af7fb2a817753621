import { getLength } from '../../../engine/math';
import { createSolid } from '../../solid';
import type { Shape } from '../../types';
import { seared } from '../coatings/seared';
import { PALETTES } from '../palettes';

const RADIUS = 44;

/** A meatball, falafel, doughnut hole or cherry tomato. */
export const ball: Shape = {
  coating: seared,
  color: PALETTES.sausage,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: RADIUS,
      halfWidth: RADIUS,
      thickness: 0.9 * RADIUS,
      bevel: RADIUS,
      wobble: 3,
      getDistance: (x, y) => getLength(x, y) - RADIUS,
      addRelief(point) {
        point.browning = 0.14 * point.centrality - 0.04;
      },
    }),
};
