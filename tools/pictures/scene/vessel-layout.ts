import type { Vector } from '../engine/math';
import type { Random } from '../engine/random';
import { createCircleRegion, measureRegion, subtractRegion, type Region } from '../layouts/region';
import { ROW_ROTATION } from '../layouts/rows';
import { CITRUS_RADIUS } from './citrus';
import { DIP_RADIUS } from './dip';

/** How far beyond the floor's center the side starts, as a fraction of the floor's depth. */
const SIDE_OFFSET = 0.04;
const SIDE_OVERLAP = 116;
const SIDE_CORNER_RADIUS = 110;
/** The fraction of an accessory's radius that stays on the floor; the rest lies on the rim. */
const ACCESSORY_INSET = 0.8;
/** Accessories stay this close to the vertical center line, so that a square crop keeps them. */
const SQUARE_CROP_HALF_SIZE = 356;
const SEARCH_STEP = 4;
const CUTOUT_CENTER_SCALE = 1.3;

type VesselLayout = {
  dipCenter: Vector;
  citrusCenter: Vector;
  /** The floor without the dip. */
  openRegion: Region;
  foodRegion: Region;
  sideRegion: Region;
};

/** Moves a circle from the floor's center toward `angle` until it reaches the edge. */
function findEdgePosition(floor: Region, angle: number, radius: number): Vector {
  const position = measureRegion(floor).center;
  while (
    floor(position) < -ACCESSORY_INSET * radius &&
    Math.abs(position.x) + radius < SQUARE_CROP_HALF_SIZE
  ) {
    position.x += SEARCH_STEP * Math.cos(angle);
    position.y += SEARCH_STEP * Math.sin(angle);
  }
  return position;
}

/** Also removes the region behind the circle, where a piece would be isolated in a corner. */
function reserveCircle(region: Region, center: Vector, radius: number): Region {
  const cutoutCenter = { x: CUTOUT_CENTER_SCALE * center.x, y: CUTOUT_CENTER_SCALE * center.y };
  const withoutCircle = subtractRegion(region, createCircleRegion(center, radius));
  return subtractRegion(withoutCircle, createCircleRegion(cutoutCenter, radius));
}

/** Divides a vessel's floor between the food, the side, the dip and the citrus wedges. */
export function planFloor(
  floor: Region,
  contents: { hasDip: boolean; hasCitrus: boolean; hasSide: boolean },
  random: Random,
): VesselLayout {
  const { hasDip, hasCitrus, hasSide } = contents;
  const { center, depth } = measureRegion(floor);
  // Rows rise to the right, which leaves the upper left and lower right free, unless a side is there.
  const flip = random.pickItem([0, Math.PI]);
  const dipAngle = hasSide ? 0.16 : flip + random.getFloat(0.6, 0.85);
  const citrusAngle = hasSide ? 2.35 : dipAngle + Number(hasDip) * 0.78;
  const dipCenter = findEdgePosition(floor, dipAngle, DIP_RADIUS);
  const citrusCenter = findEdgePosition(floor, citrusAngle, CITRUS_RADIUS);

  const openRegion = hasDip ? reserveCircle(floor, dipCenter, DIP_RADIUS + 4) : floor;
  const freeRegion = hasCitrus
    ? reserveCircle(openRegion, citrusCenter, CITRUS_RADIUS - 4)
    : openRegion;
  const getSideDepth: Region = ({ x, y }) =>
    (y - center.y) * Math.cos(ROW_ROTATION) -
    (x - center.x) * Math.sin(ROW_ROTATION) -
    SIDE_OFFSET * depth;
  return {
    dipCenter,
    citrusCenter,
    openRegion,
    foodRegion: hasSide
      ? subtractRegion(freeRegion, (position) => SIDE_OVERLAP - getSideDepth(position))
      : freeRegion,
    sideRegion: subtractRegion(openRegion, getSideDepth, SIDE_CORNER_RADIUS),
  };
}
