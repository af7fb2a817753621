import type { Offer } from '../domain/entitlement/offer';
import type { ProductId } from '../domain/entitlement/product';
import type { Purchase } from '../domain/entitlement/purchase';
import type { Unsubscribe } from './system';

export type OffersResult = { status: 'loaded'; offers: Offer[] } | { status: 'unavailable' };

type PurchasesResult = { status: 'loaded'; purchases: Purchase[] } | { status: 'unavailable' };

/** `deferred` awaits approval or payment, and the store has created no purchase yet. */
export type BillingFailure = 'cancelled' | 'already-owned' | 'deferred' | 'unavailable' | 'failed';

/** A created purchase can still be pending. */
type CheckoutResult = { status: 'created'; purchase: Purchase } | { status: BillingFailure };

/** The platform's store. No method rejects. */
export type BillingPort = {
  /** As it reads inside a sentence, such as "the App Store". */
  storeName: string;
  /** The products on sale in the user's region, in display order. Never an empty list. */
  loadOffers(): Promise<OffersResult>;
  /** A new subscription replaces the account's current one. */
  requestPurchase(productId: ProductId): Promise<CheckoutResult>;
  /** Shows no prompt. Offline, it can succeed from the store's cache. */
  queryPurchases(): Promise<PurchasesResult>;
  /** Refreshes the store's own records. It can show a sign-in prompt. */
  syncAccount(): Promise<'synced' | 'cancelled' | 'unavailable'>;
  /** Can fail silently. Only a later query shows whether it succeeded. */
  acknowledgePurchase(productId: ProductId): Promise<void>;
  /** Calls `listener` for each new or changed purchase, possibly more than once. */
  subscribeToPurchases(listener: (purchase: Purchase) => void): Unsubscribe;
  openSubscriptionSettings(productId: ProductId): Promise<'opened' | 'unavailable'>;
};
