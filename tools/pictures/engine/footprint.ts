import { getLength, type Vector } from './math';
import { createSurfacePoint, type Piece, type SurfacePoint } from './piece';

const STEP_COUNT = 7;

/** The points of a coarse grid that a piece covers, their area, and their extent along y. */
type Footprint = { positions: Vector[]; area: number; width: number };

/** Half the size of the box around `piece` and its parts. */
function measureBounds(piece: Piece): Vector {
  const bounds = { x: piece.halfLength, y: piece.halfWidth };
  for (const { piece: part, pose } of piece.parts ?? []) {
    const { x, y } = measureBounds(part);
    const cosine = Math.cos(pose.rotation) * pose.scale;
    const sine = Math.sin(pose.rotation) * pose.scale;
    bounds.x = Math.max(bounds.x, Math.abs(pose.x) + getLength(x * cosine, y * sine));
    bounds.y = Math.max(bounds.y, Math.abs(pose.y) + getLength(x * sine, y * cosine));
  }
  return bounds;
}

function isCovered(piece: Piece, x: number, y: number, point: SurfacePoint): boolean {
  point.x = x;
  point.y = y;
  if (Math.abs(x) <= piece.halfLength && Math.abs(y) <= piece.halfWidth && piece.paintPoint(point))
    return true;
  return (piece.parts ?? []).some(({ piece: part, pose }) => {
    const cosine = Math.cos(pose.rotation) / pose.scale;
    const sine = Math.sin(pose.rotation) / pose.scale;
    const deltaX = x - pose.x;
    const deltaY = y - pose.y;
    return isCovered(part, deltaX * cosine + deltaY * sine, deltaY * cosine - deltaX * sine, point);
  });
}

export function measureFootprint(piece: Piece): Footprint {
  const point = createSurfacePoint();
  const bounds = measureBounds(piece);
  const stepX = bounds.x / (STEP_COUNT + 0.5);
  const stepY = bounds.y / (STEP_COUNT + 0.5);
  const positions: Vector[] = [];
  for (let column = -STEP_COUNT; column <= STEP_COUNT; column++) {
    for (let row = -STEP_COUNT; row <= STEP_COUNT; row++) {
      if (isCovered(piece, column * stepX, row * stepY, point))
        positions.push({ x: column * stepX, y: row * stepY });
    }
  }
  const offsets = positions.map(({ y }) => y);
  return {
    positions,
    area: positions.length * stepX * stepY,
    width: Math.max(...offsets) - Math.min(...offsets) + stepY,
  };
}
