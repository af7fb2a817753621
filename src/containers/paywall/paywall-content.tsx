import Smartphone from '@lucide/icons/icons/smartphone';
import { StyleSheet } from 'react-native';

import type { PaidFeature } from '../../domain/entitlement/access';
import { LIFETIME_ID } from '../../domain/entitlement/product';
import { useAppNavigation } from '../../navigation/routes';
import { useActiveProductId } from '../../state/entitlement/account';
import { BILLING_MESSAGES } from '../../state/entitlement/billing-messages';
import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AccountNoticeBanner, ManageSubscriptionButton, RestoreButton } from './account-controls';
import { ProBenefits } from './pro-benefits';
import { StoreOffers } from './store-offers';

/** Has no scrolling or padding of its own, so that a screen can embed it. */
export function PaywallContent({ feature }: { feature?: PaidFeature }) {
  const { billing } = useApp().ports;
  const navigation = useAppNavigation();
  const ownsLifetime = useActiveProductId() === LIFETIME_ID;

  return (
    <Column gap="lg" role="region" aria-label="Pro offer">
      <ProBenefits feature={feature} />
      <AccountNoticeBanner />
      <ManageSubscriptionButton />
      {!billing && <Banner icon={Smartphone} message={BILLING_MESSAGES.noStore} />}
      {billing && !ownsLifetime && <StoreOffers storeName={billing.storeName} />}
      <Column>
        <Row wraps style={styles.links}>
          <RestoreButton variant="link" />
          <Button
            variant="link"
            label="Privacy and terms"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
        <Text variant="caption" color="muted" style={LAYOUT_STYLES.centerText}>
          Pro is optional. Free recipes, timers, basic pantry matching and the shopping list never
          lock.
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
});
