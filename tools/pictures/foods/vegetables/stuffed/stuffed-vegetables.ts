import { getBoxDistance, getEllipseDistance } from '../../../engine/distance';
import { getLength, smoothStep } from '../../../engine/math';
import { crumb } from '../../general/coatings/crumb';
import { roasted } from '../../general/coatings/roasted';
import { PALETTES } from '../../general/palettes';
import type { Shape } from '../../types';
import { blisteredSkin, fluffy, packedBeans, packedRice, potatoSkin } from '../coatings';
import { VEGETABLE_PALETTES } from '../palettes';
import { createStuffedShape } from './stuffed-shape';

/** A chile halved through the stem: a rounded shoulder that tapers to a curved tip. */
function createStuffedChile(halfLength: number, halfWidth: number): Shape {
  return createStuffedShape({
    halfLength,
    halfWidth,
    wallWidth: 0.24 * halfWidth,
    hasStem: true,
    skin: { coating: blisteredSkin, color: VEGETABLE_PALETTES['green-pepper'] },
    filling: { coating: roasted, color: PALETTES.mozzarella },
    getDistance(x, y) {
      const taper = smoothStep(0.6 * halfLength, -1.7 * halfLength, x);
      const radius = halfWidth * (1 - 0.85 * taper);
      return getBoxDistance(x, y - 0.5 * halfWidth * taper ** 2, halfLength, radius, 0.9 * radius);
    },
  });
}

export const stuffedPotato = createStuffedShape({
  halfLength: 122,
  halfWidth: 80,
  wallWidth: 27,
  skin: { coating: potatoSkin, color: VEGETABLE_PALETTES.russet },
  filling: { coating: fluffy, color: VEGETABLE_PALETTES['potato-flesh'] },
  getDistance: (x, y) =>
    (getEllipseDistance(x, y, 122, 80) + getBoxDistance(x, y, 122, 80, 76)) / 2,
});

/** An upright bell pepper with four lobes. */
const stuffedPepper = createStuffedShape({
  halfLength: 92,
  halfWidth: 92,
  wallWidth: 21,
  skin: { coating: blisteredSkin, color: PALETTES.red },
  filling: { coating: packedRice, color: PALETTES.paprika },
  getDistance: (x, y) => getLength(x, y) - 78 - 12 * Math.abs(Math.sin(2 * Math.atan2(y, x))),
});

export const STUFFED_VEGETABLES: Record<string, Shape> = {
  'stuffed-eggplant': createStuffedShape({
    halfLength: 170,
    halfWidth: 82,
    wallWidth: 14,
    hasStem: true,
    skin: { coating: blisteredSkin, color: VEGETABLE_PALETTES['eggplant-skin'] },
    filling: { coating: packedBeans, color: PALETTES.paprika },
    getDistance(x, y) {
      const radius = 82 - 32 * smoothStep(-80, 150, x);
      return getBoxDistance(x, y, 170, radius, radius);
    },
  }),
  'stuffed-jalapeno': createStuffedChile(88, 34),
  'stuffed-pepper': stuffedPepper,
  'stuffed-poblano': createStuffedChile(130, 64),
  'stuffed-potato': stuffedPotato,
  'stuffed-tomato': createStuffedShape({
    halfLength: 72,
    halfWidth: 72,
    wallWidth: 18,
    skin: { coating: blisteredSkin, color: PALETTES.red },
    filling: { coating: crumb, color: PALETTES.golden },
    getDistance: (x, y) => getLength(x, y) - 72,
  }),
};
