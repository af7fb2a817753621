import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createBlock } from '../builders/block';
import { createLayeredShape } from '../builders/layers';
import { createRound } from '../builders/round';
import { PALETTES } from '../general/palettes';
import { fineShred } from '../general/shapes/fine-cuts';
import type { Shape } from '../types';
import { scorchedCustard, toastedCoconut } from './textures';

const CUP_RADIUS = 92;
const CUP_WALL_HEIGHT = 52;
const RIM_WIDTH = 9;
const COCONUT_RADIUS = 76;
const PORCELAIN = parseRamp('fcfaf4 d8d4cc');

/** A fluted ramekin seen obliquely. The coating and color apply to its contents. */
const filledRamekin: Shape = {
  coating: scorchedCustard,
  color: parseRamp('f8dc90 e8b058 c87c30 9c5420'),
  createPiece: ({ applyCoating }) =>
    createBlock({
      halfSize: CUP_RADIUS + 2,
      wallHeight: CUP_WALL_HEIGHT,
      getDistance: (x, y) => getLength(x, y) - CUP_RADIUS,
      paintTop(point, distance) {
        if (distance > -RIM_WIDTH) {
          point.height += 3 * Math.sin((-Math.PI * distance) / RIM_WIDTH);
          mixRamp(point, PORCELAIN, 0);
          setFinish(point, 0.7, 0);
          return;
        }
        point.height -= 5;
        point.browning = 0.3 * smoothStep(-RIM_WIDTH, -30, distance) - 0.16;
        applyCoating(point);
      },
      paintWall(point, { x, y, depth }) {
        const flute = Math.sin(40 * Math.atan2(x, y)) * smoothStep(0.14, 0.26, depth);
        point.height += 0.9 * flute;
        mixRamp(point, PORCELAIN, 0.3 * depth - 0.2 * flute);
        setFinish(point, 0.7, 0);
      },
    }),
};

/** A ramekin of custard under a pinch of fried shallots. */
export const shallotCustard = createLayeredShape(filledRamekin, [
  {
    foods: [{ shape: fineShred, color: parseRamp('c8782c 8c4018 5c2810'), count: 46, size: 0.24 }],
    centerY: -CUP_WALL_HEIGHT / 2,
    radiusX: 28,
    radiusY: 18,
    elevation: 30,
  },
]);

/** Half a coconut, cut side up. The coating and color apply to its husk. */
export const coconutHalf: Shape = {
  coating: toastedCoconut,
  color: PALETTES.brown.slice(1),
  createPiece: (context) => ({
    ...createRound(context, {
      radius: COCONUT_RADIUS,
      thickness: 18,
      bevel: 30,
      addDetail(point) {
        const { x, y } = point;
        const grain = context.noise.sampleFractal(x, y, 12);
        const faceDistance = getEllipseDistance(x, y + 13, 66, 55) + 1.2 * grain;
        if (faceDistance > 0) return;
        const hollow = getDomeProfile(faceDistance + 13, 42);
        point.height = 42 + 0.4 * grain - 22 * hollow;
        mixRamp(point, PORCELAIN, 0.2 * hollow);
        setFinish(point, 0.4, 0.6);
      },
    }),
    isUpright: true,
  }),
};
