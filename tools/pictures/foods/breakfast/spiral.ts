import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { FULL_TURN, getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const RADIUS = 88;
const TURN_WIDTH = 31;
const TAIL_WIDTH = 12;
const CINNAMON_FILLING = parseRamp('b0682c 7c3c16 4e220e');

/** A cinnamon roll or pinwheel. `accent` colors the filling between its turns. */
export const spiral: Shape = {
  coating: baked,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const { noise, accent = CINNAMON_FILLING } = context;
    const getTurn = (x: number, y: number) => Math.atan2(y, x) / FULL_TURN;
    const getGrooveDistance = (x: number, y: number) =>
      getStripeDistance(
        getLength(x, y) + 18 + 4 * noise.sampleSmooth(x, y, 40) - TURN_WIDTH * getTurn(x, y),
        TURN_WIDTH,
      );
    return createSolid(context, {
      halfLength: RADIUS + TAIL_WIDTH,
      halfWidth: RADIUS + TAIL_WIDTH,
      thickness: 18,
      bevel: 18,
      noiseOffset: 2,
      coreDepth: RADIUS,
      getDistance: (x, y) => getLength(x, y) - RADIUS - TAIL_WIDTH * getTurn(x, y),
      addRelief(point) {
        const { x, y } = point;
        const ridge = getDomeProfile(-getGrooveDistance(x, y), TURN_WIDTH / 2);
        point.height += 10 * ridge + 20 * smoothStep(RADIUS, 0, getLength(x, y));
        point.browning = 0.3 * ridge ** 4 - 0.16;
      },
      addDetail(point) {
        const grain = noise.sampleFractal(point.x, point.y, 7);
        const filling = smoothStep(6.5, 2.5, getGrooveDistance(point.x, point.y) + 1.6 * grain);
        mixRamp(point, accent, 0.55 * filling + 0.2 * grain, filling);
        point.gloss += 0.35 * filling;
      },
    });
  },
};
