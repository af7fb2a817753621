import type { Description } from './description/schema';
import { createCanvas } from './engine/canvas';
import { shadeCanvas } from './engine/shade';
import { composeScene } from './scene/compose-scene';

/** Without supersampling, edges are jagged and compress worse. */
const SAMPLES_PER_PIXEL = 4 / 3;

export type RgbImage = { data: Uint8Array; width: number; height: number };

/** The result depends only on the arguments. */
export function renderPicture(
  description: Description,
  slug: string,
  samplesPerPixel = SAMPLES_PER_PIXEL,
): RgbImage {
  const canvas = createCanvas(samplesPerPixel);
  composeScene(canvas, description, `${slug} ${description.seed}`);
  return { data: shadeCanvas(canvas), width: canvas.columnCount, height: canvas.rowCount };
}
