import { blendDistances } from '../../engine/distance';
import { getLength } from '../../engine/math';

const CORNER_RADIUS = 12;

/** The signed distance to an isosceles triangle with rounded corners and its apex toward -y. */
export function getTriangleDistance(
  x: number,
  y: number,
  halfBase: number,
  halfHeight: number,
): number {
  const sideDepth =
    ((y + halfHeight) * halfBase - 2 * halfHeight * getLength(x, CORNER_RADIUS / 2)) /
    getLength(halfBase, 2 * halfHeight);
  return -blendDistances(halfHeight - y, sideDepth, CORNER_RADIUS);
}
