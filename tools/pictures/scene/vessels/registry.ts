import { bowl, plate, ramekin, ramekins } from './ceramics';
import { pan } from './pan';
import { bakingTin, basket, board, parchment, rack } from './trays';
import type { Vessel } from './vessel';

export const VESSELS: Readonly<Record<string, Vessel>> = {
  plate,
  bowl,
  ramekin,
  ramekins,
  pan,
  parchment,
  basket,
  rack,
  board,
  'baking-tin': bakingTin,
};
