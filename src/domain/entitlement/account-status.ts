import { type Entitlement, getTier } from './entitlement';
import { isProductId, LIFETIME_ID, type ProductId } from './product';
import { findSubscription, type Purchase } from './purchase';

/** A state of the store account that the Paywall and Settings explain. */
export type AccountNotice = 'redundant-subscription' | 'pending' | 'suspended' | 'unverified';

export function getActiveProductId(entitlement: Entitlement, nowMs: number): ProductId | null {
  const { lifetime, productId } = entitlement;
  if (lifetime) return LIFETIME_ID;
  if (productId === null || !isProductId(productId)) return null;
  return getTier(entitlement, nowMs) === 'pro' ? productId : null;
}

export function getAccountNotice(
  entitlement: Entitlement,
  purchases: Purchase[],
  nowMs: number,
): AccountNotice | null {
  const subscription = findSubscription(purchases);
  if (entitlement.lifetime) return subscription?.willRenew ? 'redundant-subscription' : null;
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  if (getTier(entitlement, nowMs) === 'pro') return null;
  if (subscription?.state === 'suspended') return 'suspended';
  // A verified lapse clears productId. A lease that ended without a check keeps it.
  return entitlement.productId === null ? null : 'unverified';
}
