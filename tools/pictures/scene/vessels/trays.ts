import { parseRamp, scaleColor } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { getStripeDistance, smoothStep } from '../../engine/math';
import { sampleWoodGrain } from '../tables';
import { createTray } from './vessel';

const WALL_HEIGHT = 46;
const SLOT_SPACING = { x: 60, y: 30 };
const WIRE_SPACING = 44;

export const parchment = createTray({
  colors: parseRamp('e2dac8 dfd2ba'),
  halfLength: 400,
  halfWidth: 330,
  cornerRadius: 2,
  rimWidth: 34,
  wallHeight: 0,
  gloss: 0.12,
  paintSurface(point, distance, noise) {
    const crumple = noise.sampleFractal(point.x, point.y, 90);
    const crease = noise.sampleCells(point.x + 12 * crumple, point.y, 120, 85).borderDistance;
    point.height = 7 * crease + 3 * Math.abs(crumple) - 6;
    scaleColor(point, 1 + 0.04 * crumple);
    return distance + 3 * crumple < -4;
  },
});

export const basket = createTray({
  colors: parseRamp('38383b'),
  halfLength: 415,
  halfWidth: 350,
  cornerRadius: 120,
  rimWidth: 48,
  wallHeight: WALL_HEIGHT,
  gloss: 0.55,
  paintSurface(point, distance) {
    const rowShift = (Math.round(point.y / SLOT_SPACING.y) * SLOT_SPACING.x) / 2;
    const slotDistance = getBoxDistance(
      getStripeDistance(point.x + rowShift, SLOT_SPACING.x),
      getStripeDistance(point.y, SLOT_SPACING.y),
      20,
      5,
      5,
    );
    const slot = smoothStep(1.5, -1.5, Math.max(slotDistance, distance + 60));
    point.height =
      WALL_HEIGHT * smoothStep(-48, -18, distance) + 7 * getDomeProfile(distance, 8) - 4 * slot;
    scaleColor(point, 1 - 0.9 * slot);
    return true;
  },
});

export const rack = createTray({
  colors: parseRamp('55504c'),
  halfLength: 395,
  halfWidth: 330,
  cornerRadius: 34,
  rimWidth: 16,
  wallHeight: 0,
  gloss: 0.85,
  paintSurface(point, distance) {
    const gridDistance = Math.min(
      getStripeDistance(point.x, WIRE_SPACING),
      getStripeDistance(point.y, WIRE_SPACING),
    );
    const wireDistance = Math.min(Math.abs(distance + 4.5) - 4.5, gridDistance - 2.2);
    point.height = 2.5 * getDomeProfile(wireDistance, 2.5) - 4;
    return wireDistance < 0;
  },
});

export const board = createTray({
  colors: parseRamp('c8a06c 6c4830'),
  halfLength: 415,
  halfWidth: 325,
  cornerRadius: 48,
  rimWidth: 42,
  wallHeight: 0,
  gloss: 0.25,
  paintSurface(point, distance, noise) {
    const grain = sampleWoodGrain(noise, point.x, point.y);
    const juiceGroove = smoothStep(8, 0, Math.abs(distance + 28));
    point.height = 6 + 7 * getDomeProfile(distance, 8) - 4 * juiceGroove + 0.3 * grain;
    scaleColor(point, 1 + 0.4 * grain - 0.12 * juiceGroove);
    return true;
  },
});

export const bakingTin = createTray({
  colors: parseRamp('8c8a86 4a4846'),
  halfLength: 400,
  halfWidth: 325,
  cornerRadius: 64,
  rimWidth: 44,
  wallHeight: WALL_HEIGHT,
  gloss: 0.72,
  paintSurface(point, distance, noise) {
    const rolledLip = getDomeProfile(Math.abs(distance + 6) - 6, 6);
    point.height = WALL_HEIGHT * smoothStep(-40, -16, distance) + 5 * rolledLip;
    scaleColor(point, 1 + 0.14 * noise.sampleFractal(point.x, point.y, 90));
    return true;
  },
});
