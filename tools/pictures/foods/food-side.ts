import { getBaseColor } from '../engine/color';
import type { Layout } from '../layouts/region';
import { createFoodPieces } from './food-pieces';
import type { Food, Side } from './types';

/** Makes a side dish from any shape and layout. */
export function createFoodSide(food: Food, arrangePieces: Layout): Side {
  return {
    dominantColor: getBaseColor(food.color ?? food.shape.color),
    drawSide: (stage) => arrangePieces(stage, createFoodPieces([food], stage.random)),
  };
}
