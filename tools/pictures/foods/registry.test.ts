import { createCanvas } from '../engine/canvas';
import { createPose } from '../engine/piece';
import { Random } from '../engine/random';
import { drawSupportedPiece } from '../engine/stamp';
import { createCircleRegion } from '../layouts/region';
import { createFoodPieces } from './food-pieces';
import { GARNISHES, SHAPES, SIDES } from './registry';

function expectValidDrawing({ pieceIds, heights, reds, greens, blues, glosses }) {
  expect(pieceIds.some((pieceId) => pieceId > 0)).toBe(true);
  // The blurs would spread one NaN over the whole picture.
  expect(
    [heights, reds, greens, blues, glosses].every((buffer) => buffer.every(Number.isFinite)),
  ).toBe(true);
}

test.each(Object.entries(SHAPES))('the shape %s draws something', (name, shape) => {
  const canvas = createCanvas(0.1);
  const [{ piece }] = createFoodPieces([{ shape, count: 1 }], new Random(name));
  drawSupportedPiece(canvas, piece, createPose());
  expectValidDrawing(canvas);
});

test.each(Object.entries(GARNISHES))('the garnish %s draws something', (name, garnish) => {
  const canvas = createCanvas(0.1);
  drawSupportedPiece(canvas, garnish.createPiece(new Random(name)), createPose(0, 0, 0, 8));
  expectValidDrawing(canvas);
});

test.each(Object.entries(SIDES))('the side %s draws something', (name, side) => {
  const canvas = createCanvas(0.05);
  side.drawSide({
    canvas,
    random: new Random(name),
    region: createCircleRegion({ x: 0, y: 0 }, 100),
  });
  expectValidDrawing(canvas);
});
