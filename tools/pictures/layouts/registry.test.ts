import { createCanvas, getPieceIdAt } from '../engine/canvas';
import { Random } from '../engine/random';
import { createFoodPieces } from '../foods/food-pieces';
import { lump } from '../foods/general/shapes/lump';
import { createCircleRegion, listRegionPositions } from './region';
import { LAYOUTS } from './registry';

const OVERHANG_LIMIT = 40;

test.each(Object.entries(LAYOUTS))(
  'the layout %s fills its region up to the border',
  (name, arrangePieces) => {
    const canvas = createCanvas(0.1);
    const random = new Random(name);
    const region = createCircleRegion({ x: 60, y: -40 }, 200);
    arrangePieces(
      { canvas, random, region },
      createFoodPieces([{ shape: lump, count: 8 }], random),
    );

    const coveredPositions = listRegionPositions(() => -1).filter(
      (position) => getPieceIdAt(canvas, position) > 0,
    );
    const overhang = Math.max(...coveredPositions.map(region));
    expect(Math.abs(overhang)).toBeLessThan(OVERHANG_LIMIT);
  },
);
