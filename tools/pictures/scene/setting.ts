import type { Description } from '../description/schema';
import type { Canvas } from '../engine/canvas';
import { getBaseColor, getColorDistance, type Color } from '../engine/color';
import { Noise } from '../engine/noise';
import { createPose } from '../engine/piece';
import { Random } from '../engine/random';
import { drawBackdrop } from '../engine/stamp';
import { CLOTH_COLORS, createCloth } from './cloth';
import { TABLES } from './tables';
import type { Compartment } from './vessels/vessel';

/** The seed chooses among the colors at least this far from their neighbors. */
const MINIMUM_CONTRAST = 0.36;
const CLOTH_PROBABILITY = 0.8;
const CLOTH_CENTER = { x: 410, y: 220 };

function pickContrasting<Option>(
  options: readonly Option[],
  getColor: (option: Option) => Color,
  neighbors: readonly Color[],
  random: Random,
): Option {
  const getContrast = (option: Option) =>
    Math.min(...neighbors.map((neighbor) => getColorDistance(getColor(option), neighbor)));
  const threshold = Math.min(MINIMUM_CONTRAST, Math.max(...options.map(getContrast)));
  return random.pickItem(options.filter((option) => getContrast(option) >= threshold));
}

function listFoodColors({ foods, filling, swoosh, bed, side }: Description): Color[] {
  const ramps = [filling?.color, swoosh, ...foods.map((food) => food.color ?? food.shape.color)];
  const colors = ramps.map((ramp) => ramp && getBaseColor(ramp));
  return [...colors, bed?.dominantColor, side?.dominantColor].filter(
    (color) => color !== undefined,
  );
}

/** Draws the vessel, cloth and table. Colors that the description omits come from `seed`. */
export function drawSetting(canvas: Canvas, description: Description, seed: string): Compartment[] {
  const random = new Random(`${seed} setting`);
  const { vessel } = description;
  const vesselColor =
    description.vesselColor ??
    pickContrasting(vessel.colors, (color) => color, listFoodColors(description), random);
  const compartments = vessel.drawVessel(canvas, vesselColor, new Random(`${seed} vessel`));

  const table =
    description.table ??
    pickContrasting(Object.values(TABLES), (option) => option.dominantColor, [vesselColor], random);
  const defaultCloth = pickContrasting(
    Object.values(CLOTH_COLORS),
    (color) => color,
    [vesselColor, table.dominantColor],
    random,
  );
  const cloth = description.cloth ?? (random.getFloat() < CLOTH_PROBABILITY ? defaultCloth : null);
  if (cloth) {
    const signX = random.getSign();
    const signY = random.getSign();
    const pose = createPose(
      signX * CLOTH_CENTER.x,
      signY * CLOTH_CENTER.y,
      -signX * signY * random.getFloat(0.8, 1.2),
    );
    drawBackdrop(canvas, createCloth(cloth, random), pose);
  }
  drawBackdrop(
    canvas,
    table.createPiece(new Noise(random)),
    createPose(0, 0, random.getOffset(0.25)),
  );
  return compartments;
}
