import type { Purchase } from 'expo-iap';

import type { BillingPort } from '../ports/billing';
import { buildPurchaseRequest, runCheckout } from './billing-checkout';
import { classifyError, type IapLibrary } from './billing-library';
import { fetchStoreOffers } from './billing-offers';
import { convertPurchase } from './billing-purchases';

/** Equals `android.package` in app.json. */
const ANDROID_PACKAGE_NAME = 'app.airfryerrecipe';
const STORE_NAMES = { android: 'Google Play', ios: 'the App Store' };
const REQUEST_TIMEOUT_MS = 15_000;

export function createIapBilling(iap: IapLibrary, platform: 'android' | 'ios'): BillingPort {
  let connection: Promise<boolean> | null = null;
  /** `finishTransaction` takes the library's own purchase object. */
  const latestPurchasesByProductId = new Map<string, Purchase>();

  async function runConnected<Value>(request: () => Promise<Value>): Promise<Value | null> {
    connection ??= iap.initConnection();
    return (await connection) ? request() : null;
  }

  /** Returns null after an error or a timeout, and the next request then reconnects. */
  async function sendRequest<Value>(request: () => Promise<Value>): Promise<Value | null> {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const deadline = new Promise<null>((resolve) => {
      timeout = setTimeout(() => resolve(null), REQUEST_TIMEOUT_MS);
    });
    const value = await Promise.race([runConnected(request).catch(() => null), deadline]);
    clearTimeout(timeout);
    if (value === null) connection = null;
    return value;
  }

  /** Only connecting has a timeout, because `showPrompt` waits for the user. */
  async function runPrompt(showPrompt: () => Promise<unknown>) {
    const isConnected = await sendRequest(async () => true);
    if (!isConnected) return 'unavailable';
    try {
      await showPrompt();
      return 'completed';
    } catch (error) {
      if (classifyError(error) === 'cancelled') return 'cancelled';
      connection = null;
      return 'unavailable';
    }
  }

  function trackPurchase(iapPurchase: Purchase) {
    latestPurchasesByProductId.set(iapPurchase.productId, iapPurchase);
    return convertPurchase(iapPurchase);
  }

  return {
    storeName: STORE_NAMES[platform],

    async loadOffers() {
      const storeOffers = await sendRequest(() => fetchStoreOffers(iap));
      if (!storeOffers?.length) return { status: 'unavailable' };
      return { status: 'loaded', offers: storeOffers.map(({ offer }) => offer) };
    },

    async requestPurchase(productId) {
      const request = await sendRequest(() => buildPurchaseRequest(iap, productId));
      if (!request) return { status: 'unavailable' };
      const result = await runCheckout(iap, productId, request);
      if (result === 'unavailable') connection = null;
      if (typeof result === 'string') return { status: result };
      const purchase = trackPurchase(result);
      return purchase ? { status: 'created', purchase } : { status: 'failed' };
    },

    async queryPurchases() {
      const iapPurchases = await sendRequest(() =>
        iap.getAvailablePurchases({ includeSuspendedAndroid: true }),
      );
      if (!iapPurchases) return { status: 'unavailable' };
      const purchases = iapPurchases.map(trackPurchase).filter((purchase) => purchase !== null);
      return { status: 'loaded', purchases };
    },

    async syncAccount() {
      const result = await runPrompt(() => iap.restorePurchases());
      return result === 'completed' ? 'synced' : result;
    },

    async acknowledgePurchase(productId) {
      const purchase = latestPurchasesByProductId.get(productId);
      if (!purchase) return;
      await sendRequest(() => iap.finishTransaction({ purchase, isConsumable: false }));
    },

    subscribeToPurchases(listener) {
      const subscription = iap.purchaseUpdatedListener((iapPurchase) => {
        const purchase = trackPurchase(iapPurchase);
        if (purchase) listener(purchase);
      });
      return () => subscription.remove();
    },

    async openSubscriptionSettings(productId) {
      const options = { skuAndroid: productId, packageNameAndroid: ANDROID_PACKAGE_NAME };
      const result = await runPrompt(() => iap.deepLinkToSubscriptions(options));
      return result === 'unavailable' ? result : 'opened';
    },
  };
}
