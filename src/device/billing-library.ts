import type * as ExpoIap from 'expo-iap';
import * as v from 'valibot';

import type { BillingFailure } from '../ports/billing';

/** The part of expo-iap in use. It excludes the functions that contact a third party. */
export type IapLibrary = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'isEligibleForIntroOfferIOS'
  | 'requestPurchase'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'getAvailablePurchases'
  | 'finishTransaction'
  | 'restorePurchases'
  | 'deepLinkToSubscriptions'
>;

const FAILURES_BY_ERROR_CODE: Partial<Record<string, BillingFailure>> = {
  'user-cancelled': 'cancelled',
  'already-owned': 'already-owned',
  pending: 'deferred',
  'deferred-payment': 'deferred',
  'billing-unavailable': 'unavailable',
  'service-error': 'unavailable',
  'service-disconnected': 'unavailable',
  'service-timeout': 'unavailable',
  'network-error': 'unavailable',
  'init-connection': 'unavailable',
  'not-prepared': 'unavailable',
  'query-product': 'unavailable',
} satisfies Partial<Record<`${ExpoIap.ErrorCode}`, BillingFailure>>;

const codedErrorSchema = v.object({ code: v.string() });

export function classifyError(error: unknown): BillingFailure {
  if (!v.is(codedErrorSchema, error)) return 'failed';
  return FAILURES_BY_ERROR_CODE[error.code] ?? 'failed';
}
