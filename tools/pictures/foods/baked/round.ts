import { getLength } from '../../engine/math';
import type { Piece } from '../../engine/piece';
import { createSolid } from '../solid';
import type { ShapeContext } from '../types';

type RoundOptions = { radius: number; wobble?: number } & Pick<
  Parameters<typeof createSolid>[1],
  'thickness' | 'bevel' | 'addRelief' | 'addDetail'
>;

/** A solid with a roughly circular outline. */
export function createRound(
  context: ShapeContext,
  { radius, wobble = 3, ...options }: RoundOptions,
): Piece {
  return createSolid(context, {
    ...options,
    halfLength: radius,
    halfWidth: radius,
    wobble,
    getDistance: (x, y) => getLength(x, y) - radius,
  });
}
