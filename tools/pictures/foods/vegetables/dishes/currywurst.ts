import { mixRamp, parseRamp } from '../../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../../engine/distance';
import { getFraction, smoothStep } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import { seared } from '../../general/coatings/seared';
import { PALETTES } from '../../general/palettes';
import type { Shape } from '../../types';

const HALF_LENGTH = 180;
const RADIUS = 34;
const SLICE_LENGTH = 48;
const CUT_FACE = parseRamp('c8a47c ecd4b0');

const getBentY = (x: number, y: number) => y + 10 - 0.0007 * x * x;

/** A sausage cut into thick slices under a ribbon of sauce. */
export const currywurst: Shape = {
  coating: seared,
  color: PALETTES.pork,
  createPiece(context) {
    const { noise } = context;
    return createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: RADIUS + 14,
      thickness: 28,
      bevel: RADIUS,
      noiseOffset: 1,
      getDistance: (x, y) => getBoxDistance(x, getBentY(x, y), HALF_LENGTH, RADIUS, RADIUS),
      addDetail(point) {
        const { x, y } = point;
        const bentY = getBentY(x, y);
        const slicePhase = getFraction((x + 0.3 * bentY + 0.006 * bentY ** 2) / SLICE_LENGTH);
        point.height -= 14 * smoothStep(0.26, 0, slicePhase);
        mixRamp(point, CUT_FACE, 5 * slicePhase, smoothStep(0.26, 0.22, slicePhase));

        const flow = noise.sampleFractal(x, y, 30);
        const sauceDistance = getBoxDistance(x, bentY, HALF_LENGTH - 30, 16, 14) + 9 * flow;
        if (sauceDistance > 0) return;
        point.height = point.bareHeight + 3 + 3 * getDomeProfile(sauceDistance, 6) + flow;
        point.gloss = 0.9;
        mixRamp(point, PALETTES.marinara, 0.35 + 0.2 * flow);
      },
    });
  },
};
