// The foods that the assembled dishes share. Each `size` is relative to a dish's own coordinates.
import { parseRamp } from '../../../engine/color';
import { fresh } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import { cube } from '../../general/shapes/cube';
import { saladLeaf } from '../small-pieces';
import { strip } from '../strip';

export const DICED_TOMATO = { shape: cube, coating: fresh, color: PALETTES.red, size: 0.3 };
export const HERB_LEAF = { shape: saladLeaf, size: 0.24 };
export const ONION_SLIVER = {
  shape: strip,
  coating: fresh,
  color: parseRamp('f4d8e0 c8709c 903868'),
  size: 0.34,
};
