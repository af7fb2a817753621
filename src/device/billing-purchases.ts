import type { PurchaseAndroid, PurchaseIOS } from 'expo-iap';

import { isProductId } from '../domain/entitlement/product';
import type { Purchase } from '../domain/entitlement/purchase';

/** A purchase of either platform. The other platform's fields are absent. */
type IapPurchase = PurchaseAndroid & Omit<PurchaseIOS, 'transactionId'>;

function getPurchaseState(purchase: IapPurchase): Purchase['state'] {
  if (purchase.purchaseState === 'pending') return 'pending';
  if (purchase.revocationDateIOS || purchase.isUpgradedIOS) return 'revoked';
  const renewal = purchase.renewalInfoIOS;
  const isRetryingWithoutGrace = renewal?.isInBillingRetry && !renewal.gracePeriodExpirationDate;
  return purchase.isSuspendedAndroid || isRetryingWithoutGrace ? 'suspended' : 'purchased';
}

/** Returns null for an unknown product or an unknown purchase state. */
export function convertPurchase(purchase: IapPurchase): Purchase | null {
  if (!isProductId(purchase.productId) || purchase.purchaseState === 'unknown') return null;
  const willRenew = purchase.renewalInfoIOS?.willAutoRenew ?? purchase.isAutoRenewing;
  return {
    productId: purchase.productId,
    state: getPurchaseState(purchase),
    // The App Store has no such flag, so its transactions are finished again on every check.
    isAcknowledged: purchase.isAcknowledgedAndroid === true,
    willRenew,
    endsAtMs: willRenew ? null : (purchase.expirationDateIOS ?? null),
  };
}
