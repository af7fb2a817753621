import { getHeightAt } from '../engine/canvas';
import {
  BASE_TONE,
  getBaseColor,
  getColorDistance,
  mixColor,
  mixRamp,
  parseColor,
  type Color,
  type Ramp,
} from '../engine/color';
import { getLength, smoothStep, type Vector } from '../engine/math';
import { Noise } from '../engine/noise';
import { createPose, setFinish, type Piece } from '../engine/piece';
import { drawPiece } from '../engine/stamp';
import { PALETTES } from '../foods/general/palettes';
import type { Stage } from '../layouts/region';
import { CERAMIC_COLORS, createDish } from './vessels/ceramics';

export const DIP_RADIUS = 106;

const SAUCE_RADIUS = DIP_RADIUS - 12;
const SAUCE_LEVEL = 31;
const CUP_SIZE = { radius: DIP_RADIUS, wallWidth: 26, wallHeight: 44 };
const CUP_FOOT_HEIGHT = 8;
const MINIMUM_CUP_CONTRAST = 0.4;
const FLECK_COLORS: ReadonlyMap<Ramp, Color> = new Map([
  [PALETTES.ranch, parseColor('4d7028')],
  [PALETTES.pesto, parseColor('c8c470')],
  [PALETTES.guacamole, parseColor('4d7028')],
  [PALETTES.marinara, parseColor('4a3412')],
  [PALETTES['sweet-chili'], parseColor('701006')],
  [PALETTES['spicy-mayonnaise'], parseColor('a03414')],
]);

function createSwirledSauce(ramp: Ramp, noise: Noise): Piece {
  const fleckColor = FLECK_COLORS.get(ramp);
  return {
    halfLength: SAUCE_RADIUS,
    halfWidth: SAUCE_RADIUS,
    paintPoint(point) {
      const { x, y } = point;
      const radial = getLength(x, y) / SAUCE_RADIUS;
      if (radial > 1) return false;
      const flow = noise.sampleSmooth(x, y, 34);
      const swirl =
        Math.sin(Math.atan2(y, x) + 13 * radial + 2.6 * flow) *
        smoothStep(0, 0.25, radial) *
        smoothStep(1, 0.7, radial);
      point.height = 11 * (1 - radial * radial) + swirl * (2.3 + 1.5 * flow) + 2 * flow;
      mixRamp(point, ramp, BASE_TONE + 0.08 - 0.12 * (swirl + flow));
      if (fleckColor)
        mixColor(point, fleckColor, smoothStep(0.62, 0.8, noise.sampleFractal(x, y, 6)));
      setFinish(point, 0.92, 0.6);
      return true;
    },
  };
}

export function drawDip({ canvas, random }: Stage, center: Vector, ramp: Ramp): void {
  const isPale = getColorDistance(getBaseColor(ramp), CERAMIC_COLORS.white) < MINIMUM_CUP_CONTRAST;
  const cupColor = isPale ? CERAMIC_COLORS.teal : CERAMIC_COLORS.white;
  const baseHeight = getHeightAt(canvas, center) + CUP_FOOT_HEIGHT;
  const pose = createPose(center.x, center.y);
  drawPiece(canvas, createDish(CUP_SIZE, cupColor, random), pose, baseHeight);
  drawPiece(canvas, createSwirledSauce(ramp, new Noise(random)), pose, baseHeight + SAUCE_LEVEL);
}
