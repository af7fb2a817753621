import { parseRamp } from '../../engine/color';
import { GOLDEN_ANGLE } from '../../engine/math';
import { createPose } from '../../engine/piece';
import { createRound } from '../builders/round';
import { fresh } from '../general/coatings/smooth';
import { createGrain } from '../general/garnishes/grains';
import type { Shape } from '../types';

const POOL_RADIUS = 88;
const BEAN_COUNT = 90;
const BEAN = { halfLength: 11, halfWidth: 7, color: parseRamp('ec9044 d8682a'), gloss: 0.9 };

/** A spoonful of beans in a pool of their sauce. */
export const bakedBeans: Shape = {
  coating: fresh,
  color: parseRamp('dc6c28 c44c1a a03412'),
  createPiece(context) {
    const { random } = context;
    const pool = createRound(context, {
      radius: POOL_RADIUS,
      thickness: 4,
      bevel: 8,
      noiseOffset: 7,
    });
    const parts = Array.from({ length: BEAN_COUNT }, (_, index) => {
      const reach = 0.87 * POOL_RADIUS * Math.sqrt(index / BEAN_COUNT);
      const angle = index * GOLDEN_ANGLE + random.getOffset(0.08);
      return {
        piece: createGrain(random, BEAN),
        pose: createPose(reach * Math.cos(angle), reach * Math.sin(angle), random.getAngle()),
        elevation: random.getFloat(14, 18),
      };
    });
    return { ...pool, parts };
  },
};
