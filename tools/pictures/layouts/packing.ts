import { PICTURE_HEIGHT, PICTURE_WIDTH } from '../engine/canvas';
import { measureFootprint } from '../engine/footprint';
import { clampValue, getLength, type Vector } from '../engine/math';
import { createPose, transformPosition, type Piece, type Pose } from '../engine/piece';
import type { Stage } from './region';

const ATTEMPTS_PER_ROUND = 12;
const POSITION_JITTER = 16;
const ROTATION_JITTER = 0.3;
/** Costs per footprint point and pixel, relative to 1 for a point shared with another piece. */
const OVERHANG_COST = 0.25;
const DRIFT_COST = 0.0004;
/** Lower layers count as partly occupied, so that upper pieces bridge their gaps. */
const LOWER_LAYER_WEIGHT = 0.5;

export type Placement = { piece: Piece; pose: Pose };

type Item = Placement & { origin: Vector; footprint: Vector[]; pointSpacing: number };

/** Counts the footprint points in each cell of a coarse grid over the frame. */
function createOccupancyGrid(cellSize: number) {
  const columnCount = Math.ceil(PICTURE_WIDTH / cellSize);
  const rowCount = Math.ceil(PICTURE_HEIGHT / cellSize);
  const counts = new Float32Array(columnCount * rowCount);
  const getIndex = ({ x, y }: Vector) =>
    clampValue(Math.floor(y / cellSize + rowCount / 2), 0, rowCount - 1) * columnCount +
    clampValue(Math.floor(x / cellSize + columnCount / 2), 0, columnCount - 1);
  const getCount = (position: Vector) => counts[getIndex(position)] ?? 0;
  const addFootprint = (footprint: readonly Vector[], pose: Pose, delta: number) => {
    for (const offset of footprint) {
      const position = transformPosition(pose, offset);
      counts[getIndex(position)] = getCount(position) + delta;
    }
  };
  return { getCount, addFootprint };
}

function createItem({ piece, pose }: Placement): Item {
  const { positions, area } = measureFootprint(piece);
  return {
    piece,
    pose,
    origin: pose,
    footprint: positions,
    pointSpacing: pose.scale * Math.sqrt(area / positions.length),
  };
}

/** Moves and turns the pieces of one layer to reduce their overlap and their overhang. */
export function packLayer(
  { random, region }: Stage,
  placements: readonly Placement[],
  options: { lowerLayers: readonly Placement[]; roundCount: number; overlapCost: number },
): Placement[] {
  if (placements.length === 0) return [];
  const items = placements.map(createItem);
  const grid = createOccupancyGrid(Math.max(...items.map(({ pointSpacing }) => pointSpacing)));
  for (const { footprint, pose } of items) grid.addFootprint(footprint, pose, 1);
  for (const { footprint, pose } of options.lowerLayers.map(createItem)) {
    grid.addFootprint(footprint, pose, LOWER_LAYER_WEIGHT);
  }

  function getCost({ footprint, origin }: Item, pose: Pose): number {
    let cost = DRIFT_COST * footprint.length * getLength(pose.x - origin.x, pose.y - origin.y);
    for (const offset of footprint) {
      const position = transformPosition(pose, offset);
      cost +=
        options.overlapCost * grid.getCount(position) +
        OVERHANG_COST * Math.max(0, region(position));
    }
    return cost;
  }

  for (let round = 0; round < options.roundCount; round++) {
    for (const item of items) {
      grid.addFootprint(item.footprint, item.pose, -1);
      let lowestCost = getCost(item, item.pose);
      for (let attempt = 0; attempt < ATTEMPTS_PER_ROUND; attempt++) {
        const { x, y, rotation, scale } = item.pose;
        const turn = item.piece.isUpright
          ? 0
          : random.getOffset(attempt % 2 === 0 ? Math.PI : ROTATION_JITTER);
        const pose = createPose(
          x + random.getOffset(POSITION_JITTER),
          y + random.getOffset(POSITION_JITTER),
          rotation + turn,
          scale,
        );
        const cost = getCost(item, pose);
        if (cost >= lowestCost) continue;
        lowestCost = cost;
        item.pose = pose;
      }
      grid.addFootprint(item.footprint, item.pose, 1);
    }
  }
  return items;
}
