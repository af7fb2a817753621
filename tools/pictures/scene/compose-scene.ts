import type { Description } from '../description/schema';
import type { Canvas } from '../engine/canvas';
import { Random } from '../engine/random';
import { createFoodPieces } from '../foods/food-pieces';
import { insetRegion, measureRegion } from '../layouts/region';
import { drawCitrus } from './citrus';
import { drawDip } from './dip';
import { drawFilling } from './filling';
import { planFloor } from './vessel-layout';
import { scatterGarnish } from './garnish';
import { drawDrips, drawDrizzle, drawSwoosh } from './sauces';
import { drawSetting } from './setting';
import type { Compartment } from './vessels/vessel';

/** The border of a bed or swoosh that stays visible, as a fraction of the region's depth. */
const BED_MARGIN = 0.11;

function fillCompartment(
  canvas: Canvas,
  compartment: Compartment,
  description: Description,
  random: Random,
): void {
  const { filling, bed, swoosh, drips, side, dip, citrus, drizzle } = description;
  const plan = planFloor(
    compartment.floor,
    { hasDip: Boolean(dip), hasCitrus: Boolean(citrus), hasSide: Boolean(side) },
    random,
  );
  const foodStage = { canvas, random, region: plan.foodRegion };
  const openStage = { canvas, random, region: plan.openRegion };

  const fillingId = canvas.lastPieceId + 1;
  if (filling) drawFilling(canvas, compartment, filling, random);
  bed?.drawSide({ canvas, random, region: compartment.floor });
  if (swoosh) drawSwoosh(foodStage, swoosh);
  if (drips) drawDrips(foodStage, drips);
  side?.drawSide({ canvas, random, region: plan.sideRegion });
  if (dip) drawDip(openStage, plan.dipCenter, dip);
  if (citrus) drawCitrus(openStage, plan.citrusCenter, citrus);

  const firstFoodId = filling ? fillingId : canvas.lastPieceId + 1;
  const foodMargin = (bed ?? swoosh) ? BED_MARGIN * measureRegion(plan.foodRegion).depth : 0;
  description.layout(
    { ...foodStage, region: insetRegion(plan.foodRegion, foodMargin) },
    createFoodPieces(description.foods, random),
  );
  if (drizzle) drawDrizzle(foodStage, drizzle, firstFoodId);
  for (const garnish of description.garnishes) scatterGarnish(openStage, garnish, firstFoodId);
}

/** Draws everything that `description` names. The same seed always gives the same scene. */
export function composeScene(canvas: Canvas, description: Description, seed: string): void {
  const random = new Random(`${seed} food`);
  for (const compartment of drawSetting(canvas, description, seed)) {
    fillCompartment(canvas, compartment, description, random);
  }
}
