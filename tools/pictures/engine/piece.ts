import type { Color } from './color';
import type { Vector } from './math';

/** One point of a piece. The engine sets `x` and `y`; the piece's paint function sets the rest. */
export type SurfacePoint = Vector &
  Color & {
    /** Pixels above the piece's base. */
    height: number;
    /** 1 for glaze, 0.7 for vegetables, 0.5 for fries, 0.35 for crumb, 0.2 for dough. */
    gloss: number;
    /** How far light bleeds under the surface: about 0.5 for food and 0 for everything else. */
    translucency: number;
    /** For coatings: the offset along the color ramp, about 0.2 on edges and tips. */
    browning: number;
    /** For toppings: 0 on the outline and 1 in the middle of the piece. */
    centrality: number;
    /** For toppings that hide the coating's texture: `height` before the coating was applied. */
    bareHeight: number;
  };

export type Pose = Vector & { rotation: number; scale: number };

/** One solid in its own coordinates, centered on the origin with its length along x. */
export type Piece = {
  halfLength: number;
  halfWidth: number;
  /** How many pixels the piece settles into whatever lies under it. */
  sinkDepth?: number;
  /** True for a piece drawn at an oblique angle, which layouts must not turn upside down. */
  isUpright?: boolean;
  /** Further pieces drawn after this one, posed in its coordinates. */
  parts?: readonly Part[];
  /** Fills in `point` and returns true, or returns false if `point` is outside the piece. */
  paintPoint: (point: SurfacePoint) => boolean;
};

/** A part rests on whatever is under it, or at `elevation` above its parent's base. */
export type Part = { piece: Piece; pose: Pose; elevation?: number };

const ASSEMBLY_SINK_DEPTH = 12;

export function createSurfacePoint(): SurfacePoint {
  return {
    x: 0,
    y: 0,
    height: 0,
    red: 0,
    green: 0,
    blue: 0,
    gloss: 0,
    translucency: 0,
    browning: 0,
    centrality: 0,
    bareHeight: 0,
  };
}

export function setFinish(point: SurfacePoint, gloss: number, translucency: number): void {
  point.gloss = gloss;
  point.translucency = translucency;
}

export function createPose(x = 0, y = 0, rotation = 0, scale = 1): Pose {
  return { x, y, rotation, scale };
}

/** Converts a position from a piece's coordinates to those that `pose` is given in. */
export function transformPosition(pose: Pose, { x, y }: Vector): Vector {
  const cosine = Math.cos(pose.rotation) * pose.scale;
  const sine = Math.sin(pose.rotation) * pose.scale;
  return { x: pose.x + x * cosine - y * sine, y: pose.y + x * sine + y * cosine };
}

export function combinePoses(parent: Pose, child: Pose): Pose {
  const { x, y } = transformPosition(parent, child);
  return createPose(x, y, parent.rotation + child.rotation, parent.scale * child.scale);
}

/** A piece that consists only of `parts`, such as a burger. */
export function createAssembly(parts: readonly Part[]): Piece {
  return {
    halfLength: 0,
    halfWidth: 0,
    sinkDepth: ASSEMBLY_SINK_DEPTH,
    parts,
    paintPoint: () => false,
  };
}

export function createUprightAssembly(parts: readonly Part[]): Piece {
  return { ...createAssembly(parts), isUpright: true };
}
