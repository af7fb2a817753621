import type { Canvas } from '../../engine/canvas';
import { mixColor, type Color } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { Noise } from '../../engine/noise';
import { createPose, setFinish, type SurfacePoint } from '../../engine/piece';
import type { Random } from '../../engine/random';
import { drawPiece } from '../../engine/stamp';
import type { Region } from '../../layouts/region';

/** One container. Food lies on `floor`; a filling reaches the walls of `interior` at `fillHeight`. */
export type Compartment = { floor: Region; interior: Region; fillHeight: number };

export type Vessel = {
  /** The colors that the seed chooses from. */
  colors: readonly Color[];
  drawVessel: (canvas: Canvas, color: Color, random: Random) => Compartment[];
};

/** Vessels stand above the cloth's highest fold. */
export const VESSEL_BASE_HEIGHT = 18;

const ROTATION_LIMIT = 0.09;

type TrayOptions = {
  colors: readonly Color[];
  halfLength: number;
  halfWidth: number;
  cornerRadius: number;
  /** The distance from the outline to the floor. */
  rimWidth: number;
  wallHeight: number;
  gloss: number;
  /** `point` already has the vessel's color. Returns false to leave a hole. */
  paintSurface: (point: SurfacePoint, distance: number, noise: Noise) => boolean;
};

/** Any rectangular vessel. */
export function createTray(options: TrayOptions): Vessel {
  const { colors, halfLength, halfWidth, cornerRadius, rimWidth, wallHeight, gloss, paintSurface } =
    options;
  const getDistance = (x: number, y: number) =>
    getBoxDistance(x, y, halfLength, halfWidth, cornerRadius);
  return {
    colors,
    drawVessel(canvas, color, random) {
      const noise = new Noise(random);
      const rotation = random.getOffset(ROTATION_LIMIT);
      const paintPoint = (point: SurfacePoint) => {
        const distance = getDistance(point.x, point.y);
        mixColor(point, color);
        setFinish(point, gloss, 0);
        return distance < 0 && paintSurface(point, distance, noise);
      };
      drawPiece(
        canvas,
        { halfLength, halfWidth, paintPoint },
        createPose(0, 0, rotation),
        VESSEL_BASE_HEIGHT,
      );
      const cosine = Math.cos(rotation);
      const sine = Math.sin(rotation);
      const createRegion =
        (margin: number): Region =>
        ({ x, y }) =>
          getDistance(x * cosine + y * sine, y * cosine - x * sine) + margin;
      return [
        {
          floor: createRegion(rimWidth),
          interior: createRegion(0.55 * rimWidth),
          fillHeight: VESSEL_BASE_HEIGHT + 0.45 * wallHeight,
        },
      ];
    },
  };
}
