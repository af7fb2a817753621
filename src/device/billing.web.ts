import type { BillingPort } from '../ports/billing';

/** A browser has no store. */
export function createBilling(): BillingPort | null {
  return null;
}
