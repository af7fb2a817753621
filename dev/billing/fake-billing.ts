import { LIFETIME_ID } from '../../src/domain/entitlement/product';
import type { Purchase } from '../../src/domain/entitlement/purchase';
import type { BillingPort } from '../../src/ports/billing';
import type { BillingScenarioStore } from './billing-scenario';
import {
  acknowledgeProduct,
  checkOutProduct,
  getOtherSubscriptionId,
  isStoreReachable,
  type ListedPurchase,
  listOffers,
  listPurchases,
  subscribeToSettlements,
} from './fake-store';

function convertPurchase(purchase: ListedPurchase): Purchase {
  return { ...purchase, willRenew: purchase.productId !== LIFETIME_ID, endsAtMs: null };
}

export function createFakeBilling(scenario: BillingScenarioStore): BillingPort {
  return {
    storeName: 'Google Play',

    async loadOffers() {
      if (!isStoreReachable(scenario)) return { status: 'unavailable' };
      return { status: 'loaded', offers: listOffers(scenario) };
    },

    async requestPurchase(productId) {
      const result = checkOutProduct(scenario, productId, getOtherSubscriptionId(productId));
      if (typeof result === 'string') return { status: result };
      return { status: 'created', purchase: convertPurchase(result) };
    },

    // Succeeds offline, as Google Play does from its cache.
    async queryPurchases() {
      if (scenario.getState().isStoreUnavailable) return { status: 'unavailable' };
      return { status: 'loaded', purchases: listPurchases(scenario).map(convertPurchase) };
    },

    syncAccount: async () => (isStoreReachable(scenario) ? 'synced' : 'unavailable'),
    acknowledgePurchase: async (productId) => acknowledgeProduct(scenario, productId),
    subscribeToPurchases: (listener) =>
      subscribeToSettlements(scenario, (purchase) => listener(convertPurchase(purchase))),
    openSubscriptionSettings: async () => (isStoreReachable(scenario) ? 'opened' : 'unavailable'),
  };
}
