import type { AccountNotice } from '../../domain/entitlement/account-status';

export const BILLING_MESSAGES = {
  unavailable: 'Store unavailable, try later',
  failed: 'The purchase didn’t go through. Please try again.',
  settled: 'Payment received. Pro is unlocked.',
  nothingToRestore: 'No purchases found. Check that you’re signed in to the account that paid.',
  noStore:
    'Pro is bought and used in the Android and iPhone apps, through Google Play or the App Store. This web version has no store.',
};

export const NOTICE_MESSAGES: Record<AccountNotice, string> = {
  pending: 'Payment pending. Your purchase unlocks as soon as it goes through.',
  suspended: 'Your subscription is paused or its payment was declined.',
  unverified: 'Your subscription couldn’t be confirmed. Go online and tap Restore purchases.',
  'redundant-subscription':
    'You own Lifetime, but your subscription still renews. Cancel it so you don’t pay twice.',
};
