import { BASE_TONE, mixRamp, type Ramp } from '../../../engine/color';
import { blendDistances } from '../../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../../engine/math';
import type { SurfacePoint } from '../../../engine/piece';
import type { Shape } from '../../types';
import { crisp } from '../coatings/smooth';
import { PALETTES } from '../palettes';

const HALF_EDGE = 31;
const EDGE_ROUNDING = 16;
const UNBOUNDED_HEIGHT = 1000;

function getFaceNormals(pitch: number, roll: number) {
  const { sin, cos } = Math;
  return [
    { x: cos(pitch), y: 0, z: sin(pitch) },
    { x: -sin(pitch) * sin(roll), y: cos(roll), z: cos(pitch) * sin(roll) },
    { x: -sin(pitch) * cos(roll), y: -sin(roll), z: cos(pitch) * cos(roll) },
  ];
}

function paintCutFace(point: SurfacePoint, color: Ramp, opacity: number): void {
  point.height += 0.8 * opacity * (point.bareHeight - point.height);
  point.gloss *= 1 - 0.6 * opacity;
  mixRamp(point, color, BASE_TONE, opacity);
}

/**
 * Diced tofu, potato or meat. It is tilted to show three faces: a flat square reads as a cracker.
 * With `accent`, the top face is cut open and has that color.
 */
export const cube: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece({ random, noise, accent, applyCoating }) {
    const normals = getFaceNormals(random.getFloat(0.25, 0.6), random.getFloat(0.2, 0.6));
    return {
      halfLength: 1.8 * HALF_EDGE,
      halfWidth: 1.6 * HALF_EDGE,
      sinkDepth: 20,
      paintPoint(point) {
        const { x, y } = point;
        const halfEdge = HALF_EDGE + 1.5 * noise.sampleSmooth(x, y, 20);
        let sharpTop = UNBOUNDED_HEIGHT;
        let roundedTop = UNBOUNDED_HEIGHT;
        let bottom = -UNBOUNDED_HEIGHT;
        let isTopFace = false;
        for (const normal of normals) {
          const offset = x * normal.x + y * normal.y;
          const faceHeight = (halfEdge - offset) / normal.z;
          if (faceHeight < sharpTop) isTopFace = normal === normals.at(-1);
          sharpTop = Math.min(sharpTop, faceHeight);
          roundedTop = blendDistances(roundedTop, faceHeight, EDGE_ROUNDING);
          bottom = Math.max(bottom, (-halfEdge - offset) / normal.z);
        }
        if (roundedTop < bottom + 8) return false;
        point.height = 0.7 * (roundedTop + HALF_EDGE);
        point.browning = 0.02 + 0.065 * (sharpTop - roundedTop);
        point.centrality = clampValue(1 - getLength(x, y) / (1.5 * HALF_EDGE));
        applyCoating(point);
        if (accent && isTopFace) {
          const opacity =
            smoothStep(0.9, 0, sharpTop - roundedTop) * smoothStep(14, 24, roundedTop - bottom);
          paintCutFace(point, accent, opacity);
        }
        return true;
      },
    };
  },
};
