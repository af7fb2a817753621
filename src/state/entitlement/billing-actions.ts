import { PRODUCT_LABELS } from '../../domain/entitlement/format-offer';
import type { ProductId } from '../../domain/entitlement/product';
import { isQualifying } from '../../domain/entitlement/purchase';
import type { BillingPort } from '../../ports/billing';
import type { AppContext } from '../app-context';
import { showToast } from '../toast';
import { getCurrentNotice, getCurrentProductId } from './account';
import { BILLING_MESSAGES, NOTICE_MESSAGES } from './billing-messages';
import { recordPurchase, verifyPurchases } from './purchase-sync';

/** Resolves to the message for the user, or to null after a cancellation. */
type StoreOperation = (billing: BillingPort) => Promise<string | null>;

/** Runs one operation at a time, so that a double tap opens one payment sheet. */
async function runStoreOperation(app: AppContext, operation: StoreOperation): Promise<void> {
  const { billing } = app.ports;
  if (!billing || app.stores.billing.getState().isBusy) return;
  app.stores.billing.setState({ isBusy: true });
  const message = await operation(billing);
  app.stores.billing.setState({ isBusy: false });
  if (message !== null) showToast(app, message);
}

function formatActiveProduct(productId: ProductId): string {
  return `Pro ${PRODUCT_LABELS[productId].name} is active.`;
}

async function runRestore(app: AppContext, billing: BillingPort): Promise<string | null> {
  const syncResult = await billing.syncAccount();
  if (syncResult === 'cancelled') return null;
  if (syncResult === 'unavailable' || (await verifyPurchases(app)) === 'unverified') {
    return BILLING_MESSAGES.unavailable;
  }

  const productId = getCurrentProductId(app);
  if (productId !== null) return `Purchases restored. ${formatActiveProduct(productId)}`;
  const notice = getCurrentNotice(app);
  return notice === null ? BILLING_MESSAGES.nothingToRestore : NOTICE_MESSAGES[notice];
}

export function restorePurchases(app: AppContext): Promise<void> {
  return runStoreOperation(app, (billing) => runRestore(app, billing));
}

export function buyProduct(app: AppContext, productId: ProductId): Promise<void> {
  return runStoreOperation(app, async (billing) => {
    const result = await billing.requestPurchase(productId);
    switch (result.status) {
      case 'created':
        recordPurchase(app, result.purchase);
        if (result.purchase.state === 'pending') return NOTICE_MESSAGES.pending;
        return isQualifying(result.purchase, app.ports.system.getNowMs())
          ? `Thank you! ${formatActiveProduct(productId)}`
          : BILLING_MESSAGES.failed;
      case 'cancelled':
        return null;
      case 'already-owned':
        return runRestore(app, billing);
      case 'deferred':
        return NOTICE_MESSAGES.pending;
      case 'unavailable':
      case 'failed':
        return BILLING_MESSAGES[result.status];
    }
  });
}

export async function openSubscriptionSettings(app: AppContext, productId: ProductId) {
  const result = await app.ports.billing?.openSubscriptionSettings(productId);
  if (result === 'unavailable') showToast(app, BILLING_MESSAGES.unavailable);
}

/** Prices that are already loaded stay visible during the refresh. */
export async function refreshOffers(app: AppContext): Promise<void> {
  const store = app.stores.billing;
  if (!app.ports.billing) return;
  if (store.getState().offers.status === 'unavailable') {
    store.setState({ offers: { status: 'loading' } });
  }
  store.setState({ offers: await app.ports.billing.loadOffers() });
}
