import { createStore } from 'zustand/vanilla';

import type { ProductId } from '../../src/domain/entitlement/product';

export type AccountPurchase = {
  productId: ProductId;
  state: 'purchased' | 'pending' | 'suspended' | 'expired';
  isAcknowledged: boolean;
};

/** The state of the fake store and of the user's account in it. */
export type BillingScenario = {
  isOffline: boolean;
  isStoreUnavailable: boolean;
  isRegionWithoutLifetime: boolean;
  isAcknowledgementFailing: boolean;
  hasFreeTrial: boolean;
  checkoutOutcome: 'purchased' | 'pending' | 'cancelled' | 'already-owned' | 'failed';
  accountPurchases: AccountPurchase[];
};

export const DEFAULT_BILLING_SCENARIO: BillingScenario = {
  isOffline: false,
  isStoreUnavailable: false,
  isRegionWithoutLifetime: false,
  isAcknowledgementFailing: false,
  hasFreeTrial: false,
  checkoutOutcome: 'purchased',
  accountPurchases: [],
};

/** Any zustand store whose state includes a BillingScenario. */
export type BillingScenarioStore = {
  getState(): BillingScenario;
  setState(changes: Partial<BillingScenario>): void;
  subscribe(listener: (current: BillingScenario, previous: BillingScenario) => void): () => void;
};

export function createBillingScenarioStore(
  overrides: Partial<BillingScenario> = {},
): BillingScenarioStore {
  return createStore(() => ({ ...DEFAULT_BILLING_SCENARIO, ...overrides }));
}
