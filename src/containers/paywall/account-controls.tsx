import ExternalLink from '@lucide/icons/icons/external-link';
import { useStore } from 'zustand';

import { useAccountNotice, useSubscriptionId } from '../../state/entitlement/account';
import {
  openSubscriptionSettings,
  restorePurchases,
} from '../../state/entitlement/billing-actions';
import { NOTICE_MESSAGES } from '../../state/entitlement/billing-messages';
import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export function AccountNoticeBanner() {
  const notice = useAccountNotice();
  return notice && <Banner message={NOTICE_MESSAGES[notice]} />;
}

export function RestoreButton({ variant }: { variant?: 'link' }) {
  const app = useApp();
  const isBusy = useStore(app.stores.billing, (state) => state.isBusy);
  if (!app.ports.billing) return null;
  return (
    <Button
      variant={variant}
      label="Restore purchases"
      disabled={isBusy}
      onPress={() => void restorePurchases(app)}
    />
  );
}

export function ManageSubscriptionButton() {
  const app = useApp();
  const subscriptionId = useSubscriptionId();
  if (subscriptionId === null) return null;
  return (
    <Button
      icon={ExternalLink}
      label="Manage subscription"
      onPress={() => void openSubscriptionSettings(app, subscriptionId)}
    />
  );
}
