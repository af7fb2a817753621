import { mixRamp, parseRamp } from '../../../engine/color';
import { getEllipseDistance } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { createPrism } from '../../builders/prism';
import { crisp } from '../../general/coatings/smooth';
import type { Shape } from '../../types';

const RADIUS_X = 170;
const RADIUS_Y = 124;
/** The half width of the missing wedge per unit of y. */
const NOTCH_SLOPE = 0.7;
const NOTCH_HALF_WIDTH = NOTCH_SLOPE / Math.hypot(NOTCH_SLOPE / RADIUS_X, 1 / RADIUS_Y);
const INTERIOR = parseRamp('fcf2c8 f8e4a0 ecbc40');

/** A thick round omelet, seen obliquely, with a wedge cut out to show the layers of potato. */
export const spanishOmelet: Shape = {
  coating: crisp,
  color: parseRamp('fae48c f2c858 dc9c34 b06a20 7c4214'),
  createPiece(context) {
    const { noise, color } = context;
    const piece = createPrism(context, {
      halfLength: RADIUS_X,
      halfWidth: RADIUS_Y,
      wallWidth: 52,
      getFaceDistance: (x, y) =>
        Math.max(
          getEllipseDistance(x, y, RADIUS_X, RADIUS_Y),
          0.7 * (NOTCH_SLOPE * y - Math.abs(x)),
        ),
      addDetail(point, faceDistance) {
        const { x, y } = point;
        if (faceDistance > 0 && y > 0 && Math.abs(x) < NOTCH_HALF_WIDTH) {
          const cell = noise.sampleCells(x, y - Math.abs(x) / NOTCH_SLOPE, 36, 12);
          const potato = smoothStep(0.05, 0.25, cell.borderDistance);
          point.height += 1.2 * potato;
          mixRamp(point, INTERIOR, 1 - potato * (0.6 + 0.4 * cell.value));
          return;
        }
        const bump = smoothStep(0.7, 0.1, noise.sampleCells(x, y, 42, 30).centerDistance);
        const scorch = 0.6 * bump + noise.sampleFractal(x, y, 24, 4);
        point.height += 2.5 * bump;
        mixRamp(point, color, 0.5 + 0.3 * scorch, smoothStep(-0.5, 1.1, scorch));
        mixRamp(point, color, 0.8 + 0.15 * scorch, 0.8 * smoothStep(-12, 22, faceDistance));
      },
    });
    return { ...piece, isUpright: true };
  },
};
