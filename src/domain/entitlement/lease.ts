import { type Entitlement, FREE_ENTITLEMENT } from './entitlement';
import { LIFETIME_ID } from './product';
import { isQualifying, type Purchase } from './purchase';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Google Play reports no expiry, so a subscription is a lease that each verified check renews. */
const LEASE_DURATION_MS = 7 * DAY_MS;
/** Google Play's cache can lose a purchase, so one empty check does not revoke lifetime. */
const LIFETIME_REVOCATION_DELAY_MS = DAY_MS;

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function createGrant({ productId, endsAtMs }: Purchase, nowMs: number): Entitlement {
  const now = formatTimestamp(nowMs);
  const grant: Entitlement = { ...FREE_ENTITLEMENT, tier: 'pro', productId, lastVerifiedAt: now };
  if (productId === LIFETIME_ID) return { ...grant, lifetime: true };

  const expiresAtMs = Math.min(nowMs + LEASE_DURATION_MS, endsAtMs ?? Infinity);
  return { ...grant, expiresAt: formatTimestamp(expiresAtMs), lastObservedAt: now };
}

/** A purchase event describes one product, so it can grant access but never remove it. */
export function applyPurchaseEvent(
  entitlement: Entitlement,
  purchase: Purchase,
  nowMs: number,
): Entitlement {
  const wouldReplaceLifetime = entitlement.lifetime && purchase.productId !== LIFETIME_ID;
  if (wouldReplaceLifetime || !isQualifying(purchase, nowMs)) return entitlement;
  return createGrant(purchase, nowMs);
}

/** `purchases` is the account's complete list, from a query that resolved while online. */
export function applyVerifiedCheck(
  entitlement: Entitlement,
  purchases: Purchase[],
  nowMs: number,
): Entitlement {
  const now = formatTimestamp(nowMs);
  const qualifying = purchases.filter((purchase) => isQualifying(purchase, nowMs));
  const lifetimePurchase = qualifying.find(({ productId }) => productId === LIFETIME_ID);
  if (lifetimePurchase) return createGrant(lifetimePurchase, nowMs);

  if (entitlement.lifetime) {
    const lifetimeMissingSince = entitlement.lifetimeMissingSince ?? now;
    const isRevoked = nowMs - Date.parse(lifetimeMissingSince) >= LIFETIME_REVOCATION_DELAY_MS;
    if (!isRevoked) return { ...entitlement, lifetimeMissingSince, lastVerifiedAt: now };
  }

  const [subscription] = qualifying;
  if (subscription) return createGrant(subscription, nowMs);
  return { ...FREE_ENTITLEMENT, lastVerifiedAt: now };
}

/**
 * Records a clock reading. A rollback moves `expiresAt` back by the same amount, so the remaining
 * time never grows. An ended lease is removed, and only the store can start another.
 */
export function advanceLease(entitlement: Entitlement, nowMs: number): Entitlement {
  const { expiresAt, lastObservedAt } = entitlement;
  if (expiresAt === null) return entitlement;

  const rollbackMs = lastObservedAt === null ? 0 : Math.max(0, Date.parse(lastObservedAt) - nowMs);
  const expiresAtMs = Date.parse(expiresAt) - rollbackMs;
  if (expiresAtMs <= nowMs) {
    return { ...entitlement, tier: 'free', expiresAt: null, lastObservedAt: null };
  }
  return {
    ...entitlement,
    expiresAt: formatTimestamp(expiresAtMs),
    lastObservedAt: formatTimestamp(nowMs),
  };
}
