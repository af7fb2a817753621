import type { Canvas } from './canvas';

/** A recursive exponential blur in four directions. Its cost does not depend on `radius`. */
export function blurBuffer(canvas: Canvas, source: Float32Array, radius: number): Float32Array {
  const { columnCount, samplesPerPixel } = canvas;
  const weight = 1 / (1 + 0.55 * radius * samplesPerPixel);
  const decay = 1 - weight;
  const output = new Float32Array(source.length);
  for (let rowStart = 0; rowStart < source.length; rowStart += columnCount) {
    let average = source[rowStart] ?? 0;
    for (let index = rowStart; index < rowStart + columnCount; index++) {
      average = average * decay + (source[index] ?? 0) * weight;
      output[index] = average;
    }
    for (let index = rowStart + columnCount - 1; index >= rowStart; index--) {
      average = average * decay + (output[index] ?? 0) * weight;
      output[index] = average;
    }
  }
  for (let index = columnCount; index < source.length; index++) {
    output[index] = (output[index - columnCount] ?? 0) * decay + (output[index] ?? 0) * weight;
  }
  for (let index = source.length - columnCount - 1; index >= 0; index--) {
    output[index] = (output[index + columnCount] ?? 0) * decay + (output[index] ?? 0) * weight;
  }
  return output;
}
