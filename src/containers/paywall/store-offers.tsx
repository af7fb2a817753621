import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { refreshOffers } from '../../state/entitlement/billing-actions';
import { BILLING_MESSAGES } from '../../state/entitlement/billing-messages';
import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';
import { useColors } from '../../ui/theme';
import { OfferPicker } from './offer-picker';

export function StoreOffers({ storeName }: { storeName: string }) {
  const app = useApp();
  const { accent } = useColors();
  const result = useStore(app.stores.billing, (state) => state.offers);
  useEffect(() => void refreshOffers(app), [app]);

  if (result.status === 'loading') {
    return <ActivityIndicator aria-label="Loading prices" color={accent} style={styles.loading} />;
  }
  if (result.status === 'unavailable') {
    const action = { label: 'Retry', onPress: () => void refreshOffers(app) };
    return <Banner message={BILLING_MESSAGES.unavailable} action={action} />;
  }
  return <OfferPicker offers={result.offers} storeName={storeName} />;
}

const styles = StyleSheet.create({
  // About the height of the picker, so that the links below it stay in position.
  loading: { height: 306 },
});
