import { EventEmitter } from 'node:events';

import type { IapPlatform, MutationRequestPurchaseArgs } from 'expo-iap';

import type { IapLibrary } from '../../src/device/billing-library';
import { isProductId, type ProductId } from '../../src/domain/entitlement/product';
import type { BillingScenarioStore } from './billing-scenario';
import {
  buildAndroidProduct,
  buildIosProduct,
  buildPurchase,
  getPurchaseToken,
} from './fake-iap-records';
import {
  acknowledgeProduct,
  type CheckoutFailure,
  checkOutProduct,
  getOtherSubscriptionId,
  isStoreReachable,
  listOffers,
  listPurchases,
  subscribeToSettlements,
} from './fake-store';

const ERROR_CODES: Record<CheckoutFailure, string> = {
  unavailable: 'billing-unavailable',
  cancelled: 'user-cancelled',
  'already-owned': 'already-owned',
  failed: 'purchase-error',
};

function createError(code: string): Error {
  return Object.assign(new Error(`Fake expo-iap error: ${code}`), { code });
}

/** Google Play replaces a subscription only when the request names it and carries its token. */
function getReplacedAndroidProductId(args: MutationRequestPurchaseArgs): string | null {
  if (args.type !== 'subs') return null;
  const { google } = args.request;
  if (!google?.subscriptionOffers?.length) throw createError('sku-offer-mismatch');
  const oldProductId = google.subscriptionProductReplacementParams?.oldProductId;
  if (!oldProductId) return null;
  if (google.purchaseToken !== getPurchaseToken(oldProductId)) throw createError('developer-error');
  return oldProductId;
}

/** expo-iap over the fake store. tsc checks it against the library's own types. */
export function createFakeIap(scenario: BillingScenarioStore, platform: IapPlatform): IapLibrary {
  const events = new EventEmitter();
  const isIos = platform === 'ios';
  let isConnected = false;

  subscribeToSettlements(scenario, (purchase) => {
    events.emit('purchase-updated', buildPurchase(purchase, platform));
  });

  function assertConnected() {
    if (scenario.getState().isStoreUnavailable) isConnected = false;
    if (!isConnected) throw createError('not-prepared');
  }

  function assertReachable() {
    assertConnected();
    if (!isStoreReachable(scenario)) throw createError('network-error');
  }

  function getRequestedProductId({ request }: MutationRequestPurchaseArgs): ProductId {
    const sku = isIos ? request.apple?.sku : request.google?.skus[0];
    if (!sku || !isProductId(sku)) throw createError('empty-sku-list');
    return sku;
  }

  return {
    async initConnection() {
      if (scenario.getState().isStoreUnavailable) throw createError('init-connection');
      isConnected = true;
      return true;
    },

    async fetchProducts({ skus }) {
      assertReachable();
      const offers = listOffers(scenario).filter(({ productId }) => skus.includes(productId));
      if (isIos) return offers.map(buildIosProduct);
      return skus.map((sku) =>
        buildAndroidProduct(
          sku,
          offers.find(({ productId }) => productId === sku),
        ),
      );
    },

    isEligibleForIntroOfferIOS: async () => true,

    async requestPurchase(args) {
      assertConnected();
      const productId = getRequestedProductId(args);
      const replacedProductId = isIos
        ? getOtherSubscriptionId(productId)
        : getReplacedAndroidProductId(args);
      const result = checkOutProduct(scenario, productId, replacedProductId);
      if (typeof result === 'string') {
        const error = createError(ERROR_CODES[result]);
        events.emit('purchase-error', error);
        throw error;
      }
      const purchase = buildPurchase(result, platform);
      events.emit('purchase-updated', purchase);
      return isIos ? purchase : [purchase];
    },

    purchaseUpdatedListener(listener) {
      events.on('purchase-updated', listener);
      return { remove: () => void events.off('purchase-updated', listener) };
    },

    purchaseErrorListener(listener) {
      events.on('purchase-error', listener);
      return { remove: () => void events.off('purchase-error', listener) };
    },

    async getAvailablePurchases(options) {
      assertConnected();
      return listPurchases(scenario)
        .filter(({ state }) => state !== 'suspended' || options?.includeSuspendedAndroid)
        .map((purchase) => buildPurchase(purchase, platform));
    },

    // Resolves even after a failed acknowledgement, as the library does.
    async finishTransaction({ purchase, isConsumable }) {
      assertConnected();
      if (isConsumable) throw createError('developer-error');
      acknowledgeProduct(scenario, purchase.productId);
    },

    restorePurchases: async () => assertReachable(),
    deepLinkToSubscriptions: async () => assertReachable(),
  };
}
