import { clampValue, type Vector } from './math';

/** Scene coordinates are output pixels, with the origin at the center and y pointing down. */
export const PICTURE_WIDTH = 960;
export const PICTURE_HEIGHT = 720;

/** The unlit scene: one value per sample in each buffer, row by row. */
export type Canvas = {
  readonly samplesPerPixel: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly heights: Float32Array;
  readonly reds: Float32Array;
  readonly greens: Float32Array;
  readonly blues: Float32Array;
  readonly glosses: Float32Array;
  readonly translucencies: Float32Array;
  /** The topmost piece at each sample. Ids count up from 1 in drawing order; 0 is empty. */
  readonly pieceIds: Int32Array;
  lastPieceId: number;
};

/** `samplesPerPixel` counts along one axis. */
export function createCanvas(samplesPerPixel: number): Canvas {
  const columnCount = Math.round(PICTURE_WIDTH * samplesPerPixel);
  const rowCount = Math.round(PICTURE_HEIGHT * samplesPerPixel);
  const sampleCount = columnCount * rowCount;
  return {
    samplesPerPixel,
    columnCount,
    rowCount,
    heights: new Float32Array(sampleCount),
    reds: new Float32Array(sampleCount),
    greens: new Float32Array(sampleCount),
    blues: new Float32Array(sampleCount),
    glosses: new Float32Array(sampleCount),
    translucencies: new Float32Array(sampleCount),
    pieceIds: new Int32Array(sampleCount),
    lastPieceId: 0,
  };
}

function getSampleIndex(canvas: Canvas, { x, y }: Vector): number {
  const { samplesPerPixel, columnCount, rowCount } = canvas;
  const column = clampValue(Math.floor(x * samplesPerPixel + columnCount / 2), 0, columnCount - 1);
  const row = clampValue(Math.floor(y * samplesPerPixel + rowCount / 2), 0, rowCount - 1);
  return row * columnCount + column;
}

export function getHeightAt(canvas: Canvas, position: Vector): number {
  return canvas.heights[getSampleIndex(canvas, position)] ?? 0;
}

export function getPieceIdAt(canvas: Canvas, position: Vector): number {
  return canvas.pieceIds[getSampleIndex(canvas, position)] ?? 0;
}
