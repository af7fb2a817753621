import { parseRamp } from '../../engine/color';
import { blendDistances, getEllipseDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { roasted } from '../general/coatings/roasted';
import type { Shape } from '../types';

const BEAN_SPACING = 36;
const BEAN_RADIUS = 17;

/** A curved pod that swells and browns over each of its three beans. */
export const edamamePod: Shape = {
  coating: roasted,
  color: parseRamp('a8c460 7ca43c 56842c 3c6420'),
  createPiece(context) {
    const bend = context.random.getFloat(0.0015, 0.004);
    const getAcross = (x: number, y: number) => y + 6 - bend * x * x;
    const getBeanDistance = (x: number, y: number) => {
      const along = Math.min(Math.abs(x), Math.abs(Math.abs(x) - BEAN_SPACING));
      return getLength(0.8 * along, getAcross(x, y)) - BEAN_RADIUS;
    };
    return createSolid(context, {
      halfLength: 76,
      halfWidth: 28,
      thickness: 6,
      bevel: 8,
      noiseOffset: 1,
      getDistance: (x, y) =>
        blendDistances(getBeanDistance(x, y), getEllipseDistance(x, getAcross(x, y), 70, 16), 7),
      addRelief(point) {
        const swell = smoothStep(3, -BEAN_RADIUS, getBeanDistance(point.x, point.y));
        point.height += 10 * swell;
        point.browning = 0.34 * swell - 0.17;
      },
    });
  },
};
