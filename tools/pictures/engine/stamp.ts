import { getHeightAt, type Canvas } from './canvas';
import { measureFootprint } from './footprint';
import { clampValue } from './math';
import {
  combinePoses,
  createSurfacePoint,
  transformPosition,
  type Piece,
  type Pose,
} from './piece';

const MAXIMUM_TILT = 0.22;

type Support = {
  baseHeight: number;
  /** The slope of the base along the piece's length. */
  tilt: number;
  /** Whether the piece follows the existing surface instead of a flat base. */
  isDraped: boolean;
  /** The piece covers only samples whose current piece id is in this range. */
  minimumCoveredId: number;
  maximumCoveredId: number;
};

const FLAT_SUPPORT: Support = {
  baseHeight: 0,
  tilt: 0,
  isDraped: false,
  minimumCoveredId: 0,
  maximumCoveredId: Infinity,
};

function getSampleRange(center: number, extent: number, sampleCount: number) {
  const getIndex = (coordinate: number) => clampValue(Math.ceil(coordinate), 0, sampleCount) | 0;
  return { start: getIndex(center - extent), end: getIndex(center + extent) };
}

function rasterizePiece(canvas: Canvas, piece: Piece, pose: Pose, support: Support): void {
  const { samplesPerPixel, columnCount, rowCount, heights, pieceIds } = canvas;
  const { halfLength, halfWidth, paintPoint } = piece;
  const { baseHeight, tilt, isDraped, minimumCoveredId, maximumCoveredId } = support;
  const { scale } = pose;
  const sampleSize = 1 / (samplesPerPixel * scale);
  const centerColumn = pose.x * samplesPerPixel + columnCount / 2;
  const centerRow = pose.y * samplesPerPixel + rowCount / 2;
  const cosine = Math.cos(pose.rotation);
  const sine = Math.sin(pose.rotation);
  const extentX = (Math.abs(cosine) * halfLength + Math.abs(sine) * halfWidth) / sampleSize;
  const extentY = (Math.abs(sine) * halfLength + Math.abs(cosine) * halfWidth) / sampleSize;
  const columns = getSampleRange(centerColumn, extentX, columnCount);
  const rows = getSampleRange(centerRow, extentY, rowCount);
  const pieceId = ++canvas.lastPieceId;
  const point = createSurfacePoint();

  for (let row = rows.start; row < rows.end; row++) {
    const deltaY = (row - centerRow) * sampleSize;
    for (let column = columns.start; column < columns.end; column++) {
      const index = row * columnCount + column;
      const coveredId = pieceIds[index] ?? 0;
      if (coveredId < minimumCoveredId || coveredId > maximumCoveredId) continue;
      const deltaX = (column - centerColumn) * sampleSize;
      point.x = deltaX * cosine + deltaY * sine;
      point.y = deltaY * cosine - deltaX * sine;
      if (Math.abs(point.x) > halfLength || Math.abs(point.y) > halfWidth) continue;
      point.browning = 0;
      point.centrality = 1;
      if (!paintPoint(point)) continue;

      const coveredHeight = heights[index] ?? 0;
      const height =
        (isDraped ? coveredHeight : baseHeight) + (point.height + tilt * point.x) * scale;
      if (coveredId !== 0 && height < coveredHeight) continue;
      heights[index] = height;
      pieceIds[index] = pieceId;
      canvas.reds[index] = point.red;
      canvas.greens[index] = point.green;
      canvas.blues[index] = point.blue;
      canvas.glosses[index] = point.gloss;
      canvas.translucencies[index] = point.translucency;
    }
  }
}

function stampWithParts(canvas: Canvas, piece: Piece, pose: Pose, support: Support): void {
  rasterizePiece(canvas, piece, pose, support);
  for (const part of piece.parts ?? []) {
    const partPose = combinePoses(pose, part.pose);
    if (part.elevation === undefined) {
      drawSupportedPiece(canvas, part.piece, partPose);
    } else {
      const baseHeight =
        support.baseHeight + (part.elevation + support.tilt * part.pose.x) * pose.scale;
      const tilt = support.tilt * Math.cos(part.pose.rotation);
      stampWithParts(canvas, part.piece, partPose, { ...support, baseHeight, tilt });
    }
  }
}

function findRestingSupport(canvas: Canvas, piece: Piece, pose: Pose): Support {
  const contacts = [{ x: 0, y: 0 }, ...measureFootprint(piece).positions].map((position) => ({
    offset: position.x * pose.scale,
    height: getHeightAt(canvas, transformPosition(pose, position)),
  }));
  const getPeakHeight = (side: number) =>
    Math.max(...contacts.filter(({ offset }) => offset * side >= 0).map(({ height }) => height));
  const reach = Math.max(1, ...contacts.map(({ offset }) => Math.abs(offset)));
  const slope = (getPeakHeight(1) - getPeakHeight(-1)) / (1.7 * reach);
  const tilt = clampValue(slope, -MAXIMUM_TILT, MAXIMUM_TILT);
  const touchingHeight = Math.max(...contacts.map(({ offset, height }) => height - tilt * offset));
  const lowestHeight = Math.min(touchingHeight, ...contacts.map(({ height }) => height));
  const baseHeight = Math.max(lowestHeight, touchingHeight - (piece.sinkDepth ?? 0) * pose.scale);
  return { ...FLAT_SUPPORT, baseHeight, tilt };
}

/** Draws `piece` with its base at `baseHeight`. */
export function drawPiece(canvas: Canvas, piece: Piece, pose: Pose, baseHeight: number): void {
  stampWithParts(canvas, piece, pose, { ...FLAT_SUPPORT, baseHeight });
}

/** Draws `piece` lying on whatever is under it, tilted along its length. */
export function drawSupportedPiece(canvas: Canvas, piece: Piece, pose: Pose): void {
  stampWithParts(canvas, piece, pose, findRestingSupport(canvas, piece, pose));
}

/** Draws a liquid that follows the surface of the pieces from `minimumCoveredId` on. */
export function drawSurfaceLayer(
  canvas: Canvas,
  piece: Piece,
  pose: Pose,
  minimumCoveredId = 0,
): void {
  rasterizePiece(canvas, piece, pose, { ...FLAT_SUPPORT, isDraped: true, minimumCoveredId });
}

/** Draws `piece` only on empty samples, so that hidden parts of a backdrop cost nothing. */
export function drawBackdrop(canvas: Canvas, piece: Piece, pose: Pose): void {
  rasterizePiece(canvas, piece, pose, { ...FLAT_SUPPORT, maximumCoveredId: 0 });
}
