import { mixColor, parseRamp, type Color } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { createPose, setFinish, type Piece } from '../../engine/piece';
import { drawBackdrop } from '../../engine/stamp';
import { createDishSet, FRAME_CENTER } from './ceramics';
import type { Vessel } from './vessel';

const PAN_SIZE = { radius: 350, wallWidth: 40, wallHeight: 56 };
const HANDLE_OFFSET = 366;
const HANDLE_ANGLE = -0.5;

function createHandle(color: Color): Piece {
  return {
    halfLength: 76,
    halfWidth: 106,
    paintPoint(point) {
      const distance = Math.abs(getBoxDistance(point.x, point.y, 58, 88, 50)) - 16;
      if (distance > 0) return false;
      point.height = PAN_SIZE.wallHeight + 12 * getDomeProfile(distance, 14);
      mixColor(point, color);
      setFinish(point, 0.6, 0);
      return true;
    },
  };
}

/** A round iron pan with two loop handles. */
export const pan: Vessel = {
  colors: parseRamp('343436'),
  drawVessel(canvas, color, random) {
    const compartments = createDishSet(PAN_SIZE, 312, FRAME_CENTER).drawVessel(
      canvas,
      color,
      random,
    );
    for (const offset of [-HANDLE_OFFSET, HANDLE_OFFSET]) {
      const pose = createPose(
        offset * Math.cos(HANDLE_ANGLE),
        offset * Math.sin(HANDLE_ANGLE),
        HANDLE_ANGLE,
      );
      drawBackdrop(canvas, createHandle(color), pose);
    }
    return compartments;
  },
};
