import { Noise } from '../engine/noise';
import type { Piece } from '../engine/piece';
import type { Random } from '../engine/random';
import type { Food, Shape, ShapeContext } from './types';

const DONENESS_VARIATION = 0.06;

/** A piece, the description's `size` factor for it, and the index of its food. */
export type SizedPiece = { piece: Piece; size: number; foodIndex: number };

/** The surface of a food, with the shape's defaults filled in. */
export type Finish = Pick<Shape, 'coating' | 'color'> & Pick<Food, 'accent' | 'toppings'>;

export function createShapeContext(
  finish: Finish,
  pieceIndex: number,
  random: Random,
): ShapeContext {
  const { coating, color, accent, toppings = [] } = finish;
  const noise = new Noise(random);
  const doneness = random.getOffset(DONENESS_VARIATION);
  const layers = toppings.map((topping) => ({ topping, noise: new Noise(random) }));
  return {
    random,
    noise,
    pieceIndex,
    color,
    accent,
    raggedness: coating.raggedness,
    applyCoating(point) {
      point.browning += doneness;
      point.bareHeight = point.height;
      coating.applyTexture(point, noise, color);
      for (const layer of layers)
        layer.topping.applyTexture(point, layer.noise, layer.topping.color);
    },
  };
}

export function createFoodPiece(
  food: Omit<Food, 'count' | 'size'>,
  random: Random,
  pieceIndex = 0,
): Piece {
  const { shape, coating = shape.coating, color = shape.color } = food;
  return shape.createPiece(createShapeContext({ ...food, coating, color }, pieceIndex, random));
}

/** Creates every piece of `foods`, interleaved so that each food is spread through the list. */
export function createFoodPieces(foods: readonly Food[], random: Random): SizedPiece[] {
  return foods
    .flatMap((food, foodIndex) => {
      const { count, size = 1 } = food;
      return Array.from({ length: count }, (_, pieceIndex) => ({
        piece: createFoodPiece(food, random, pieceIndex),
        size,
        foodIndex,
        sortKey: (pieceIndex + (foodIndex + 0.5) / foods.length) / count,
      }));
    })
    .sort((first, second) => first.sortKey - second.sortKey);
}
