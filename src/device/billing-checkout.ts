import type {
  MutationRequestPurchaseArgs,
  Purchase,
  RequestSubscriptionAndroidProps,
} from 'expo-iap';

import { LIFETIME_ID, MONTHLY_ID, type ProductId, YEARLY_ID } from '../domain/entitlement/product';
import type { BillingFailure } from '../ports/billing';
import { classifyError, type IapLibrary } from './billing-library';
import { fetchStoreOffers } from './billing-offers';

/** How long to wait for an event after `requestPurchase` resolves without a purchase. */
const EVENT_TIMEOUT_MS = 30_000;

/** Without these parameters, Google Play would bill both subscriptions. */
async function getReplacementParams(
  iap: IapLibrary,
  productId: ProductId,
): Promise<Partial<RequestSubscriptionAndroidProps>> {
  const oldProductId = productId === YEARLY_ID ? MONTHLY_ID : YEARLY_ID;
  const purchases = await iap.getAvailablePurchases({ includeSuspendedAndroid: true });
  const oldPurchase = purchases.find(
    (purchase) => purchase.productId === oldProductId && purchase.purchaseState === 'purchased',
  );
  if (!oldPurchase) return {};
  return {
    purchaseToken: oldPurchase.purchaseToken,
    subscriptionProductReplacementParams: { oldProductId, replacementMode: 'charge-full-price' },
  };
}

/** Fetches the offer again, because offer tokens expire. Returns null if `sku` is not on sale. */
export async function buildPurchaseRequest(
  iap: IapLibrary,
  sku: ProductId,
): Promise<MutationRequestPurchaseArgs | null> {
  const storeOffer = (await fetchStoreOffers(iap)).find(({ offer }) => offer.productId === sku);
  if (!storeOffer) return null;
  if (sku === LIFETIME_ID) {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }

  const { offerToken } = storeOffer;
  // The App Store has no offer tokens, and itself replaces a subscription of the same group.
  if (offerToken === null) return { type: 'subs', request: { apple: { sku } } };

  const replacementParams = await getReplacementParams(iap, sku);
  const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken }], ...replacementParams };
  return { type: 'subs', request: { google } };
}

/** The outcome can arrive as an event, as the promise's result or as both. The first one counts. */
export function runCheckout(
  iap: IapLibrary,
  productId: ProductId,
  request: MutationRequestPurchaseArgs,
): Promise<Purchase | BillingFailure> {
  return new Promise((resolve) => {
    let isFinished = false;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const subscriptions = [
      iap.purchaseUpdatedListener(handlePurchase),
      iap.purchaseErrorListener(handleError),
    ];

    function finishCheckout(result: Purchase | BillingFailure) {
      isFinished = true;
      clearTimeout(timeout);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result);
    }

    function handlePurchase(purchase: Purchase) {
      if (purchase.productId === productId) finishCheckout(purchase);
    }

    function handleError(error: unknown) {
      finishCheckout(classifyError(error));
    }

    iap.requestPurchase(request).then((result) => {
      [result ?? []].flat().forEach(handlePurchase);
      if (isFinished) return;
      // A purchase that completes after the timeout still reaches `subscribeToPurchases`.
      timeout = setTimeout(() => finishCheckout('cancelled'), EVENT_TIMEOUT_MS);
    }, handleError);
  });
}
