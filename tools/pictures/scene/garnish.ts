import { getPieceIdAt } from '../engine/canvas';
import { createPose } from '../engine/piece';
import { drawSupportedPiece } from '../engine/stamp';
import type { Garnish } from '../foods/types';
import {
  insetRegion,
  listRegionPositions,
  measureRegion,
  spreadPositions,
  type Stage,
} from '../layouts/region';

const FULL_PLATE_AREA = 340_000;
const EDGE_MARGIN = 20;
const POSITION_JITTER = 7;
/** Up to this count, pieces are spread evenly and all kept, since chance would show. */
const SPARSE_COUNT = 10;
const OFF_FOOD_PROBABILITY = 0.2;

export function scatterGarnish(
  { canvas, random, region }: Stage,
  garnish: Garnish,
  firstFoodId: number,
): void {
  const target = insetRegion(region, EDGE_MARGIN);
  const count = Math.ceil((garnish.count * measureRegion(target).area) / FULL_PLATE_AREA);
  const grid = listRegionPositions(target);
  const positions =
    count <= SPARSE_COUNT
      ? spreadPositions(target, count, random)
      : Array.from({ length: count }, () => random.pickItem(grid)).filter(
          (position) =>
            getPieceIdAt(canvas, position) >= firstFoodId ||
            random.getFloat() < OFF_FOOD_PROBABILITY,
        );
  for (const { x, y } of positions) {
    const pose = createPose(
      x + random.getOffset(POSITION_JITTER),
      y + random.getOffset(POSITION_JITTER),
      random.getAngle(),
      random.getFloat(0.8, 1.2),
    );
    drawSupportedPiece(canvas, garnish.createPiece(random), pose);
  }
}
