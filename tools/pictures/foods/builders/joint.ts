// A roast or loaf lying along x, tilted so that the cut face at its positive end shows.
import { getBoxDistance } from '../../engine/distance';
import { clampValue, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import {
  createAssembly,
  createPose,
  createUprightAssembly,
  type Piece,
  type SurfacePoint,
} from '../../engine/piece';
import type { ShapeContext } from '../types';
import { createSolid } from './solid';

/** The width of a cut face as a fraction of its height, on the joint and on a fallen slice. */
const END_FORESHORTENING = 0.6;
const SLICE_FORESHORTENING = 0.8;
const SLICE_THICKNESS = 10;
const SLICE_SPACING = 56;
const CRUST_WIDTH = 4;

/** `depth` is the distance inside the crust. `rise` is -1 at the food's base and 1 at its top. */
export type FacePainter = (point: SurfacePoint, noise: Noise, depth: number, rise: number) => void;

type JointOptions = {
  radius: number;
  /** 0 for a round cross section and 1 for a rectangular one. */
  squareness: number;
  bodyLength: number;
  paintFace: FacePainter;
  /** Adjusts the outside's `height` and `browning`, for string marks or scoring. */
  addRelief?: (point: SurfacePoint) => void;
};

function getSectionDistance(x: number, y: number, { radius, squareness }: JointOptions): number {
  return getBoxDistance(x, y, radius, radius, radius * (1 - squareness));
}

/** The uncut part. The center of its cut face is at `bodyLength / 2`. */
export function createJoint(context: ShapeContext, options: JointOptions): Piece {
  const { radius, bodyLength, paintFace, addRelief } = options;
  const faceX = bodyLength / 2;
  const faceHalfWidth = END_FORESHORTENING * radius;
  const getFaceDistance = (x: number, y: number) =>
    getSectionDistance((x - faceX) / END_FORESHORTENING, y, options);
  return createSolid(context, {
    halfLength: faceX + faceHalfWidth,
    halfWidth: radius,
    thickness: 0.55 * radius,
    bevel: 0.9 * radius,
    noiseOffset: 4,
    getDistance: (x, y) =>
      getSectionDistance((x - clampValue(x, -faceX, faceX)) / END_FORESHORTENING, y, options),
    addRelief,
    addDetail(point, distance) {
      const { x, y } = point;
      const faceDistance =
        Math.max(distance, getFaceDistance(x, y)) + 1.5 * context.noise.sampleSmooth(x, y, 12);
      const faceHeight = 12 + 0.27 * radius * (1 - (x - faceX) / faceHalfWidth);
      point.height += (faceHeight - point.height) * smoothStep(10, -CRUST_WIDTH, faceDistance);
      if (faceDistance < -CRUST_WIDTH)
        paintFace(point, context.noise, -faceDistance - CRUST_WIDTH, (faceX - x) / faceHalfWidth);
    },
  });
}

/** A slice that slopes up along x, so that it overlaps the next one. */
function createFallenSlice(context: ShapeContext, options: JointOptions): Piece {
  const noise = new Noise(context.random);
  const faceHalfWidth = SLICE_FORESHORTENING * options.radius;
  const getFaceDistance = (x: number, y: number) =>
    getSectionDistance(x / SLICE_FORESHORTENING, y, options);
  return createSolid(
    { ...context, noise },
    {
      halfLength: faceHalfWidth + SLICE_THICKNESS,
      halfWidth: options.radius,
      thickness: 6,
      bevel: 9,
      noiseOffset: 4,
      getDistance: (x, y) => getFaceDistance(x - clampValue(x, 0, SLICE_THICKNESS), y),
      addRelief(point) {
        point.height += 0.2 * (point.x + faceHalfWidth) - 8;
      },
      addDetail(point, distance) {
        const { x, y } = point;
        const depth =
          1.5 * noise.sampleSmooth(x, y, 12) -
          Math.max(distance, getFaceDistance(x, y)) -
          CRUST_WIDTH;
        if (depth < 0) return;
        point.height = point.bareHeight + 1.5 * noise.sampleSmooth(x, y, 50);
        options.paintFace(point, noise, depth, x / faceHalfWidth);
      },
    },
  );
}

/** The joint with three slices fanned out in front of it. */
export function createCarvedJoint(context: ShapeContext, options: JointOptions): Piece {
  const slices = [0, 1, 2].map((index) => ({
    piece: createFallenSlice(context, options),
    pose: createPose(
      62 + SLICE_SPACING * index - 5 * index ** 2,
      -24 - 18 * index - 4 * index ** 2,
      -0.24 - 0.16 * index,
      0.96,
    ),
    elevation: 2,
  }));
  const pose = createPose(-44 - options.bodyLength / 2, 30, -0.1);
  const piece = createAssembly([
    { piece: createJoint(context, options), pose, elevation: 4 },
    ...slices,
  ]);
  // Turned around so that the cut face catches the light, which comes from the left.
  return createUprightAssembly([{ piece, pose: createPose(0, -20, Math.PI - 0.04), elevation: 0 }]);
}
