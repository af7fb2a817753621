import { blendDistances } from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import type { Piece } from '../../engine/piece';
import type { ShapeContext } from '../types';

/** The fillet between segments, in squared pixels. */
const BLEND_RADIUS = 260;
const NOISE_OFFSET = 4;

export type Joint = readonly [x: number, y: number, radius: number];
export type Chains = readonly (readonly Joint[])[];

function createSegment([x, y, radius]: Joint, [endX, endY, endRadius]: Joint) {
  return { x, y, radius, deltaX: endX - x, deltaY: endY - y, deltaRadius: endRadius - radius };
}

/** One smooth solid made of tapered segments. Each chain lists the joints that it connects. */
export function createLimb(context: ShapeContext, chains: Chains): Piece {
  const noise = new Noise(context.random);
  const joints = chains.flat();
  const segments = chains.flatMap((chain) =>
    chain.flatMap((joint, index) => {
      const nextJoint = chain[index + 1];
      return nextJoint ? [createSegment(joint, nextJoint)] : [];
    }),
  );
  const largestRadius = Math.max(...joints.map(([, , radius]) => radius));
  return {
    halfLength: Math.max(...joints.map(([x, , radius]) => Math.abs(x) + radius)) + 3 * NOISE_OFFSET,
    halfWidth: Math.max(...joints.map(([, y, radius]) => Math.abs(y) + radius)) + 3 * NOISE_OFFSET,
    sinkDepth: 12,
    paintPoint(point) {
      const x = point.x + NOISE_OFFSET * noise.sampleSmooth(point.x, point.y, 45);
      const y = point.y + NOISE_OFFSET * noise.sampleSmooth(point.y, point.x, 50);
      let squaredThickness = -Infinity;
      for (const segment of segments) {
        const { deltaX, deltaY } = segment;
        const along = clampValue(
          ((x - segment.x) * deltaX + (y - segment.y) * deltaY) / (deltaX ** 2 + deltaY ** 2),
        );
        const radius = segment.radius + segment.deltaRadius * smoothStep(0, 1, along);
        const axisDistance = getLength(
          x - segment.x - along * deltaX,
          y - segment.y - along * deltaY,
        );
        squaredThickness = -blendDistances(
          -squaredThickness,
          axisDistance ** 2 - radius ** 2,
          BLEND_RADIUS,
        );
      }
      if (squaredThickness < 0) return false;
      point.height = 12 + 0.8 * Math.sqrt(squaredThickness);
      point.centrality = clampValue(squaredThickness / largestRadius ** 2);
      point.browning = 0.17 * point.centrality - 0.03;
      context.applyCoating(point);
      return true;
    },
  };
}
