import { mixRamp, parseRamp } from '../../engine/color';
import { clampValue, getFraction, getLength, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { combinePoses, createPose, setFinish, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { PALETTES } from '../general/palettes';
import type { Coating, Shape } from '../types';

const SHELL = parseRamp('f6c49c ec9460 d4602e 9c3416 4e1e0e');
const HEAD_ANGLE = -2.15;
const SEGMENT_ANGLE = 0.52;

/** The tail shell, from the body outward: its last segment, two fins and the spike between them. */
const TAIL_BLADES = [
  { angle: 0.42, start: 20, halfLength: 24, halfWidth: 8, elevation: 12 },
  { angle: 0.04, start: 20, halfLength: 25, halfWidth: 8, elevation: 11 },
  { angle: 0.22, start: 18, halfLength: 18, halfWidth: 4, elevation: 16 },
  { angle: 0.2, start: -4, halfLength: 19, halfWidth: 11, elevation: 17 },
];

/** A thin, ribbed blade of shell that darkens to a scorched tip. */
function createTailBlade(noise: Noise, halfLength: number, halfWidth: number): Piece {
  return {
    halfLength: halfLength + 2,
    halfWidth: 1.3 * halfWidth,
    paintPoint(point) {
      const along = point.x / halfLength;
      const across = point.y / (halfWidth * (1 + 0.25 * along));
      const rib = noise.sampleSmooth(along, across, 3, 0.22);
      const fullness = 1 - along * along - across * across + 0.2 * rib * Math.max(0, along);
      if (fullness < 0) return false;
      const mottle = noise.sampleFractal(point.x, point.y, 6);
      point.height = 0.45 * halfWidth * Math.sqrt(fullness) + 0.6 * rib + 0.3 * mottle;
      mixRamp(
        point,
        SHELL,
        0.4 + 0.012 * point.x + 0.22 * (1 - fullness) ** 2 - 0.14 * rib + 0.1 * mottle,
      );
      setFinish(point, 0.62, 0.8);
      return true;
    },
  };
}

/** Moist shellfish that follows the ramp closely, so that the shape's pink bands show. */
const shellfish: Coating = {
  raggedness: 0.4,
  applyTexture(point, noise, ramp) {
    const grain = noise.sampleFractal(point.x, point.y, 6);
    const scorch = smoothStep(0.25, 1, noise.sampleSmooth(point.x, point.y, 20) + 0.5 * grain);
    point.height += 0.5 * grain;
    mixRamp(point, ramp, 0.3 + 1.7 * point.browning + 0.07 * grain + 0.42 * scorch);
    setFinish(point, 0.86, 0.8);
  },
};

/** A peeled, tail-on shrimp curled into a C. */
export const shrimp: Shape = {
  coating: shellfish,
  color: PALETTES.shrimp,
  createPiece(context) {
    const { random, noise } = context;
    const curlRadius = random.getFloat(42, 49);
    const tailAngle = random.getFloat(1.2, 1.6);
    const getSpineAngle = (x: number, y: number) =>
      clampValue(Math.atan2(y, x), HEAD_ANGLE, tailAngle);
    const body = createSolid(context, {
      halfLength: 88,
      halfWidth: 88,
      thickness: 24,
      bevel: 28,
      noiseOffset: 1.5,
      coreDepth: 30,
      getDistance(x, y) {
        const angle = getSpineAngle(x, y);
        const radius =
          12 + 20 * smoothStep(tailAngle + 0.4, -0.9, angle) - 7 * smoothStep(-1.3, -2.3, angle);
        return (
          getLength(x - curlRadius * Math.cos(angle), y - curlRadius * Math.sin(angle)) - radius
        );
      },
      addRelief(point) {
        const outward = (getLength(point.x, point.y) - curlRadius) / 30;
        const alongSegment = getFraction(
          getSpineAngle(point.x, point.y) / SEGMENT_ANGLE + 0.25 * outward * outward + 0.3,
        );
        const joint = smoothStep(0.18, 0, Math.min(alongSegment, 1 - alongSegment));
        point.height -= 1.8 * joint;
        point.browning = 0.09 * outward + 0.15 * alongSegment * alongSegment * (1 - joint) - 0.01;
      },
    });
    const parts = TAIL_BLADES.map(({ angle, start, halfLength, halfWidth, elevation }) => {
      const root = createPose(
        curlRadius * Math.cos(tailAngle),
        curlRadius * Math.sin(tailAngle),
        tailAngle + Math.PI / 2 + angle,
      );
      return {
        piece: createTailBlade(noise, halfLength, halfWidth),
        pose: combinePoses(root, createPose(start + halfLength)),
        elevation,
      };
    });
    return { ...body, sinkDepth: 8, parts };
  },
};
