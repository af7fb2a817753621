import { insetRegion } from '../../../layouts/region';
import type { Side } from '../../types';

/** Draws `upper` over `lower`, leaving `margin` pixels of `lower` visible around it. */
export function stackSides(lower: Side, upper: Side, margin = 0): Side {
  return {
    dominantColor: lower.dominantColor,
    drawSide(stage) {
      lower.drawSide(stage);
      upper.drawSide({ ...stage, region: insetRegion(stage.region, margin) });
    },
  };
}
