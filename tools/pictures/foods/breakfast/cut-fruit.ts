import { mixRamp, parseRamp } from '../../engine/color';
import { getLength, getSpokeDistance, smoothStep } from '../../engine/math';
import type { SurfacePoint } from '../../engine/piece';
import { createRound } from '../builders/round';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const GRAPEFRUIT_RIND = parseRamp('faecd0 f8dca8 f4ac48 ec8c2c');
const TOMATO_SEED = parseRamp('f4c050');

type CutFruitOptions = {
  radius: number;
  thickness: number;
  color: Shape['color'];
  paintFace: (point: SurfacePoint, distance: number, context: ShapeContext) => void;
};

function createCutFruitShape({ radius, thickness, color, paintFace }: CutFruitOptions): Shape {
  return {
    coating: fresh,
    color,
    createPiece: (context) =>
      createRound(context, {
        radius,
        thickness,
        bevel: 7,
        noiseOffset: 1.5,
        addDetail: (point, distance) => paintFace(point, distance, context),
      }),
  };
}

export const sugaredGrapefruit = createCutFruitShape({
  radius: 112,
  thickness: 40,
  color: parseRamp('fa9c78 f06c50 dc4838 b8302a'),
  paintFace(point, distance, { noise }) {
    const { x, y } = point;
    const reach = getLength(x, y);
    const vesicle = noise.sampleSmooth(reach, 60 * Math.atan2(y, x), 16, 3.4);
    const membraneDistance = getSpokeDistance(point, 12);
    const pithDistance = Math.min(
      -distance - 15 - 5 * smoothStep(9, 0, membraneDistance),
      reach - 8,
    );
    const flesh = smoothStep(0, 2, Math.min(membraneDistance, pithDistance));
    const sugar = (0.4 + 0.6 * noise.sampleFractal(x, y, 16, 4)) * smoothStep(104, 44, reach);
    point.height += flesh * (3 * smoothStep(0, 10, membraneDistance) + vesicle) + 3 * sugar;
    mixRamp(point, GRAPEFRUIT_RIND, smoothStep(-12, -2, distance), 1 - flesh);
    mixRamp(point, PALETTES.sticky, 0.75 * sugar, 0.8 * smoothStep(0, 0.6, sugar));
  },
});

export const bananaCoin = createCutFruitShape({
  radius: 38,
  thickness: 8,
  color: parseRamp('fcf0c0 f6e09c e8c470 c89440'),
  paintFace(point, distance, { noise }) {
    const reach = getLength(point.x, point.y);
    const spoke = smoothStep(3, 0, getSpokeDistance(point, 6));
    const seed = spoke * smoothStep(4, 1, Math.abs(reach - 9));
    const scorch = smoothStep(-16, 2, distance + 12 * noise.sampleFractal(point.x, point.y, 22));
    mixRamp(
      point,
      PALETTES.caramel,
      0.3 * scorch,
      0.8 * scorch + 0.2 * spoke * smoothStep(30, 10, reach),
    );
    mixRamp(point, PALETTES.brown, 0.5, 0.85 * seed);
  },
});

export const roastedTomatoHalf = createCutFruitShape({
  radius: 52,
  thickness: 16,
  color: PALETTES.red.slice(0, 4),
  paintFace(point, distance, { noise, color }) {
    const wallDistance = Math.min(
      getSpokeDistance(point, 4) - 3,
      -distance - 11,
      getLength(point.x, point.y) - 11,
    );
    const pulp = smoothStep(0, 4, wallDistance);
    const seed = smoothStep(0.36, 0.22, noise.sampleCells(point.x, point.y, 8).centerDistance);
    point.height += pulp * (seed - 2.5);
    mixRamp(point, color, 0.7, 0.8 * pulp);
    mixRamp(point, TOMATO_SEED, 0, 0.85 * pulp * seed);
  },
});
