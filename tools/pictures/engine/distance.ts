// Signed distances to outlines centered on the origin: negative inside, positive outside.
import { clampValue, getLength } from './math';

const TRIANGLE_CORNER_RADIUS = 12;

export function getBoxDistance(
  x: number,
  y: number,
  halfLength: number,
  halfWidth: number,
  cornerRadius: number,
): number {
  const excessX = Math.abs(x) - halfLength + cornerRadius;
  const excessY = Math.abs(y) - halfWidth + cornerRadius;
  if (excessX > 0 && excessY > 0) return getLength(excessX, excessY) - cornerRadius;
  return Math.max(excessX, excessY) - cornerRadius;
}

/** An approximation that is exact along the shorter axis. */
export function getEllipseDistance(x: number, y: number, radiusX: number, radiusY: number): number {
  return (getLength(x / radiusX, y / radiusY) - 1) * Math.min(radiusX, radiusY);
}

/** A smooth minimum: the union of two outlines with a fillet of size `radius`. */
export function blendDistances(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius;
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

/** A quarter-circle edge profile: 0 on the outline and 1 from `bevel` pixels inside it. */
export function getDomeProfile(distance: number, bevel: number): number {
  const remainder = 1 - clampValue(-distance / bevel);
  return Math.sqrt(1 - remainder * remainder);
}

/** The signed distance to a circular sector that opens from the origin toward positive x. */
export function getSectorDistance(x: number, y: number, radius: number, halfAngle: number): number {
  const sideDistance = Math.abs(y) * Math.cos(halfAngle) - x * Math.sin(halfAngle);
  return Math.max(getLength(x, y) - radius, sideDistance);
}

/** The signed distance to an isosceles triangle with rounded corners and its apex toward -y. */
export function getTriangleDistance(
  x: number,
  y: number,
  halfBase: number,
  halfHeight: number,
): number {
  const sideDepth =
    ((y + halfHeight) * halfBase - 2 * halfHeight * getLength(x, TRIANGLE_CORNER_RADIUS / 2)) /
    getLength(halfBase, 2 * halfHeight);
  return -blendDistances(halfHeight - y, sideDepth, TRIANGLE_CORNER_RADIUS);
}
