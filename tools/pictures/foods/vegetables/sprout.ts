import { mixRamp, scaleColor } from '../../engine/color';
import { blendDistances, getBoxDistance, getDomeProfile } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Coating, Shape, ShapeContext } from '../types';

/** 0 at the center and 1 on the outline. */
const getRadial = (x: number, y: number) => getLength(x / 52, y / (44 - 0.08 * x));

/** Char over the leaf colors that the shape has already painted. */
const leafChar: Coating = {
  raggedness: 0,
  applyTexture(point, noise) {
    const grain = noise.sampleFractal(point.x, point.y, 8, 3);
    const scorch =
      2.4 * point.browning + 0.42 * noise.sampleSmooth(point.x, point.y, 30) + 0.16 * grain;
    point.height += 0.55 * grain;
    mixRamp(point, PALETTES.char, scorch + 0.03, smoothStep(-0.08, 0.42, scorch));
    setFinish(point, 0.74, 0.4);
  },
};

function paintCutFace(
  point: SurfacePoint,
  distance: number,
  { noise, color, applyCoating }: ShapeContext,
): void {
  const { x, y } = point;
  const radial = getRadial(x, y);
  const core = smoothStep(3, -3, Math.abs(y) - 0.25 * (4 - x) + 0.2 * Math.max(0, -x - 30));
  const layerPhase =
    6.5 * getRadial(x + 14 - 14 * radial, y) +
    noise.sampleSmooth(x, y, 13) * (1.05 - 0.75 * radial);
  const gap =
    smoothStep(0.27, 0, getStripeDistance(layerPhase, 1)) *
    (1 - core) *
    smoothStep(-0.6, 0.1, noise.sampleSmooth(x, y, 16));
  point.height = 24 + 7 * getDomeProfile(distance, 7) - 1.8 * gap;
  point.browning =
    (0.12 + 0.13 * smoothStep(0.25, 0, Math.abs(radial - 0.74)) - 0.05 * core) * (1 - gap) -
    0.35 * smoothStep(0.78, 0.97, radial);
  mixRamp(point, color, (0.66 * radial * radial + 0.2 * gap + 0.16) * (1 - core));
  applyCoating(point);
  scaleColor(point, 1 - 0.3 * gap);
}

function paintOuterLeaves(
  point: SurfacePoint,
  distance: number,
  { noise, color, applyCoating }: ShapeContext,
): void {
  const { x, y } = point;
  const noiseOffset = 7 * noise.sampleSmooth(x, y, 30);
  const leafDepth =
    noiseOffset + Math.max(y - 10 + 0.008 * x * x - 0.35 * x, -y - 20 + 0.3 * x + 0.004 * x * x);
  const leafEdge = leafDepth > 0 ? Math.exp(-leafDepth / 16) : 0;
  const vein = smoothStep(0.16, 0, Math.abs(noise.sampleSmooth(Math.atan2(y, x + 58), x, 0.2, 70)));
  point.height = 8 + 32 * getDomeProfile(distance, 42) + 3 * leafEdge + 0.5 * vein;
  point.browning = 0.12 * leafEdge + 0.14 * point.centrality - 0.07;
  mixRamp(point, color, (leafDepth > 0 ? 0.86 : 0.64) - 0.2 * vein - 0.5 * smoothStep(-25, -55, x));
  applyCoating(point);
}

/** A halved Brussels sprout, or a shallot with the purple palette. Three in five lie cut side up. */
export const sprout: Shape = {
  coating: leafChar,
  color: PALETTES['pale-green'],
  createPiece(context) {
    const paintSide = context.pieceIndex % 5 < 3 ? paintCutFace : paintOuterLeaves;
    const roll = context.random.getOffset(0.2);
    return {
      halfLength: 60,
      halfWidth: 52,
      sinkDepth: 12,
      paintPoint(point) {
        const { x, y } = point;
        const radial = getRadial(x, y) + 0.05 * context.noise.sampleSmooth(x, y, 30);
        const distance = blendDistances(45 * (radial - 1), getBoxDistance(x + 46, y, 10, 10, 3), 6);
        if (distance > 0) return false;
        point.centrality = Math.max(0, 1 - radial);
        paintSide(point, distance, context);
        point.height += roll * y;
        return true;
      },
    };
  },
};
