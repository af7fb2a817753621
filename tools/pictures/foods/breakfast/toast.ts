import { mixRamp } from '../../engine/color';
import {
  blendDistances,
  getBoxDistance,
  getEllipseDistance,
  getTriangleDistance,
} from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { PALETTES } from '../general/palettes';
import type { Coating, Shape } from '../types';

const CRUST_WIDTH = 9;

/** The cut face of bread, browned everywhere but in its pores. */
export const toasted: Coating = {
  raggedness: 1,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 44);
    const grain = noise.sampleFractal(x, y, 4);
    const pore = smoothStep(0.2, 0.7, noise.sampleSmooth(x, y, 10, 7) + 0.5 * grain);
    point.height += swell + 0.4 * grain - 1.6 * pore;
    mixRamp(point, ramp, 0.27 + point.browning + 0.16 * swell - 0.08 * grain - 0.14 * pore);
    setFinish(point, 0.3, 0.6);
  },
};

type ToastOutline = {
  halfLength: number;
  halfWidth: number;
  /** Toppings leave a fraction of this depth bare, so a small value spreads them to the crust. */
  coreDepth: number;
  getDistance: (x: number, y: number) => number;
};

function createToastShape(outline: ToastOutline): Shape {
  return {
    coating: toasted,
    color: PALETTES['pale-golden'],
    createPiece: (context) =>
      createSolid(context, {
        ...outline,
        thickness: 16,
        bevel: 7,
        noiseOffset: 2.5,
        addRelief(point, distance) {
          const crust = smoothStep(-CRUST_WIDTH, -0.4 * CRUST_WIDTH, distance);
          point.browning = 0.48 * crust + 0.26 * smoothStep(-10, -44, distance);
        },
      }),
  };
}

export const TOASTS = {
  toast: createToastShape({
    halfLength: 112,
    halfWidth: 108,
    coreDepth: 34,
    getDistance: (x, y) =>
      blendDistances(
        getBoxDistance(x + 26, y, 84, 88, 18),
        getEllipseDistance(x - 62, y, 48, 106),
        6,
      ),
  }),
  'toast-triangle': createToastShape({
    halfLength: 108,
    halfWidth: 58,
    coreDepth: 40,
    getDistance: (x, y) => getTriangleDistance(x, y, 108, 56),
  }),
  'split-roll': createToastShape({
    halfLength: 124,
    halfWidth: 66,
    coreDepth: 54,
    getDistance: (x, y) => getBoxDistance(x, y, 124, 64, 54),
  }),
};
