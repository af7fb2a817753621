import { useState } from 'react';
import { useStore } from 'zustand';

import { formatOfferTerms } from '../../domain/entitlement/format-offer';
import { getYearlySavingPercent, type Offer, selectUpgrades } from '../../domain/entitlement/offer';
import {
  LIFETIME_ID,
  MONTHLY_ID,
  type ProductId,
  YEARLY_ID,
} from '../../domain/entitlement/product';
import { useActiveProductId, useSubscriptionId } from '../../state/entitlement/account';
import { buyProduct } from '../../state/entitlement/billing-actions';
import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, LAYOUT_STYLES } from '../../ui/layout';
import { Text } from '../../ui/text';
import { OfferOption } from './offer-option';

const BUY_LABELS: Record<ProductId, string> = {
  [YEARLY_ID]: 'Subscribe yearly',
  [MONTHLY_ID]: 'Subscribe monthly',
  [LIFETIME_ID]: 'Buy lifetime',
};

export function OfferPicker({ offers, storeName }: { offers: Offer[]; storeName: string }) {
  const app = useApp();
  const isBusy = useStore(app.stores.billing, (state) => state.isBusy);
  const activeProductId = useActiveProductId();
  const hasSubscription = useSubscriptionId() !== null;
  const [selectedId, setSelectedId] = useState<ProductId | null>(null);

  const upgrades = selectUpgrades(offers, activeProductId);
  const selected = upgrades.find(({ productId }) => productId === selectedId) ?? upgrades[0];
  if (!selected) return null;
  const isSwitch = activeProductId === MONTHLY_ID && selected.productId === YEARLY_ID;

  return (
    <Column gap="md">
      <Column gap="sm" role="radiogroup" aria-label="Ways to pay">
        {upgrades.map((offer) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            savingPercent={offer.productId === YEARLY_ID ? getYearlySavingPercent(offers) : null}
            isSelected={offer === selected}
            onSelect={() => setSelectedId(offer.productId)}
          />
        ))}
      </Column>
      {hasSubscription && selected.productId === LIFETIME_ID && (
        <Banner
          message={`Buying Lifetime doesn’t end your subscription. Cancel it in ${storeName} so you don’t pay twice.`}
        />
      )}
      <Button
        variant="primary"
        size="large"
        label={isSwitch ? 'Switch to yearly' : BUY_LABELS[selected.productId]}
        disabled={isBusy}
        onPress={() => void buyProduct(app, selected.productId)}
      />
      <Text variant="caption" style={LAYOUT_STYLES.centerText}>
        {isSwitch && 'Replaces your monthly subscription today. '}
        {formatOfferTerms(selected, storeName)}
      </Text>
    </Column>
  );
}
