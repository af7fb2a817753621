import { BASE_TONE, mixRamp, type Ramp } from '../engine/color';
import { getDomeProfile } from '../engine/distance';
import { getLength, getStripeDistance } from '../engine/math';
import { Noise } from '../engine/noise';
import { createPose, setFinish, type Piece, type SurfacePoint } from '../engine/piece';
import { drawSurfaceLayer } from '../engine/stamp';
import { createMound } from '../foods/general/sides/mound';
import {
  FULL_FRAME,
  insetRegion,
  listRegionPositions,
  measureRegion,
  type Stage,
} from '../layouts/region';

const DROP_COUNT = 30;
/** As a fraction of the region's depth. */
const DROP_MARGIN = 0.25;
const DRIZZLE_SPACING = 66;

function createDrop(radius: number, ramp: Ramp, noise: Noise): Piece {
  return {
    halfLength: 2 * radius,
    halfWidth: 1.5 * radius,
    paintPoint(point) {
      const { x, y } = point;
      const distance =
        getLength(x / 1.3, y) - radius * (1 + 0.35 * noise.sampleSmooth(x, y, 1.4 * radius));
      if (distance > 0) return false;
      point.height = 3 * getDomeProfile(distance, 8);
      mixRamp(point, ramp, Math.min(0.42, -distance / 12));
      setFinish(point, 0.95, 0.1);
      return true;
    },
  };
}

/** Drops of glaze or juice on the vessel. */
export function drawDrips({ canvas, random, region }: Stage, ramp: Ramp): void {
  const positions = listRegionPositions(
    insetRegion(region, DROP_MARGIN * measureRegion(region).depth),
  );
  for (const { x, y } of random.shuffleItems(positions).slice(0, DROP_COUNT)) {
    const radius = 4 + 26 * random.getFloat() ** 2;
    drawSurfaceLayer(
      canvas,
      createDrop(radius, ramp, new Noise(random)),
      createPose(x, y, random.getAngle()),
    );
  }
}

/** Sauce spread under the food. */
export function drawSwoosh(stage: Stage, ramp: Ramp): void {
  createMound({ color: ramp, thickness: 9, grainHeight: 0.25, gloss: 0.88 }).drawSide(stage);
}

/** Wavering lines of sauce over the pieces from `firstFoodId` on. */
export function drawDrizzle({ canvas, random }: Stage, ramp: Ramp, firstFoodId: number): void {
  const noise = new Noise(random);
  const paintPoint = (point: SurfacePoint) => {
    const { x, y } = point;
    const lateralOffset =
      30 * noise.sampleSmooth(x, y, 110, 170) + 3 * noise.sampleSmooth(x, y, 34);
    const halfThickness = 5 + 4.4 * noise.sampleSmooth(x, y, 48);
    const distance = getStripeDistance(x + lateralOffset, DRIZZLE_SPACING) - halfThickness;
    if (distance > 0) return false;
    point.height = 1 + 3.6 * getDomeProfile(distance, 5);
    mixRamp(point, ramp, BASE_TONE);
    setFinish(point, 0.88, 0.9);
    return true;
  };
  const { halfLength } = FULL_FRAME;
  drawSurfaceLayer(
    canvas,
    { halfLength, halfWidth: halfLength, paintPoint },
    createPose(0, 0, random.getFloat(0, 0.5)),
    firstFoodId,
  );
}
