import { mixRamp, type Ramp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { clampValue, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createAssembly, createPose, type Piece } from '../../engine/piece';
import { seared } from '../general/coatings/seared';
import type { Shape, ShapeContext } from '../types';
import { createSolid } from './solid';

/** The width of the browned outside that shows along each slice's raised edge. */
const CRUST_WIDTH = 15;
const LEAN_SLOPE = 0.34;
/** The distance between slices, as a multiple of their half width. */
const SLICE_SPACING = 1.35;

/** The sizes are those of the largest slice. */
type CarvedOptions = {
  color: Ramp;
  interior: Ramp;
  sliceCount: number;
  halfLength: number;
  halfWidth: number;
};

function createSlice(
  context: ShapeContext,
  interior: Ramp,
  halfLength: number,
  halfWidth: number,
): Piece {
  const noise = new Noise(context.random);
  const cornerRadius = 0.92 * Math.min(halfLength, halfWidth);
  const getDistance = (x: number, y: number) =>
    getBoxDistance(x, y + 0.0012 * x * x, halfLength, halfWidth, cornerRadius);
  return createSolid(
    { ...context, noise },
    {
      halfLength,
      halfWidth: halfWidth + 8,
      thickness: 6,
      bevel: 9,
      noiseOffset: 3,
      getDistance,
      addRelief(point) {
        point.height += LEAN_SLOPE * (Math.min(point.y, halfWidth - CRUST_WIDTH) + halfWidth);
        point.browning = 0.14;
      },
      addDetail(point, distance) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 9);
        const faceDistance = Math.max(distance + 3, getDistance(x, y + CRUST_WIDTH)) + 1.5 * grain;
        const face = smoothStep(1, -2, faceDistance);
        const fiber = noise.sampleSmooth(x + 0.5 * y + 2 * grain, y, 3.6, 16);
        const faceHeight =
          point.bareHeight + 0.5 * fiber + 0.4 * grain + getDomeProfile(faceDistance, 6);
        const doneness = 1 - clampValue(-faceDistance / (0.72 * halfWidth));
        point.height += (faceHeight - point.height) * face;
        mixRamp(
          point,
          interior,
          0.12 + 1.05 * doneness * doneness + 0.1 * fiber + 0.07 * grain,
          face,
        );
        point.gloss += (0.68 - point.gloss) * face;
      },
    },
  );
}

/** One piece is a whole cut, carved and fanned out. `accent` colors the inside, center first. */
export function createCarvedShape(options: CarvedOptions): Shape {
  const { color, sliceCount, halfLength, halfWidth } = options;
  const fanHalfLength = (SLICE_SPACING * halfWidth * (sliceCount - 1)) / 2;
  return {
    coating: seared,
    color,
    createPiece(context) {
      const { random, accent = options.interior } = context;
      const parts = Array.from({ length: sliceCount }, (_, index) => {
        const along = (2 * index) / (sliceCount - 1) - 1;
        const rotation = -Math.PI / 2 + 0.16 * along + random.getOffset(0.05);
        return {
          piece: createSlice(context, accent, halfLength * (1 - 0.3 * along * along), halfWidth),
          pose: createPose(
            fanHalfLength * along,
            14 * along * along - 7 + random.getOffset(5),
            rotation,
          ),
          elevation: 3,
        };
      });
      return createAssembly(parts);
    },
  };
}
