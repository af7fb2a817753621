import { mixRamp } from '../../engine/color';
import { blendDistances, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import type { Piece, SurfacePoint } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { bubbled } from './wrappers';

const RADIUS = 108;
const FOLD_Y = 50;
const RIM_WIDTH = 22;
const VENT_SPACING = 26;

type HalfMoonOptions = {
  /** Waves per radian along the sealed rim, and their height. */
  crimpFrequency: number;
  crimpHeight: number;
  addDetail?: (point: SurfacePoint) => void;
};

const getArcDistance = (x: number, y: number) => getLength(x, y - FOLD_Y) - RADIUS;
const getFoldDistance = (x: number, y: number) => y - FOLD_Y - 8 + 0.0006 * x * x;

function createHalfMoon(context: ShapeContext, options: HalfMoonOptions): Piece {
  const { crimpFrequency, crimpHeight, addDetail } = options;
  const getCrimp = (x: number, y: number) => Math.sin(crimpFrequency * Math.atan2(x, FOLD_Y - y));
  return createSolid(context, {
    halfLength: RADIUS,
    halfWidth: 62,
    thickness: 4,
    bevel: 5,
    noiseOffset: 2,
    getDistance: (x, y) =>
      -blendDistances(getCrimp(x, y) - getArcDistance(x, y), -getFoldDistance(x, y), 12),
    addRelief(point, distance) {
      const { x, y } = point;
      const depth = blendDistances(-getArcDistance(x, y) - RIM_WIDTH, -getFoldDistance(x, y), 26);
      const rim = smoothStep(3, -4, depth);
      const bulge = 0.5 * (getDomeProfile(-depth, 40) + smoothStep(-4, 40, depth));
      const crimp = rim * getCrimp(x, y);
      point.height += 26 * bulge + crimpHeight * crimp;
      point.browning =
        0.26 * bulge ** 2 + 0.1 * crimp + 0.26 * rim * smoothStep(-22, 0, distance) - 0.13;
    },
    addDetail,
  });
}

/** An empanada or hand pie, sealed with a fork and vented. */
export const crimpedParcel: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: (context) =>
    createHalfMoon(context, {
      crimpFrequency: 52,
      crimpHeight: 1.6,
      addDetail(point) {
        if (Math.abs(point.x) > 1.5 * VENT_SPACING) return;
        const ventX = getStripeDistance(point.x, VENT_SPACING);
        const vent = smoothStep(1.2, -1.2, getEllipseDistance(ventX, point.y - 12, 2.6, 12));
        point.height -= 3 * vent;
        mixRamp(point, context.accent ?? context.color, 0.8, vent);
      },
    }),
};

/** A dumpling or pierogi, pressed shut with the fingers. */
export const dumpling: Shape = {
  coating: bubbled,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createHalfMoon(context, { crimpFrequency: context.random.getFloat(15, 19), crimpHeight: 3 }),
};
