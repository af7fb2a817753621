import { createAssembly } from '../../engine/piece';
import { createLayerParts } from '../builders/layers';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { ring } from '../general/shapes/ring';
import type { Shape } from '../types';

/** A pinch of fried shallot rings. */
export const shallotHeap: Shape = {
  coating: crisp,
  color: PALETTES.teriyaki,
  createPiece({ random, color }) {
    const foods = [0.2, 0.28].map((size) => ({
      shape: ring,
      coating: crisp,
      color,
      count: 9,
      size,
    }));
    return createAssembly(
      createLayerParts({ foods, radiusX: 40, radiusY: 36, elevation: 13 }, random),
    );
  },
};
