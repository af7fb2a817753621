import { mixRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { paintSpinachFilling } from '../builders/spinach-filling';
import { createThickCut } from '../builders/thick-cut';
import { PALETTES } from '../general/palettes';
import { paintMuscle } from '../meat/cut-faces';
import type { Shape } from '../types';
import { cutlet } from './cutlet';

const SPINACH_BIAS = 0.22;

/** A breast with its filling bulging from a pocket along one side. */
export const stuffedBreast: Shape = {
  ...cutlet,
  createPiece(context) {
    const { noise } = context;
    return cutlet.createPiece({
      ...context,
      applyCoating(point) {
        context.applyCoating(point);
        const { x, y } = point;
        const pocketDistance =
          getEllipseDistance(x + 20, y + 0.0018 * x * x + 0.1 * x - 56, 112, 21) +
          4 * noise.sampleSmooth(x, y, 18);
        point.height += 4 * smoothStep(18, 2, Math.abs(pocketDistance - 3));
        mixRamp(point, PALETTES['white-meat'], 0.3, smoothStep(5, 2, pocketDistance));
        if (pocketDistance < 0) paintSpinachFilling(point, noise, SPINACH_BIAS);
      },
    });
  },
};

/** A thick slice of a stuffed breast: white meat around the filling. */
export const stuffedSlice: Shape = {
  ...cutlet,
  createPiece(context) {
    const { noise } = context;
    return createThickCut(context, {
      halfSize: 80,
      wallHeight: 22,
      rotation: -0.3,
      domeHeight: 2,
      bevel: 8,
      topBrowning: 0.14,
      wallBrowning: 0.14,
      getDistance: (x, y) =>
        getEllipseDistance(x, y - 0.002 * x * x, 74, 56) + 3 * noise.sampleSmooth(x, y, 40),
      addTopDetail(point, distance) {
        if (distance > -5) return;
        point.height = point.bareHeight;
        if (distance + 5 * noise.sampleSmooth(point.x, point.y, 20) < -24)
          paintSpinachFilling(point, noise, SPINACH_BIAS);
        else paintMuscle(point, noise, PALETTES['white-meat'], 0.5 * smoothStep(-14, -4, distance));
      },
    });
  },
};
