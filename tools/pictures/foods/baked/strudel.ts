import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, createUprightAssembly, setFinish } from '../../engine/piece';
import { createJoint, type FacePainter } from '../builders/joint';
import { PALETTES } from '../general/palettes';
import { phyllo } from '../snacks/wrappers';
import type { Shape } from '../types';

const PASTRY_DEPTH = 10;
const APPLE = parseRamp('fce8a4 f0c468 cc8834 8c4c1c');
const RAISIN = parseRamp('5c2818 341410');

/** Sheets of phyllo around cinnamon-edged apple slices and raisins. */
const paintAppleFace: FacePainter = (point, noise, depth) => {
  const { x, y } = point;
  const warp = noise.sampleSmooth(x, y, 36);
  if (depth < PASTRY_DEPTH) {
    const lamination = Math.sin(1.5 * depth + 5 * warp);
    point.height += 2 + lamination;
    mixRamp(point, PALETTES['pale-golden'], 0.2 - 0.2 * lamination);
    return;
  }
  const { borderDistance, value } = noise.sampleCells(x + 12 * warp, y, 14, 30);
  const flesh = smoothStep(0, 0.3, borderDistance);
  const cinnamon = noise.sampleFractal(x, y, 16, 4);
  point.height += 3.5 * value * flesh + 0.7 * cinnamon;
  mixRamp(point, APPLE, 0.62 + 0.26 * cinnamon - flesh * (0.15 + 0.45 * value));
  const raisin = getDomeProfile(
    noise.sampleCells(y + 6 * warp, x, 36, 30).centerDistance - 0.18,
    0.2,
  );
  point.height += 3 * raisin;
  mixRamp(point, RAISIN, 0.5 + warp, smoothStep(0, 0.4, raisin));
  setFinish(point, 0.85, 0.7);
};

/** A log with three thick slices cut off and set in front of it. */
export const strudel: Shape = {
  coating: phyllo,
  color: PALETTES.golden,
  createPiece(context) {
    const createSection = (bodyLength: number) =>
      createJoint(
        { ...context, noise: new Noise(context.random) },
        {
          radius: 66,
          squareness: 0.1,
          bodyLength,
          paintFace: paintAppleFace,
          addRelief(point) {
            point.browning = 0.24;
          },
        },
      );
    return createUprightAssembly([
      { piece: createSection(230), pose: createPose(-4, -76, Math.PI - 0.3), elevation: 6 },
      { piece: createSection(44), pose: createPose(-98, 96, 2, 0.9), elevation: 10 },
      { piece: createSection(44), pose: createPose(126, 22, 1.6, 0.9), elevation: 10 },
      { piece: createSection(44), pose: createPose(30, 104, 1.7, 0.9), elevation: 14 },
    ]);
  },
};
