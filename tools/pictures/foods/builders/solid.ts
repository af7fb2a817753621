import { getDomeProfile } from '../../engine/distance';
import { clampValue, smoothStep } from '../../engine/math';
import type { Piece, SurfacePoint } from '../../engine/piece';
import type { ShapeContext } from '../types';

const NOISE_OFFSET_SCALE = 45;
const RAGGED_SIZE = 7;
const UNDERSIDE_HEIGHT = 11;
const EDGE_BROWNING = 0.12;

export type SolidOptions = {
  /** Half the size of the box around the outline. */
  halfLength: number;
  halfWidth: number;
  /** How far the top rises above the edge, over a rounded border `bevel` pixels wide. */
  thickness: number;
  bevel: number;
  /** How many pixels noise moves the outline by. */
  noiseOffset: number;
  /** The distance from the outline to the middle of the food. Defaults to `halfWidth`. */
  coreDepth?: number;
  getDistance: (x: number, y: number) => number;
  /** Adjusts `height` and `browning` before the coating is applied. */
  addRelief?: (point: SurfacePoint, distance: number) => void;
  /** Paints over the coating, for a bone, a skin or a cut face. */
  addDetail?: (point: SurfacePoint, distance: number) => void;
};

/** Turns an outline into a rounded, irregular, coated piece. Most shapes start here. */
export function createSolid(context: ShapeContext, options: SolidOptions): Piece {
  const { noise, raggedness, applyCoating } = context;
  const {
    thickness,
    bevel,
    noiseOffset,
    coreDepth = options.halfWidth,
    getDistance,
    addRelief,
    addDetail,
  } = options;
  const margin = noiseOffset + raggedness;
  return {
    halfLength: options.halfLength + 2 * margin,
    halfWidth: options.halfWidth + margin,
    sinkDepth: UNDERSIDE_HEIGHT + 1,
    paintPoint(point) {
      const { x, y } = point;
      let distance = getDistance(x, y);
      if (distance > margin) return false;
      distance += noiseOffset * noise.sampleSmooth(x, y, NOISE_OFFSET_SCALE);
      const edgeWeight = smoothStep(-14, -3, distance);
      if (edgeWeight > 0)
        distance += edgeWeight * raggedness * noise.sampleSmooth(x, y, RAGGED_SIZE);
      if (distance > 0) return false;
      point.height = UNDERSIDE_HEIGHT + thickness * getDomeProfile(distance, bevel);
      point.browning = EDGE_BROWNING * edgeWeight;
      point.centrality = clampValue(-distance / coreDepth);
      addRelief?.(point, distance);
      applyCoating(point);
      addDetail?.(point, distance);
      return true;
    },
  };
}
