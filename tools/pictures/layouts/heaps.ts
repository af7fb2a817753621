import { measureFootprint } from '../engine/footprint';
import { clampValue, sumValues } from '../engine/math';
import { createPose } from '../engine/piece';
import { drawSupportedPiece } from '../engine/stamp';
import { packLayer, type Placement } from './packing';
import { insetRegion, measureRegion, spreadPositions, type Layout } from './region';

const MINIMUM_SCALE = 0.3;
const MAXIMUM_SCALE = 1.9;
const SIZE_VARIATION = 0.07;
const UPRIGHT_ROTATION_LIMIT = 0.2;
/** Packing rounds times pieces: a few large pieces need more rounds than many small ones. */
const PACKING_BUDGET = 120;

type HeapOptions = {
  /** The total area of the pieces as a multiple of the region's area. */
  coverage: number;
  /** From the bottom up: the layer's range in the list of pieces and its margin, all from 0 to 1. */
  layers: readonly { start: number; end: number; inset: number }[];
  overlapCost: number;
};

function createHeapLayout({ coverage, layers, overlapCost }: HeapOptions): Layout {
  return (stage, pieces) => {
    const { canvas, random, region } = stage;
    const { area, center, depth } = measureRegion(region);
    const pieceArea = sumValues(pieces.map(({ piece }) => measureFootprint(piece).area));
    const fittedScale = clampValue(
      Math.sqrt((coverage * area) / pieceArea),
      MINIMUM_SCALE,
      MAXIMUM_SCALE,
    );
    const roundCount = Math.ceil(PACKING_BUDGET / pieces.length);
    const packed: Placement[] = [];
    for (const { start, end, inset } of layers) {
      const layerPieces = pieces.slice(
        Math.round(start * pieces.length),
        Math.round(end * pieces.length),
      );
      const positions = spreadPositions(
        insetRegion(region, inset * depth),
        layerPieces.length,
        random,
      );
      const placements = layerPieces.map(({ piece, size }, index) => {
        const { x, y } = positions[index] ?? center;
        const rotation = random.getOffset(piece.isUpright ? UPRIGHT_ROTATION_LIMIT : Math.PI);
        return {
          piece,
          pose: createPose(
            x,
            y,
            rotation,
            fittedScale * size * (1 + random.getOffset(SIZE_VARIATION)),
          ),
        };
      });
      packed.push(
        ...packLayer(stage, placements, { lowerLayers: packed, roundCount, overlapCost }),
      );
    }
    for (const { piece, pose } of packed) drawSupportedPiece(canvas, piece, pose);
  };
}

/** One layer with small gaps. */
export const arrangeSpread = createHeapLayout({
  coverage: 0.64,
  layers: [{ start: 0, end: 1, inset: 0 }],
  overlapCost: 1,
});

/** A full layer with a smaller one on top. */
export const arrangePile = createHeapLayout({
  coverage: 1.04,
  layers: [
    { start: 0, end: 0.7, inset: 0 },
    { start: 0.7, end: 1, inset: 0.26 },
  ],
  overlapCost: 1,
});

/** Three layers at random angles. Avoiding overlap would comb long pieces into rows. */
export const arrangeToss = createHeapLayout({
  coverage: 1.55,
  layers: [
    { start: 0, end: 0.5, inset: 0.14 },
    { start: 0.5, end: 0.83, inset: 0.28 },
    { start: 0.83, end: 1, inset: 0.45 },
  ],
  overlapCost: 0,
});
