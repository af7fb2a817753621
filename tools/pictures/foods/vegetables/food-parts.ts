import { GOLDEN_ANGLE } from '../../engine/math';
import { createPose, type Part, type Piece } from '../../engine/piece';
import type { Random } from '../../engine/random';
import { createFoodPieces, createShapeContext } from '../food-pieces';
import type { Food } from '../types';

const ELEVATION_JITTER = 7;

/** Foods mixed over an ellipse within a dish. Each food's `size` is its absolute scale. */
export type FoodLayer = {
  foods: readonly Food[];
  radiusX: number;
  radiusY: number;
  centerX?: number;
  centerY?: number;
  elevation: number;
  /** The largest rotation of a piece, in radians. Defaults to any angle. */
  rotationLimit?: number;
};

export function createLayerParts(layer: FoodLayer, random: Random): Part[] {
  const { radiusX, radiusY, centerX = 0, centerY = 0, rotationLimit = Math.PI } = layer;
  const pieces = createFoodPieces(layer.foods, random);
  const startAngle = random.getAngle();
  return pieces.map(({ piece, size }, index) => {
    const radial = Math.sqrt((index + 0.5) / pieces.length);
    const angle = startAngle + index * GOLDEN_ANGLE;
    return {
      piece,
      pose: createPose(
        centerX + radiusX * radial * Math.cos(angle),
        centerY + radiusY * radial * Math.sin(angle),
        random.getOffset(rotationLimit),
        size,
      ),
      elevation: layer.elevation + random.getFloat(0, ELEVATION_JITTER),
    };
  });
}

export function createFoodPiece(food: Omit<Food, 'count' | 'size'>, random: Random): Piece {
  const { shape, coating = shape.coating, color = shape.color } = food;
  return shape.createPiece(createShapeContext({ ...food, coating, color }, 0, random));
}
