/** The ids in Play Console and App Store Connect. */
export const MONTHLY_ID = 'pro_monthly';
export const YEARLY_ID = 'pro_yearly';
export const LIFETIME_ID = 'pro_lifetime';

/** In display order. */
export const PRODUCT_IDS = [YEARLY_ID, MONTHLY_ID, LIFETIME_ID] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export function isProductId(id: string): id is ProductId {
  return PRODUCT_IDS.some((productId) => productId === id);
}
