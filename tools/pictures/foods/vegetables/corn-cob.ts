import { mixRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { clampValue, getFraction, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const KERNEL_LENGTH = 13;
const ROWS_PER_RADIAN = 2.6;
const HALF_LENGTH = 180;
const HALF_WIDTH = 48;

export const cornCob: Shape = {
  coating: fresh,
  color: PALETTES.yellow,
  createPiece: ({ noise, applyCoating }) => ({
    halfLength: HALF_LENGTH,
    halfWidth: HALF_WIDTH,
    sinkDepth: 12,
    paintPoint(point) {
      const { x, y } = point;
      const radius = HALF_WIDTH * (1 - 0.34 * smoothStep(-20, 220, x));
      const distance = getBoxDistance(x, y, HALF_LENGTH, radius, 0.6 * radius);
      if (distance > 0) return false;
      const row =
        ROWS_PER_RADIAN * Math.asin(0.96 * clampValue(y / radius, -1, 1)) +
        0.22 * noise.sampleSmooth(x, y, 70);
      const column = x / KERNEL_LENGTH + noise.sampleSmooth(x, 50 * Math.floor(row), 80, 23);
      const kernelDistance = getBoxDistance(
        getFraction(column) - 0.5,
        getFraction(row) - 0.5,
        0.52,
        0.52,
        0.34,
      );
      const dome = getDomeProfile(kernelDistance, 0.5);
      if (distance > 3 * (dome - 1)) return false;
      // Sampling once per kernel makes each one toast on its own.
      const kernelHeat = noise.sampleSmooth(Math.floor(column), Math.floor(row), 0.77);
      const scorch =
        (noise.sampleSmooth(x, y, 64, 34) + 0.3 * kernelHeat + 0.22) * (0.6 + 0.4 * dome);
      point.height = 10 + 0.7 * radius * getDomeProfile(distance, radius) + 4 * dome;
      point.browning = 0.24 - 0.34 * dome + 0.08 * kernelHeat;
      point.centrality = -distance / radius;
      applyCoating(point);
      mixRamp(point, PALETTES.char, 0.85 * scorch, smoothStep(0, 0.6, scorch));
      setFinish(point, 0.85, 0.7);
      return true;
    },
  }),
};
