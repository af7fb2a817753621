import { clampValue, smoothStep, type Vector } from '../../engine/math';
import type { Piece, SurfacePoint } from '../../engine/piece';

/** How much the oblique view compresses the top face along y. */
const TOP_SCALE_Y = 0.76;
const WALL_SLOPE = 0.42;
const BASE_HEIGHT = 8;
const EDGE_RADIUS = 5;
const MAXIMUM_STEP_COUNT = 40;
const RIM_TOLERANCE = 0.05;

/** `depth` runs from 0 at the top of the wall to 1 at its foot. `x` and `y` locate the rim above. */
type WallPosition = Vector & { depth: number };

export type BlockOptions = {
  /** The radius of a circle around the top face. */
  halfSize: number;
  wallHeight: number;
  /** Turns the block about its vertical axis. */
  rotation?: number;
  getDistance: (x: number, y: number) => number;
  /** Receives `point` in the coordinates of `getDistance`. */
  paintTop: (point: SurfacePoint, distance: number) => void;
  paintWall: (point: SurfacePoint, wall: Readonly<WallPosition>) => void;
};

/** An outline extruded downward and seen obliquely, with separate textures on its top and walls. */
export function createBlock(options: BlockOptions): Piece {
  const { halfSize, wallHeight, rotation = 0, getDistance, paintTop, paintWall } = options;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  const wall: WallPosition = { x: 0, y: 0, depth: 0 };

  /** Moves `wall` to the top face's plane, `drop` pixels above `point`, and returns its distance. */
  function projectPoint({ x, y }: Vector, drop: number): number {
    const topY = (y + wallHeight / 2 - drop) / TOP_SCALE_Y;
    wall.x = x * cosine + topY * sine;
    wall.y = topY * cosine - x * sine;
    wall.depth = drop / wallHeight;
    return getDistance(wall.x, wall.y);
  }

  return {
    halfLength: halfSize,
    halfWidth: TOP_SCALE_Y * halfSize + wallHeight / 2,
    sinkDepth: BASE_HEIGHT / 2,
    isUpright: true,
    paintPoint(point) {
      let drop = 0;
      let distance = projectPoint(point, drop);
      for (let stepCount = 0; distance > RIM_TOLERANCE; stepCount++) {
        drop += Math.max(TOP_SCALE_Y * distance, 0.02 * stepCount);
        if (drop > wallHeight || stepCount > MAXIMUM_STEP_COUNT) return false;
        distance = projectPoint(point, drop);
      }
      point.height = BASE_HEIGHT + WALL_SLOPE * (wallHeight - drop);
      point.centrality = clampValue(-distance / (0.4 * halfSize));
      if (drop > 0) {
        paintWall(point, wall);
        return true;
      }
      const { x, y } = point;
      point.x = wall.x;
      point.y = wall.y;
      point.height +=
        EDGE_RADIUS * smoothStep(2 * EDGE_RADIUS, -2 * EDGE_RADIUS, distance) - EDGE_RADIUS / 2;
      paintTop(point, distance);
      point.x = x;
      point.y = y;
      return true;
    },
  };
}
