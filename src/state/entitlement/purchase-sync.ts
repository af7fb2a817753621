import { applyPurchaseEvent, applyVerifiedCheck } from '../../domain/entitlement/lease';
import { needsAcknowledgement, type Purchase } from '../../domain/entitlement/purchase';
import type { Unsubscribe } from '../../ports/system';
import type { AppContext } from '../app-context';
import { showToast } from '../toast';
import { BILLING_MESSAGES } from './billing-messages';

/** Google Play refunds a purchase that stays unacknowledged for three days. */
function acknowledgePurchases(app: AppContext, purchases: Purchase[]): void {
  for (const { productId } of purchases.filter(needsAcknowledgement)) {
    void app.ports.billing?.acknowledgePurchase(productId);
  }
}

/** Idempotent, because a store can report one purchase several times. */
export function recordPurchase(app: AppContext, purchase: Purchase): void {
  const nowMs = app.ports.system.getNowMs();
  app.stores.billing.setState(({ purchases, purchaseRevision }) => ({
    purchases: [purchase, ...purchases.filter(({ productId }) => productId !== purchase.productId)],
    purchaseRevision: purchaseRevision + 1,
  }));
  app.stores.entitlement.setState((current) => applyPurchaseEvent(current, purchase, nowMs));
  acknowledgePurchases(app, [purchase]);
}

/** Checks the account and retries acknowledgements. Shows nothing, whatever the result. */
export async function verifyPurchases(app: AppContext): Promise<'verified' | 'unverified'> {
  const { billing, network, system } = app.ports;
  const { purchaseRevision } = app.stores.billing.getState();
  const result = await billing?.queryPurchases();
  if (result?.status !== 'loaded' || !(await network.isOnline())) return 'unverified';

  // A result that predates a purchase event would revoke what the user has just bought.
  const isStale = app.stores.billing.getState().purchaseRevision !== purchaseRevision;
  if (isStale) return verifyPurchases(app);

  const { purchases } = result;
  const nowMs = system.getNowMs();
  app.stores.billing.setState({ purchases });
  app.stores.entitlement.setState((current) => applyVerifiedCheck(current, purchases, nowMs));
  acknowledgePurchases(app, purchases);
  return 'verified';
}

function handlePurchaseEvent(app: AppContext, purchase: Purchase): void {
  const { purchases } = app.stores.billing.getState();
  const previous = purchases.find(({ productId }) => productId === purchase.productId);
  recordPurchase(app, purchase);

  if (previous?.state === 'pending' && purchase.state === 'purchased') {
    showToast(app, BILLING_MESSAGES.settled);
  }
  // Another purchase may still qualify, so only the complete list can remove access.
  if (purchase.state === 'revoked' || purchase.state === 'suspended') void verifyPurchases(app);
}

/** Follows the store account: at launch, on each return to the foreground and on each event. */
export function startPurchaseSync(app: AppContext): Unsubscribe {
  const { billing, system } = app.ports;
  const unsubscribeFromPurchases = billing?.subscribeToPurchases((purchase) =>
    handlePurchaseEvent(app, purchase),
  );
  const unsubscribeFromForeground = system.subscribeToForeground(() => void verifyPurchases(app));
  void verifyPurchases(app);
  return () => {
    unsubscribeFromPurchases?.();
    unsubscribeFromForeground();
  };
}
