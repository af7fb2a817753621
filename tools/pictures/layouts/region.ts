import { PICTURE_HEIGHT, PICTURE_WIDTH, type Canvas } from '../engine/canvas';
import { blendDistances } from '../engine/distance';
import { getLength, sumValues, type Vector } from '../engine/math';
import type { Random } from '../engine/random';
import type { SizedPiece } from '../foods/food-pieces';

/** An area of the scene, as the signed distance to its border: negative inside. */
export type Region = (position: Vector) => number;

/** Where to draw, and the random source to draw with. */
export type Stage = { canvas: Canvas; random: Random; region: Region };

/** Scales `pieces` to suit the stage's region and draws them in it. */
export type Layout = (stage: Stage, pieces: readonly SizedPiece[]) => void;

/** The bounds of a piece that is painted in scene coordinates. */
export const FULL_FRAME = { halfLength: PICTURE_WIDTH / 2, halfWidth: PICTURE_HEIGHT / 2 };

const GRID_SPACING = 14;
const RELAXATION_COUNT = 14;

export function createCircleRegion(center: Vector, radius: number): Region {
  return ({ x, y }) => getLength(x - center.x, y - center.y) - radius;
}

export function insetRegion(region: Region, margin: number): Region {
  return (position) => region(position) + margin;
}

export function subtractRegion(region: Region, removed: Region, cornerRadius = 1): Region {
  return (position) => -blendDistances(-region(position), removed(position), cornerRadius);
}

export function listRegionPositions(region: Region, spacing = GRID_SPACING): Vector[] {
  const positions: Vector[] = [];
  for (let y = -FULL_FRAME.halfWidth; y <= FULL_FRAME.halfWidth; y += spacing) {
    for (let x = -FULL_FRAME.halfLength; x <= FULL_FRAME.halfLength; x += spacing) {
      if (region({ x, y }) < 0) positions.push({ x, y });
    }
  }
  return positions;
}

function getCentroid(positions: readonly Vector[]): Vector {
  return {
    x: sumValues(positions.map(({ x }) => x)) / positions.length,
    y: sumValues(positions.map(({ y }) => y)) / positions.length,
  };
}

/** `depth` is the radius of the largest circle that fits in the region. */
export function measureRegion(region: Region): { area: number; center: Vector; depth: number } {
  const positions = listRegionPositions(region);
  return {
    area: positions.length * GRID_SPACING ** 2,
    center: getCentroid(positions),
    depth: -Math.min(...positions.map(region)),
  };
}

function findNearest<Candidate extends Vector>(
  candidates: readonly Candidate[],
  { x, y }: Vector,
): Candidate | undefined {
  let nearest: Candidate | undefined;
  let nearestSquaredDistance = Infinity;
  for (const candidate of candidates) {
    const squaredDistance = (candidate.x - x) ** 2 + (candidate.y - y) ** 2;
    if (squaredDistance >= nearestSquaredDistance) continue;
    nearest = candidate;
    nearestSquaredDistance = squaredDistance;
  }
  return nearest;
}

/** Spreads `count` positions evenly but irregularly over the region, by Lloyd relaxation. */
export function spreadPositions(region: Region, count: number, random: Random): Vector[] {
  const grid = listRegionPositions(region);
  const getGridSlice = (index: number) =>
    grid.slice(
      Math.floor((index * grid.length) / count),
      Math.ceil(((index + 1) * grid.length) / count),
    );
  let centers = Array.from({ length: count }, (_, index) => random.pickItem(getGridSlice(index)));
  for (let iteration = 0; iteration < RELAXATION_COUNT; iteration++) {
    const clusters = centers.map((center) => ({ x: center.x, y: center.y, members: [center] }));
    for (const position of grid) findNearest(clusters, position)?.members.push(position);
    centers = clusters.map(({ members }) => getCentroid(members));
  }
  return random.shuffleItems(centers);
}
