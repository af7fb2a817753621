import { mixRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { GOLDEN_ANGLE, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { Random } from '../../engine/random';
import { createRound } from '../builders/round';
import { PALETTES } from '../general/palettes';
import type { Coating, Shape } from '../types';

const RADIUS = 106;
const CHIP_COUNT = 16;
const CHIP_REACH = 30;

/** The matte, cracked top of a cookie, brownie or cake. */
export const cracked: Coating = {
  raggedness: 0.6,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 48);
    const lump = noise.sampleSmooth(x, y, 17);
    const grain = noise.sampleFractal(x, y, 7, 3);
    const crackDistance = noise.sampleCells(
      x + 8 * lump + grain,
      y + 12 * swell,
      40,
    ).borderDistance;
    const crack =
      smoothStep(0.22, 0, crackDistance) * smoothStep(-0.25, 0.35, noise.sampleSmooth(y, x, 45));
    point.height +=
      4 * swell +
      2 * Math.abs(lump) +
      0.65 * grain -
      3.5 * crack * smoothStep(0, 0.2, point.centrality);
    mixRamp(point, ramp, 0.24 + point.browning + 0.13 * swell + 0.07 * grain + 0.06 * lump);
    setFinish(point, 0.2, 0.45);
  },
};

function createChips(random: Random) {
  return Array.from({ length: CHIP_COUNT }, (_, index) => {
    const reach = 0.88 * RADIUS * Math.sqrt((index + random.getFloat()) / CHIP_COUNT);
    const angle = index * GOLDEN_ANGLE + random.getOffset(0.4);
    return {
      x: reach * Math.cos(angle),
      y: reach * Math.sin(angle),
      size: 6 + 13 * random.getFloat() ** 1.6,
      shear: random.getOffset(0.5),
    };
  });
}

/** A drop cookie. */
export const cookie: Shape = {
  coating: cracked,
  color: PALETTES.dough,
  createPiece(context) {
    const { random, noise, color } = context;
    const chips = createChips(random);
    return createRound(context, {
      radius: RADIUS,
      thickness: 14,
      bevel: 22,
      noiseOffset: 4,
      addRelief(point, distance) {
        const ripple =
          Math.sin(distance / 5.2 + 5 * noise.sampleSmooth(point.x, point.y, 48)) *
          smoothStep(-70, -20, distance);
        point.height += 6 * point.centrality + 1.2 * ripple;
        point.browning = 0.36 * smoothStep(-40, 2, distance) + 0.05 * ripple;
      },
      addDetail(point) {
        let chipDistance = CHIP_REACH;
        for (const chip of chips) {
          const x = point.x - chip.x;
          const y = point.y - chip.y;
          if (Math.abs(x) > CHIP_REACH || Math.abs(y) > CHIP_REACH) continue;
          chipDistance = Math.min(
            chipDistance,
            getBoxDistance(
              x + chip.shear * y,
              y - chip.shear * x,
              chip.size,
              0.8 * chip.size,
              0.55 * chip.size,
            ),
          );
        }
        const melt = noise.sampleFractal(point.x, point.y, 17);
        chipDistance += 4.5 * melt;
        const hollow = smoothStep(6, 0, chipDistance);
        point.height -= 1.5 * hollow;
        mixRamp(point, color, 1, 0.45 * hollow);
        if (chipDistance > 0) return;
        point.height = point.bareHeight + (2.5 + 1.5 * melt) * getDomeProfile(chipDistance, 4);
        mixRamp(point, PALETTES.chocolate, 0.52 + 0.25 * melt);
        setFinish(point, 0.68, 0.1);
      },
    });
  },
};
