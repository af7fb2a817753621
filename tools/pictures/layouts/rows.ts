import { measureFootprint } from '../engine/footprint';
import { sumValues, type Vector } from '../engine/math';
import { combinePoses, createPose, transformPosition, type Pose } from '../engine/piece';
import { drawSupportedPiece } from '../engine/stamp';
import { measureRegion, type Layout, type Region } from './region';

/** The preferred rotation of a row, rising to the right. */
export const ROW_ROTATION = -0.42;

const ROTATIONS = [ROW_ROTATION, 0.42, -0.9, 0.9];
const UPRIGHT_ROTATIONS = [-0.06];
const CENTER_OFFSETS = [0, -20, 20, -45, 45];
const MINIMUM_SCALE = 0.4;
const SCALE_STEP = 0.04;
/** The distance between neighbors, as a fraction of their width. */
const ROW_SPACING = 0.97;
const ROW_STAGGER = 14;

/** Finds the largest pose that keeps every position of `footprint` inside the region. */
function fitFootprint(
  region: Region,
  footprint: readonly Vector[],
  rotations: readonly number[],
  maximumScale: number,
): Pose {
  const { center } = measureRegion(region);
  for (let scale = maximumScale; scale > MINIMUM_SCALE; scale -= SCALE_STEP) {
    const fittingPose = rotations
      .flatMap((rotation) =>
        CENTER_OFFSETS.flatMap((offsetX) =>
          CENTER_OFFSETS.map((offsetY) =>
            createPose(center.x + offsetX, center.y + offsetY, rotation, scale),
          ),
        ),
      )
      .find((pose) => footprint.every((position) => region(transformPosition(pose, position)) < 0));
    if (fittingPose) return fittingPose;
  }
  return createPose(center.x, center.y, rotations[0], MINIMUM_SCALE);
}

function createRowLayout(maximumScale: number): Layout {
  return ({ canvas, random, region }, pieces) => {
    const isUpright = pieces.some(({ piece }) => piece.isUpright);
    const widths = pieces.map(({ piece }) => ROW_SPACING * measureFootprint(piece).width);
    const placements = pieces.map(({ piece, size }, index) => {
      const offset = (sumValues(widths.slice(0, index)) - sumValues(widths.slice(index + 1))) / 2;
      const pose = isUpright
        ? createPose(0.72 * offset, 0.66 * offset)
        : createPose(random.getOffset(ROW_STAGGER), offset, random.getOffset(0.04));
      return { piece, size, pose };
    });
    const footprint = placements.flatMap(({ piece, pose }) =>
      measureFootprint(piece).positions.map((position) => transformPosition(pose, position)),
    );
    const rowPose = fitFootprint(
      region,
      footprint,
      isUpright ? UPRIGHT_ROTATIONS : ROTATIONS,
      maximumScale,
    );
    for (const { piece, size, pose } of placements) {
      drawSupportedPiece(
        canvas,
        piece,
        combinePoses({ ...rowPose, scale: rowPose.scale * size }, pose),
      );
    }
  };
}

/** Long pieces side by side. */
export const arrangeRow = createRowLayout(1.9);

/** One centerpiece, as large as the vessel allows. */
export const arrangeSingle = createRowLayout(2.1);
