import { getBoxDistance } from '../../engine/distance';
import type { Piece } from '../../engine/piece';
import { createShapeContext } from '../food-pieces';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { ShapeContext } from '../types';
import { createSolid } from './solid';

const WOOD = { coating: baked, color: PALETTES.tahini };

export function createToothpick({ pieceIndex, random }: ShapeContext, halfLength = 60): Piece {
  return createSolid(createShapeContext(WOOD, pieceIndex, random), {
    halfLength,
    halfWidth: 3,
    thickness: 2,
    bevel: 2,
    noiseOffset: 0,
    getDistance: (x, y) => getBoxDistance(x, y, halfLength, 2.2, 2),
  });
}
