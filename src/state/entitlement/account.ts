import { useStore } from 'zustand';

import {
  type AccountNotice,
  getAccountNotice,
  getActiveProductId,
} from '../../domain/entitlement/account-status';
import { LIFETIME_ID, type ProductId } from '../../domain/entitlement/product';
import { findSubscription } from '../../domain/entitlement/purchase';
import type { AppContext } from '../app-context';
import { useApp } from '../use-app';

export function getCurrentProductId(app: AppContext): ProductId | null {
  return getActiveProductId(app.stores.entitlement.getState(), app.ports.system.getNowMs());
}

export function getCurrentNotice({ stores, ports }: AppContext): AccountNotice | null {
  const { purchases } = stores.billing.getState();
  return getAccountNotice(stores.entitlement.getState(), purchases, ports.system.getNowMs());
}

export function useActiveProductId(): ProductId | null {
  const app = useApp();
  return useStore(app.stores.entitlement, () => getCurrentProductId(app));
}

export function useAccountNotice(): AccountNotice | null {
  const { stores, ports } = useApp();
  const purchases = useStore(stores.billing, (state) => state.purchases);
  return useStore(stores.entitlement, (entitlement) =>
    getAccountNotice(entitlement, purchases, ports.system.getNowMs()),
  );
}

/** The subscription that the store lists or, before a verified check, the leased one. */
export function useSubscriptionId(): ProductId | null {
  const purchases = useStore(useApp().stores.billing, (state) => state.purchases);
  const activeProductId = useActiveProductId();
  const leasedProductId = activeProductId === LIFETIME_ID ? null : activeProductId;
  return findSubscription(purchases)?.productId ?? leasedProductId;
}
