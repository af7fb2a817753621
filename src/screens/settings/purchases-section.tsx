import Sparkles from '@lucide/icons/icons/sparkles';

import {
  AccountNoticeBanner,
  ManageSubscriptionButton,
  RestoreButton,
} from '../../containers/paywall/account-controls';
import { PRODUCT_LABELS } from '../../domain/entitlement/format-offer';
import { useAppNavigation } from '../../navigation/routes';
import { useActiveProductId } from '../../state/entitlement/account';
import { BILLING_MESSAGES } from '../../state/entitlement/billing-messages';
import { useApp } from '../../state/use-app';
import { Column } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Text } from '../../ui/text';

export function PurchasesSection() {
  const hasStore = useApp().ports.billing !== null;
  const navigation = useAppNavigation();
  const productId = useActiveProductId();
  const tierName = productId ? `Pro ${PRODUCT_LABELS[productId].name}` : 'the free version';

  return (
    <Column gap="sm">
      <LinkRow
        icon={Sparkles}
        label="See Pro"
        detail={`You have ${tierName}`}
        onPress={() => navigation.navigate('Paywall')}
      />
      <AccountNoticeBanner />
      {hasStore ? (
        <>
          <RestoreButton />
          <ManageSubscriptionButton />
        </>
      ) : (
        <Text variant="caption" color="muted">
          {BILLING_MESSAGES.noStore}
        </Text>
      )}
    </Column>
  );
}
