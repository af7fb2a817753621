import { GOLDEN_ANGLE } from '../../engine/math';
import { createPose, type Part } from '../../engine/piece';
import { Random } from '../../engine/random';
import { createFoodPieces } from '../food-pieces';
import type { Food, Shape } from '../types';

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

/** Heaps small foods on `base`. The description's coating, color and toppings apply to `base`. */
export function createLayeredShape(base: Shape, layers: readonly FoodLayer[]): Shape {
  return {
    ...base,
    createPiece(context) {
      const piece = base.createPiece(context);
      const layerParts = layers.flatMap((layer) => createLayerParts(layer, context.random));
      return { ...piece, parts: [...(piece.parts ?? []), ...layerParts] };
    },
  };
}
