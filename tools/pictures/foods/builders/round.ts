import { getLength } from '../../engine/math';
import type { Piece } from '../../engine/piece';
import type { ShapeContext } from '../types';
import { createSolid, type SolidOptions } from './solid';

type RoundOptions = { radius: number; noiseOffset?: number } & Pick<
  SolidOptions,
  'thickness' | 'bevel' | 'coreDepth' | 'addRelief' | 'addDetail'
>;

/** A solid with a roughly circular outline. */
export function createRound(
  context: ShapeContext,
  { radius, noiseOffset = 3, ...options }: RoundOptions,
): Piece {
  return createSolid(context, {
    ...options,
    halfLength: radius,
    halfWidth: radius,
    noiseOffset,
    getDistance: (x, y) => getLength(x, y) - radius,
  });
}
