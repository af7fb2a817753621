import { getDomeProfile } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import type { Piece } from '../../engine/piece';
import type { ShapeContext } from '../types';
import { createBlock, type BlockOptions } from './block';

type ThickCutOptions = Omit<BlockOptions, 'paintTop' | 'paintWall'> & {
  /** How far the top rises above the rim, over a rounded border `bevel` pixels wide. */
  domeHeight: number;
  bevel: number;
  /** Offsets along the color ramp. The top blends from one to the other over its border. */
  topBrowning: number;
  wallBrowning: number;
  /** These paint over the coating. */
  addTopDetail?: BlockOptions['paintTop'];
  addWallDetail?: BlockOptions['paintWall'];
};

/** A coated block with a rounded, browned top and paler walls. */
export function createThickCut(context: ShapeContext, options: ThickCutOptions): Piece {
  const { domeHeight, bevel, topBrowning, wallBrowning, addTopDetail, addWallDetail } = options;
  return createBlock({
    ...options,
    paintTop(point, distance) {
      point.height += domeHeight * getDomeProfile(distance, bevel);
      point.browning =
        wallBrowning + (topBrowning - wallBrowning) * smoothStep(0, -0.5 * bevel, distance);
      context.applyCoating(point);
      addTopDetail?.(point, distance);
    },
    paintWall(point, wall) {
      point.browning = wallBrowning;
      context.applyCoating(point);
      addWallDetail?.(point, wall);
    },
  });
}
