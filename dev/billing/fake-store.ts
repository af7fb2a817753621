// The rules of the fake store. The fake billing port and the fake expo-iap both run on them.
import type { IntroPhase, Offer } from '../../src/domain/entitlement/offer';
import {
  LIFETIME_ID,
  MONTHLY_ID,
  PRODUCT_IDS,
  type ProductId,
  YEARLY_ID,
} from '../../src/domain/entitlement/product';
import type { AccountPurchase, BillingScenarioStore } from './billing-scenario';

export type ListedPurchase = AccountPurchase & { state: 'purchased' | 'pending' | 'suspended' };
export type CheckoutFailure = 'unavailable' | 'cancelled' | 'already-owned' | 'failed';

const AMOUNTS_USD = { [MONTHLY_ID]: 2.99, [YEARLY_ID]: 19.99, [LIFETIME_ID]: 49.99 };
const FREE_TRIAL: IntroPhase = { displayPrice: null, unit: 'day', unitsPerCycle: 7, cycleCount: 1 };

export function isStoreReachable(scenario: BillingScenarioStore): boolean {
  const { isOffline, isStoreUnavailable } = scenario.getState();
  return !isOffline && !isStoreUnavailable;
}

export function listOffers(scenario: BillingScenarioStore): Offer[] {
  const { isRegionWithoutLifetime, hasFreeTrial } = scenario.getState();
  const productIds = PRODUCT_IDS.filter((id) => id !== LIFETIME_ID || !isRegionWithoutLifetime);
  return productIds.map((productId) => ({
    productId,
    displayPrice: `$${AMOUNTS_USD[productId]}`,
    amount: AMOUNTS_USD[productId],
    introPhases: hasFreeTrial && productId === YEARLY_ID ? [FREE_TRIAL] : [],
  }));
}

function isListed(purchase: AccountPurchase): purchase is ListedPurchase {
  return purchase.state !== 'expired';
}

export function listPurchases(scenario: BillingScenarioStore): ListedPurchase[] {
  return scenario.getState().accountPurchases.filter(isListed);
}

export function getOtherSubscriptionId(productId: ProductId): ProductId | null {
  if (productId === LIFETIME_ID) return null;
  return productId === YEARLY_ID ? MONTHLY_ID : YEARLY_ID;
}

export function checkOutProduct(
  scenario: BillingScenarioStore,
  productId: ProductId,
  replacedProductId: string | null,
): ListedPurchase | CheckoutFailure {
  const { checkoutOutcome } = scenario.getState();
  const owned = listPurchases(scenario);
  if (!isStoreReachable(scenario)) return 'unavailable';
  if (owned.some((purchase) => purchase.productId === productId)) return 'already-owned';
  if (checkoutOutcome === 'cancelled' || checkoutOutcome === 'failed') return checkoutOutcome;

  const isPending = checkoutOutcome === 'pending';
  const state = isPending ? 'pending' : 'purchased';
  const purchase: ListedPurchase = { productId, state, isAcknowledged: false };
  const retained = owned.filter((other) => isPending || other.productId !== replacedProductId);
  scenario.setState({ accountPurchases: [...retained, purchase] });
  // `already-owned` simulates a purchase on another device that this one has not seen yet.
  return checkoutOutcome === 'already-owned' ? checkoutOutcome : purchase;
}

export function acknowledgeProduct(scenario: BillingScenarioStore, productId: string): void {
  const { accountPurchases, isAcknowledgementFailing } = scenario.getState();
  if (isAcknowledgementFailing || !isStoreReachable(scenario)) return;
  scenario.setState({
    accountPurchases: accountPurchases.map((purchase) =>
      purchase.productId === productId ? { ...purchase, isAcknowledged: true } : purchase,
    ),
  });
}

/** A subscription that settles replaces the account's other subscription. */
export function settlePendingPurchase(scenario: BillingScenarioStore): void {
  const { accountPurchases } = scenario.getState();
  const pending = accountPurchases.find(({ state }) => state === 'pending');
  if (!pending) return;
  const replacedProductId = getOtherSubscriptionId(pending.productId);
  const retained = accountPurchases.filter(
    (purchase) => purchase !== pending && purchase.productId !== replacedProductId,
  );
  scenario.setState({ accountPurchases: [...retained, { ...pending, state: 'purchased' }] });
}

/** As on Google Play, settlement is the only account change that a running app is notified of. */
export function subscribeToSettlements(
  scenario: BillingScenarioStore,
  listener: (purchase: ListedPurchase) => void,
): () => void {
  return scenario.subscribe((_current, previous) => {
    const pendingIds = previous.accountPurchases
      .filter(({ state }) => state === 'pending')
      .map(({ productId }) => productId);
    listPurchases(scenario)
      .filter(({ productId, state }) => state === 'purchased' && pendingIds.includes(productId))
      .forEach((purchase) => listener(purchase));
  });
}
