// Signed distances to outlines centered on the origin: negative inside, positive outside.
import { clampValue, getLength } from './math';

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
