import type { Canvas } from '../../engine/canvas';
import { mixColor, parseColor, scaleColor, type Color } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { getLength, smoothStep, type Vector } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, setFinish, type Piece } from '../../engine/piece';
import type { Random } from '../../engine/random';
import { drawPiece } from '../../engine/stamp';
import { createCircleRegion } from '../../layouts/region';
import { VESSEL_BASE_HEIGHT, type Vessel } from './vessel';

export const CERAMIC_COLORS = {
  white: parseColor('f0ebe2'),
  cream: parseColor('e8dcc4'),
  gray: parseColor('d2cfc8'),
  sky: parseColor('9cadb6'),
  sage: parseColor('8aa498'),
  teal: parseColor('38626a'),
  navy: parseColor('303f4e'),
  black: parseColor('2c3034'),
};

const UNGLAZED_CLAY = parseColor('8a6c4c');
const LIP_WIDTH = 5;

type DishSize = { radius: number; wallWidth: number; wallHeight: number };

export function createDish(size: DishSize, color: Color, random: Random): Piece {
  const { radius, wallWidth, wallHeight } = size;
  const noise = new Noise(random);
  const glazeVariation = 0.04 + 0.22 * (1 - color.green) ** 4;
  return {
    halfLength: radius,
    halfWidth: radius,
    paintPoint(point) {
      const { x, y } = point;
      const distance = getLength(x, y) - radius;
      if (distance > 0) return false;
      const speckle = smoothStep(0.72, 0.9, noise.sampleSmooth(x, y, 2.7));
      point.height =
        wallHeight * smoothStep(-wallWidth, -4, distance) +
        LIP_WIDTH * getDomeProfile(distance, LIP_WIDTH);
      mixColor(point, color);
      scaleColor(point, 1 + glazeVariation * noise.sampleSmooth(x, y, 70));
      mixColor(point, UNGLAZED_CLAY, Math.max(0.85 * smoothStep(-6, -1, distance), 0.5 * speckle));
      setFinish(point, 0.5, 0);
      return true;
    },
  };
}

export function createDishSet(
  size: DishSize,
  floorRadius: number,
  centers: readonly Vector[],
): Vessel {
  return {
    colors: Object.values(CERAMIC_COLORS),
    drawVessel: (canvas: Canvas, color, random) =>
      centers.map((center) => {
        drawPiece(
          canvas,
          createDish(size, color, random),
          createPose(center.x, center.y),
          VESSEL_BASE_HEIGHT,
        );
        return {
          floor: createCircleRegion(center, floorRadius),
          interior: createCircleRegion(center, size.radius - 0.5 * size.wallWidth),
          fillHeight: VESSEL_BASE_HEIGHT + 0.5 * size.wallHeight,
        };
      }),
  };
}

export const FRAME_CENTER = [{ x: 0, y: 0 }];

export const plate = createDishSet(
  { radius: 415, wallWidth: 70, wallHeight: 24 },
  352,
  FRAME_CENTER,
);
export const bowl = createDishSet(
  { radius: 395, wallWidth: 90, wallHeight: 60 },
  335,
  FRAME_CENTER,
);
export const ramekin = createDishSet(
  { radius: 305, wallWidth: 44, wallHeight: 60 },
  255,
  FRAME_CENTER,
);
export const ramekins = createDishSet({ radius: 176, wallWidth: 30, wallHeight: 52 }, 140, [
  { x: -178, y: -160 },
  { x: 186, y: -108 },
  { x: -44, y: 176 },
]);
