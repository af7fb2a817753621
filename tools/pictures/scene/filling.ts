import type { Canvas } from '../engine/canvas';
import { smoothStep } from '../engine/math';
import { createPose } from '../engine/piece';
import type { Random } from '../engine/random';
import { drawPiece } from '../engine/stamp';
import { createShapeContext, type Finish } from '../foods/food-pieces';
import { createSolid } from '../foods/builders/solid';
import { FULL_FRAME } from '../layouts/region';
import type { Compartment } from './vessels/vessel';

/** The scale that coatings are tuned for. */
const TEXTURE_SCALE = 1.6;

/** Fills the compartment from wall to wall, as a frittata, gratin or crumble does. */
export function drawFilling(
  canvas: Canvas,
  compartment: Compartment,
  filling: Finish,
  random: Random,
): void {
  const scenePosition = { x: 0, y: 0 };
  const piece = createSolid(createShapeContext(filling, 0, random), {
    ...FULL_FRAME,
    thickness: 9,
    bevel: 26,
    noiseOffset: 1,
    coreDepth: 50,
    getDistance(x, y) {
      scenePosition.x = x * TEXTURE_SCALE;
      scenePosition.y = y * TEXTURE_SCALE;
      return compartment.interior(scenePosition) / TEXTURE_SCALE;
    },
    addRelief(point, distance) {
      point.browning = 0.3 * smoothStep(-22, 0, distance);
    },
  });
  drawPiece(canvas, piece, createPose(0, 0, 0, TEXTURE_SCALE), compartment.fillHeight - 8);
}
