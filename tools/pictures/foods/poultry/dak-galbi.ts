import { parseRamp } from '../../engine/color';
import { createLayeredShape } from '../builders/layers';
import { glaze } from '../general/coatings/glaze';
import { lump } from '../general/shapes/lump';
import { moltenLayer } from '../general/shapes/molten-layer';
import { biasSlice } from '../vegetables/cuts/slices';
import { blackenedPatches } from './toppings';

const GOCHUJANG = parseRamp('e89048 c8541c 9c3012 681c0c 38120a');
const STIR_FRY = [
  {
    shape: lump,
    coating: glaze,
    color: GOCHUJANG,
    count: 6,
    size: 0.48,
    toppings: [blackenedPatches],
  },
  { shape: biasSlice, coating: glaze, count: 2, size: 0.46 },
];

/** A band of melted cheese between two rows of chicken and sweet potato. */
export const dakGalbi = createLayeredShape(
  moltenLayer,
  [-1, 1].flatMap((side) => [
    { foods: STIR_FRY, centerY: 74 * side, radiusX: 150, radiusY: 14, elevation: 14 },
    { foods: STIR_FRY, centerY: 126 * side, radiusX: 100, radiusY: 30, elevation: 16 },
  ]),
);
