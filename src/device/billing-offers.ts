import type {
  PricingPhaseAndroid,
  Product,
  ProductSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
} from 'expo-iap';

import type { IntroPhase, Offer, PeriodUnit } from '../domain/entitlement/offer';
import {
  LIFETIME_ID,
  MONTHLY_ID,
  PRODUCT_IDS,
  type ProductId,
  YEARLY_ID,
} from '../domain/entitlement/product';
import type { IapLibrary } from './billing-library';

/** `offerToken` identifies a Google Play subscription offer at checkout. */
export type StoreOffer = { offer: Offer; offerToken: string | null };

const INFINITE_RECURRENCE_MODE = 1;
const MICROS_PER_UNIT = 1_000_000;
const UNITS_BY_DESIGNATOR: Partial<Record<string, PeriodUnit>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Returns null unless `billingPeriod` is an ISO 8601 duration of one unit, such as "P2W". */
function convertPricingPhase(phase: PricingPhaseAndroid): IntroPhase | null {
  const [, unitCount, designator = ''] = /^P(\d+)([DWMY])$/.exec(phase.billingPeriod) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  if (!unit) return null;
  return {
    displayPrice: Number(phase.priceAmountMicros) === 0 ? null : phase.formattedPrice,
    unit,
    unitsPerCycle: Number(unitCount),
    cycleCount: Math.max(1, phase.billingCycleCount),
  };
}

/**
 * Google Play lists the offers that the user is eligible for. Selects the one with the lowest
 * initial price, among those whose terms the Paywall can state.
 */
function selectAndroidOffer(
  productId: ProductId,
  product: ProductSubscriptionAndroid,
): StoreOffer | null {
  const expectedPeriod = productId === YEARLY_ID ? 'P1Y' : 'P1M';
  const candidates = [...product.subscriptionOffers].sort((a, b) => a.price - b.price);

  for (const { offerTokenAndroid: offerToken, pricingPhasesAndroid } of candidates) {
    const phases = pricingPhasesAndroid?.pricingPhaseList ?? [];
    const recurring = phases.find((phase) => phase.recurrenceMode === INFINITE_RECURRENCE_MODE);
    const introPhases = phases.filter((phase) => phase !== recurring).map(convertPricingPhase);
    if (!offerToken || recurring?.billingPeriod !== expectedPeriod) continue;
    if (!introPhases.every((phase) => phase !== null)) continue;

    const amount = Number(recurring.priceAmountMicros) / MICROS_PER_UNIT;
    const offer = { productId, displayPrice: recurring.formattedPrice, amount, introPhases };
    return { offer, offerToken };
  }
  return null;
}

/** The App Store lists an introductory offer even for a user who has already used it. */
async function loadIosIntroPhases(
  iap: IapLibrary,
  { subscriptionOffers, subscriptionGroupIdIOS: groupId }: ProductSubscriptionIOS,
): Promise<IntroPhase[]> {
  const intro = subscriptionOffers?.find(({ type }) => type === 'introductory');
  if (!groupId || !intro?.period || intro.period.unit === 'unknown') return [];
  const phase = {
    displayPrice: intro.paymentMode === 'free-trial' ? null : intro.displayPrice,
    unit: intro.period.unit,
    unitsPerCycle: intro.period.value,
    cycleCount: intro.periodCount ?? 1,
  };
  return (await iap.isEligibleForIntroOfferIOS(groupId)) ? [phase] : [];
}

async function convertProduct(
  iap: IapLibrary,
  productId: ProductId,
  product: Product | ProductSubscription,
): Promise<StoreOffer | null> {
  if (product.platform === 'android') {
    // Google Play returns a blank entry for a product that the user's region does not sell.
    if (product.productStatusAndroid !== 'ok') return null;
    if (product.type === 'subs') return selectAndroidOffer(productId, product);
  }
  const { displayPrice, price: amount } = product;
  if (!displayPrice || !amount) return null;
  const introPhases = product.type === 'subs' ? await loadIosIntroPhases(iap, product) : [];
  return { offer: { productId, displayPrice, amount, introPhases }, offerToken: null };
}

export async function fetchStoreOffers(iap: IapLibrary): Promise<StoreOffer[]> {
  const subscriptions = await iap.fetchProducts({ skus: [YEARLY_ID, MONTHLY_ID], type: 'subs' });
  const oneTimeProducts = await iap.fetchProducts({ skus: [LIFETIME_ID], type: 'in-app' });
  const products = [...(subscriptions ?? []), ...(oneTimeProducts ?? [])];
  const storeOffers = await Promise.all(
    PRODUCT_IDS.map((productId) => {
      const product = products.find(({ id }) => id === productId);
      return product ? convertProduct(iap, productId, product) : null;
    }),
  );
  return storeOffers.filter((storeOffer) => storeOffer !== null);
}
