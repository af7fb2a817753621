import type { Chains } from './limb';

// A bird's limbs are in the bird's coordinates. The second chain of a leg is its knuckle.

export const FOLDED_WING: Chains = [
  [
    [-118, 80, 27],
    [-60, 130, 21],
    [-126, 125, 15],
    [-152, 92, 6],
  ],
];

export const TUCKED_THIGH: Chains = [
  [
    [10, 100, 44],
    [78, 74, 48],
  ],
];

export const TIED_DRUMSTICK: Chains = [
  [
    [28, 96, 46],
    [62, 84, 40],
    [146, 30, 13],
    [176, 12, 11],
  ],
  [
    [178, 1, 13],
    [187, 17, 13],
  ],
];

export const SPLAYED_LEG: Chains = [
  [
    [112, 50, 50],
    [40, 92, 47],
    [56, 116, 40],
    [140, 128, 13],
    [168, 126, 11],
  ],
  [
    [175, 117, 13],
    [176, 135, 13],
  ],
];

export const LEG_QUARTER: Chains = [
  [
    [-98, 30, 62],
    [-52, -14, 60],
  ],
  [
    [-6, -34, 46],
    [28, -28, 44],
    [122, 10, 14],
    [150, 22, 12],
  ],
  [
    [162, 17, 14],
    [154, 34, 14],
  ],
];
