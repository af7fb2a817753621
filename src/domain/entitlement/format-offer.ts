import { formatItemCount } from '../text/format-text';
import type { IntroPhase, Offer } from './offer';
import { LIFETIME_ID, MONTHLY_ID, type ProductId, YEARLY_ID } from './product';

export const PRODUCT_LABELS: Record<ProductId, { name: string; period: string }> = {
  [YEARLY_ID]: { name: 'Yearly', period: 'a year' },
  [MONTHLY_ID]: { name: 'Monthly', period: 'a month' },
  [LIFETIME_ID]: { name: 'Lifetime', period: 'once' },
};

function formatIntroPhase({ displayPrice, unit, unitsPerCycle, cycleCount }: IntroPhase): string {
  const duration = formatItemCount(unitsPerCycle * cycleCount, unit);
  if (displayPrice === null) return `${duration} free`;
  if (cycleCount === 1) return `${displayPrice} for ${duration}`;
  const cycle = unitsPerCycle === 1 ? unit : formatItemCount(unitsPerCycle, unit);
  return `${displayPrice} every ${cycle} for ${duration}`;
}

/** The price, trial and renewal disclosure that both stores require beside the buy button. */
export function formatOfferTerms(offer: Offer, storeName: string): string {
  const price = `${offer.displayPrice} ${PRODUCT_LABELS[offer.productId].period}`;
  if (offer.productId === LIFETIME_ID) return `${price}. Nothing renews.`;

  const schedule = [...offer.introPhases.map(formatIntroPhase), price].join(', then ');
  const startsFree = offer.introPhases[0]?.displayPrice === null;
  const trialTerms = startsFree
    ? ' Cancel a day or more before the trial ends to pay nothing.'
    : '';
  return `${schedule}. Renews automatically until you cancel in ${storeName}.${trialTerms}`;
}
