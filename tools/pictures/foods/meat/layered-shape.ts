import type { Shape } from '../types';
import { createLayerParts, type FoodLayer } from '../vegetables/food-parts';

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
