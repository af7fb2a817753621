import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { clampValue, FULL_TURN, getLength, getStripeDistance } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createRound } from '../builders/round';
import { createSolid } from '../builders/solid';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { scorchedCustard } from './textures';

const CHURRO_HALF_LENGTH = 120;
const CHURRO_RADIUS = 21;
const LOBE_OFFSET = 43;
const LOBE_RADIUS = 45;
const FOLD_WIDTH = 14;
const TART_RADIUS = 86;
const TART_RIM_WIDTH = 19;

/** A stick of dough piped through a star tip. */
export const churro: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const curvature = context.random.getOffset(0.0008);
    const getAcross = (x: number, y: number) => y + curvature * x * x;
    return createSolid(context, {
      halfLength: CHURRO_HALF_LENGTH,
      halfWidth: CHURRO_RADIUS + 12,
      thickness: 16,
      bevel: CHURRO_RADIUS,
      noiseOffset: 1.5,
      coreDepth: CHURRO_RADIUS,
      getDistance: (x, y) =>
        getBoxDistance(x, getAcross(x, y), CHURRO_HALF_LENGTH, CHURRO_RADIUS, 10),
      addRelief(point) {
        const across = getAcross(point.x, point.y) + 2 * context.noise.sampleSmooth(point.x, 0, 70);
        const ridge = 1 - getStripeDistance(across, 13) / 6.5;
        point.height += 6 * ridge;
        point.browning = 0.36 * ridge - 0.04;
      },
    });
  },
};

/** The distance to one of a palmier's two lobes, each a teardrop that narrows toward positive y. */
function getLobeDistance(x: number, y: number): number {
  const along = clampValue((y + 16) / 54);
  return (
    getLength(Math.abs(x) - LOBE_OFFSET * (1 - 0.7 * along ** 2), y + 16 - 42 * along) -
    LOBE_RADIUS +
    8 * along
  );
}

/** A heart of puff pastry, rolled inward from both sides. */
export const palmier: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: LOBE_OFFSET + LOBE_RADIUS,
      halfWidth: 68,
      thickness: 10,
      bevel: 8,
      noiseOffset: 2,
      getDistance: getLobeDistance,
      addRelief(point, distance) {
        const { x, y } = point;
        const turn = Math.atan2(y + 16, Math.abs(x) - LOBE_OFFSET) / FULL_TURN;
        const foldOffset = distance + FOLD_WIDTH * turn;
        const fold = getDomeProfile(-getStripeDistance(foldOffset, FOLD_WIDTH), FOLD_WIDTH / 2);
        point.height += 3.5 * fold + 0.3 * Math.sin(1.8 * foldOffset);
        point.browning += 0.5 * (1 - fold) + 0.14 * context.noise.sampleSmooth(x, y, 60);
      },
      addDetail: (point) => setFinish(point, 0.78, 0.6),
    }),
};

/** A custard tart in a flaky shell. The coating is the custard. */
export const custardTart: Shape = {
  coating: scorchedCustard,
  color: parseRamp('fce47c f8cc48 eca830 b86418 5c280e 2c140a'),
  createPiece: (context) =>
    createRound(context, {
      radius: TART_RADIUS,
      thickness: 24,
      bevel: 10,
      addDetail(point, distance) {
        if (distance < -TART_RIM_WIDTH) return;
        const { noise } = context;
        const grain = noise.sampleFractal(point.x, point.y, 20, 3);
        const layer = Math.sin(1.1 * distance + 4 * grain);
        const rim = getDomeProfile(Math.abs(distance + TART_RIM_WIDTH / 2) - TART_RIM_WIDTH / 2, 8);
        point.height = point.bareHeight + 8 * rim + layer;
        mixRamp(point, PALETTES.golden, 0.42 + 0.16 * layer + 0.2 * grain);
        setFinish(point, 0.45, 0.6);
      },
    }),
};
