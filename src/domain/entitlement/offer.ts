import { LIFETIME_ID, MONTHLY_ID, type ProductId, YEARLY_ID } from './product';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** A free trial or reduced price that precedes the recurring price. */
export type IntroPhase = {
  /** The price of one cycle. null when it is free. */
  displayPrice: string | null;
  unit: PeriodUnit;
  unitsPerCycle: number;
  cycleCount: number;
};

export type Offer = {
  productId: ProductId;
  /** The recurring or one-time price, formatted by the store. */
  displayPrice: string;
  /** `displayPrice` as a number. */
  amount: number;
  introPhases: IntroPhase[];
};

const UPGRADE_ORDER: ProductId[] = [MONTHLY_ID, YEARLY_ID, LIFETIME_ID];

/** Omits the active product and the downgrades from it. */
export function selectUpgrades(offers: Offer[], activeProductId: ProductId | null): Offer[] {
  if (activeProductId === null) return offers;
  const activeIndex = UPGRADE_ORDER.indexOf(activeProductId);
  return offers.filter(({ productId }) => UPGRADE_ORDER.indexOf(productId) > activeIndex);
}

/** Compares yearly with 12 monthly payments. Rounds down, so the saving is never overstated. */
export function getYearlySavingPercent(offers: Offer[]): number | null {
  const monthly = offers.find(({ productId }) => productId === MONTHLY_ID);
  const yearly = offers.find(({ productId }) => productId === YEARLY_ID);
  if (!monthly || !yearly) return null;
  const percent = Math.floor(100 - (100 * yearly.amount) / (12 * monthly.amount));
  return percent > 0 ? percent : null;
}
