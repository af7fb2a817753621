import { blurBuffer } from './blur';
import type { Canvas } from './canvas';
import { getLength } from './math';

/** Rays from across a wide window: columns moved per row, and height lost per pixel traveled. */
const WINDOW_RAYS = [
  { shift: 0.25, slope: 0.66 },
  { shift: 0.4, slope: 1.06 },
  { shift: 0.62, slope: 0.78 },
  { shift: 0.88, slope: 1.26 },
  { shift: 1.18, slope: 0.68 },
  { shift: 1.55, slope: 0.94 },
];
const PENUMBRA_DEPTH = 4;
const ROW_PADDING = 3;
const OCCLUSION_SCALES = [
  { radius: 3, strength: 0.13 },
  { radius: 9, strength: 0.085 },
  { radius: 28, strength: 0.03 },
];

/** Sweeps one ray direction down the rows, carrying the height of the shadow's upper surface. */
function addRayLight(canvas: Canvas, shift: number, slope: number, visibility: Float32Array): void {
  const { columnCount, rowCount, heights } = canvas;
  const dropPerRow = (getLength(shift, 1) * slope) / canvas.samplesPerPixel;
  const wholeShift = Math.floor(shift) | 0;
  const partialShift = shift - wholeShift;
  const rayWeight = 1 / WINDOW_RAYS.length;
  const shadowHeights = new Float32Array(columnCount + ROW_PADDING);
  for (let row = 0; row < rowCount; row++) {
    // Right to left, so that the upstream entries still hold the previous row.
    for (let column = columnCount - 1; column >= 0; column--) {
      const index = row * columnCount + column;
      const upstream = column + ROW_PADDING - wholeShift;
      const shadowHeight =
        (shadowHeights[upstream] ?? 0) * (1 - partialShift) +
        (shadowHeights[upstream - 1] ?? 0) * partialShift -
        dropPerRow;
      const height = heights[index] ?? 0;
      const depth = shadowHeight > height ? shadowHeight - height : 0;
      shadowHeights[column + ROW_PADDING] = height + depth;
      if (depth < PENUMBRA_DEPTH) {
        visibility[index] = (visibility[index] ?? 0) + (1 - depth / PENUMBRA_DEPTH) * rayWeight;
      }
    }
  }
}

/** The fraction of the window that each sample sees, from 0 to 1. */
export function computeWindowVisibility(canvas: Canvas): Float32Array {
  const visibility = new Float32Array(canvas.heights.length);
  for (const { shift, slope } of WINDOW_RAYS) addRayLight(canvas, shift, slope, visibility);
  return visibility;
}

function addOcclusion(
  canvas: Canvas,
  radius: number,
  strength: number,
  occlusion: Float32Array,
): void {
  const { heights } = canvas;
  const surroundingHeights = blurBuffer(canvas, heights, radius);
  for (let index = 0; index < heights.length; index++) {
    const depth = (surroundingHeights[index] ?? 0) - (heights[index] ?? 0);
    if (depth > 0) occlusion[index] = (occlusion[index] ?? 0) + depth * strength;
  }
}

/** How far each sample lies below its surroundings: 0 in the open, above 1 in crevices. */
export function computeOcclusion(canvas: Canvas): Float32Array {
  const occlusion = new Float32Array(canvas.heights.length);
  for (const { radius, strength } of OCCLUSION_SCALES)
    addOcclusion(canvas, radius, strength, occlusion);
  return occlusion;
}
