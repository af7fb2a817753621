import { LIFETIME_ID, type ProductId } from './product';

/** A purchase as the store reports it. It is held in memory only. */
export type Purchase = {
  productId: ProductId;
  /** `suspended` is paused or payment-declined. `revoked` is refunded or replaced. */
  state: 'purchased' | 'pending' | 'suspended' | 'revoked';
  isAcknowledged: boolean;
  willRenew: boolean;
  /** The end of a subscription that will not renew. Google Play never reports it. */
  endsAtMs: number | null;
};

export function isQualifying({ state, endsAtMs }: Purchase, nowMs: number): boolean {
  return state === 'purchased' && (endsAtMs === null || endsAtMs > nowMs);
}

export function needsAcknowledgement({ state, isAcknowledged }: Purchase): boolean {
  return state !== 'pending' && !isAcknowledged;
}

/** The subscription that the user can manage in the store. */
export function findSubscription(purchases: Purchase[]): Purchase | undefined {
  return purchases.find(
    ({ productId, state }) =>
      productId !== LIFETIME_ID && (state === 'purchased' || state === 'suspended'),
  );
}
