import { blurBuffer } from './blur';
import type { Canvas } from './canvas';
import { clampValue, smoothStep } from './math';
import { computeOcclusion, computeWindowVisibility } from './shadows';

type Direction = { x: number; y: number; z: number };

const KEY_LIGHT: Direction = { x: -0.51, y: -0.63, z: 0.585 };
const WINDOW: Direction = { x: -0.46, y: -0.57, z: 0.68 };
const REFLECTOR: Direction = { x: 0.75, y: 0.2, z: 0.63 };
const LIGHT_WRAP = 0.08;
const VESSEL_SHADOW_BLUR_RADIUS = 4;

/** The light arriving at each sample, before it is multiplied by the surface color. */
type Lighting = { diffuse: Float32Array; specular: Float32Array; ambient: Float32Array };

/** Uses only neighbors of the same piece, so that a piece's outline does not read as a cliff. */
function computeSlopes(
  { heights, pieceIds, samplesPerPixel }: Canvas,
  stride: number,
): Float32Array {
  const slopes = new Float32Array(heights.length);
  for (let index = stride; index < heights.length - stride; index++) {
    const before = pieceIds[index - stride] === pieceIds[index] ? index - stride : index;
    const after = pieceIds[index + stride] === pieceIds[index] ? index + stride : index;
    const rise = ((heights[after] ?? 0) - (heights[before] ?? 0)) * samplesPerPixel;
    slopes[index] = after - before > stride ? rise / 2 : rise;
  }
  return slopes;
}

function getDotProduct(first: Direction, second: Direction): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** The cosine between `light` and the vertical view ray mirrored about `normal`. */
function getMirrorAlignment(normal: Direction, light: Direction): number {
  return 2 * normal.z * getDotProduct(normal, light) - light.z;
}

function getSpecularLight(normal: Direction, gloss: number, visibility: number): number {
  const alignment = getMirrorAlignment(normal, WINDOW);
  const highlight = 0.8 * gloss * gloss * gloss * smoothStep(0.92, 0.985, alignment);
  const sheen = smoothStep(0.55, 1, alignment);
  const bounce = smoothStep(0.85, 0.97, getMirrorAlignment(normal, REFLECTOR));
  return (highlight + 0.07 * gloss * sheen * sheen) * visibility + 0.045 * gloss * gloss * bounce;
}

export function computeLighting(canvas: Canvas): Lighting {
  const sampleCount = canvas.heights.length;
  const sharpVisibility = computeWindowVisibility(canvas);
  const softVisibility = blurBuffer(canvas, sharpVisibility, VESSEL_SHADOW_BLUR_RADIUS);
  const occlusion = computeOcclusion(canvas);
  const slopesX = computeSlopes(canvas, 1);
  const slopesY = computeSlopes(canvas, canvas.columnCount);
  const diffuse = new Float32Array(sampleCount);
  const specular = new Float32Array(sampleCount);
  const ambient = new Float32Array(sampleCount);
  const normal: Direction = { x: 0, y: 0, z: 1 };

  for (let index = 0; index < sampleCount; index++) {
    const slopeX = slopesX[index] ?? 0;
    const slopeY = slopesY[index] ?? 0;
    normal.z = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    normal.x = -slopeX * normal.z;
    normal.y = -slopeY * normal.z;
    const isFood = (canvas.translucencies[index] ?? 0) > 0;
    const visibility = (isFood ? sharpVisibility : softVisibility)[index] ?? 0;
    const openness = 1 / (1 + (occlusion[index] ?? 0));
    const incidence = clampValue(
      (getDotProduct(normal, KEY_LIGHT) + LIGHT_WRAP) / (1 + LIGHT_WRAP),
    );
    const direct = incidence * (0.08 + 0.92 * visibility) * (0.4 + 0.6 * openness);
    diffuse[index] = isFood ? direct : 0.84 * direct + 0.13 * openness;
    specular[index] = getSpecularLight(normal, canvas.glosses[index] ?? 0, visibility);
    ambient[index] = openness * (0.55 + 0.45 * normal.z);
  }
  return { diffuse, specular, ambient };
}
