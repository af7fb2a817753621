import { mixColor, mixRamp, parseColor, parseRamp, type Ramp } from '../engine/color';
import { blendDistances, getDomeProfile } from '../engine/distance';
import { getLength, getStripeDistance, smoothStep, type Vector } from '../engine/math';
import { Noise } from '../engine/noise';
import { combinePoses, createPose, setFinish, type Piece } from '../engine/piece';
import { drawSupportedPiece } from '../engine/stamp';
import type { Stage } from '../layouts/region';

type Citrus = { pulp: Ramp; rind: Ramp };

export const CITRUS_FRUITS: Readonly<Record<string, Citrus>> = {
  lemon: { pulp: parseRamp('f4e498 e6c850 c49c24'), rind: parseRamp('f2c81c dc9c0c') },
  lime: { pulp: parseRamp('dce49c b4c860 84a038'), rind: parseRamp('74a02c 3e701c') },
  orange: { pulp: parseRamp('fcc868 f49c2c dc7414'), rind: parseRamp('f48c18 dc640c') },
};

/** The radius of the area that the two wedges take. */
export const CITRUS_RADIUS = 84;

const PITH = parseColor('f6eed0');
const FRUIT_RADIUS = 78;
/** The fruit's center lies outside the wedge, which makes the wedge a shallow segment. */
const FRUIT_CENTER_Y = -38;
const RIDGE_Y = -24;
const SEGMENT_ANGLE = 0.62;
const WEDGE_POSES = [createPose(-20, -34, 0.12), createPose(18, 26, -0.16)];

function createWedge({ pulp, rind }: Citrus, noise: Noise): Piece {
  return {
    halfLength: FRUIT_RADIUS,
    halfWidth: 42,
    sinkDepth: 12,
    paintPoint(point) {
      const { x, y } = point;
      const noiseOffset = noise.sampleSmooth(x, y, 22);
      const rindDistance = getLength(x, y - FRUIT_CENTER_Y) - FRUIT_RADIUS + noiseOffset;
      const farEdgeDistance = RIDGE_Y - 3 - 7 * (1 - (x / 80) ** 2) - y;
      const distance = -blendDistances(-rindDistance, -farEdgeDistance, 6);
      if (distance > 0) return false;

      const angle = Math.atan2(y - RIDGE_Y + 8, 0.7 * x) + 0.04 * noiseOffset;
      const radial = getLength(0.7 * x, y - RIDGE_Y + 8);
      const ridgeDistance = Math.abs(y - RIDGE_Y + noiseOffset);
      const membrane = smoothStep(
        1.8,
        0.2,
        Math.min(getStripeDistance(angle, SEGMENT_ANGLE) * radial, 0.7 * ridgeDistance),
      );
      const flesh = smoothStep(-10, -13, rindDistance);
      const vesicle = noise.sampleCells(radial, angle, 15, 0.11);
      const heightFactor = smoothStep(0, 0.45, vesicle.borderDistance);
      point.height =
        22 -
        0.13 * ridgeDistance -
        0.4 * Math.max(0, RIDGE_Y - y) -
        0.001 * x * x +
        5 * getDomeProfile(distance, 5) +
        flesh * (0.75 * heightFactor + 1.1 * noiseOffset);
      mixColor(point, PITH);
      mixRamp(
        point,
        pulp,
        0.16 + 0.3 * vesicle.value + 0.2 * heightFactor + radial / 220,
        flesh * (1 - 0.7 * membrane),
      );
      mixRamp(
        point,
        rind,
        0.5 + 0.5 * noise.sampleSmooth(x, y, 2.5),
        smoothStep(-9, -6, rindDistance),
      );
      setFinish(point, 0.55 + 0.4 * flesh, 0.95);
      return true;
    },
  };
}

export function drawCitrus({ canvas, random }: Stage, center: Vector, citrus: Citrus): void {
  const rindOutward = Math.atan2(center.y, center.x) - Math.PI / 2;
  const pairPose = createPose(center.x, center.y, rindOutward + random.getOffset(0.5));
  for (const pose of WEDGE_POSES)
    drawSupportedPiece(
      canvas,
      createWedge(citrus, new Noise(random)),
      combinePoses(pairPose, pose),
    );
}
