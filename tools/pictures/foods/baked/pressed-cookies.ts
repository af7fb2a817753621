import { getStripeDistance, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createRound } from '../builders/round';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { cracked } from './cookie';
import { PISTACHIO } from './textures';

const TINE_SPACING = 21;

/** The depth, from 0 to 1, of the grooves that a fork pressed along `along` leaves. */
function getForkMark(along: number, across: number): number {
  if (Math.abs(across) > 2 * TINE_SPACING) return 0;
  const tineDistance = getStripeDistance(across + TINE_SPACING / 2, TINE_SPACING);
  return smoothStep(7, 2, tineDistance) * smoothStep(72, 52, Math.abs(along));
}

/** A cookie flattened with a crisscross of fork marks. */
export const crisscrossCookie: Shape = {
  coating: crisp,
  color: PALETTES.dough,
  createPiece: (context) =>
    createRound(context, {
      radius: 88,
      thickness: 20,
      bevel: 26,
      noiseOffset: 5,
      addRelief(point, distance) {
        const { x, y } = point;
        const warp = 2.5 * context.noise.sampleSmooth(x, y, 30);
        const groove = Math.max(getForkMark(x, y + warp), 0.8 * getForkMark(y, x + warp));
        const fissure = smoothStep(
          0.35,
          0.7,
          context.noise.sampleSmooth(Math.atan2(y, x), distance, 0.09, 50),
        );
        point.height -= 5 * groove + 3 * fissure * smoothStep(-26, -6, distance);
        point.browning += 0.14 - 0.2 * groove;
      },
      addDetail: (point) => setFinish(point, 0.2, 0.5),
    }),
};

/** A domed shortbread with a scored cross and chopped nuts. */
export const scoredCookie: Shape = {
  coating: cracked,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createRound(context, {
      radius: 70,
      thickness: 28,
      bevel: 48,
      addRelief(point) {
        const scoreDistance = Math.min(Math.abs(point.x), Math.abs(point.y));
        const score = smoothStep(6, 0, scoreDistance) * smoothStep(0.2, 0.5, point.centrality);
        point.height -= 5 * score;
        point.browning += 0.16 * (1 - point.centrality);
      },
      addDetail(point) {
        const { noise } = context;
        if (point.centrality + 0.34 * noise.sampleSmooth(point.x, point.y, 9) < 0.74) return;
        point.height = point.bareHeight + 5;
        paintChunks(point, noise, PISTACHIO, 9);
      },
    }),
};
