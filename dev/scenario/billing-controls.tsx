import { useStore } from 'zustand';

import { PRODUCT_LABELS } from '../../src/domain/entitlement/format-offer';
import { LIFETIME_ID, MONTHLY_ID } from '../../src/domain/entitlement/product';
import { Button } from '../../src/ui/button';
import { RadioChips } from '../../src/ui/chip-group';
import { Row } from '../../src/ui/layout';
import { SwitchRow } from '../../src/ui/switch-row';
import { Heading, Text } from '../../src/ui/text';
import type { AccountPurchase } from '../billing/billing-scenario';
import { settlePendingPurchase } from '../billing/fake-store';
import type { ScenarioStore } from './scenario-store';

const ACCOUNTS_BY_LABEL: Record<string, AccountPurchase[]> = {
  'No purchases': [],
  'Account owns lifetime': [{ productId: LIFETIME_ID, state: 'purchased', isAcknowledged: true }],
  'Bought outside the app': [{ productId: MONTHLY_ID, state: 'purchased', isAcknowledged: false }],
  'Suspended subscription': [{ productId: MONTHLY_ID, state: 'suspended', isAcknowledged: true }],
  'Expired subscription': [{ productId: MONTHLY_ID, state: 'expired', isAcknowledged: true }],
};

const CHECKOUT_OPTIONS = [
  { value: 'purchased', label: 'Succeeds' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'pending', label: 'Pending' },
  { value: 'already-owned', label: 'Already owned' },
  { value: 'failed', label: 'Fails' },
] as const;

const SWITCHES = [
  { key: 'isStoreUnavailable', label: 'Store unavailable' },
  { key: 'isRegionWithoutLifetime', label: 'Region without lifetime' },
  { key: 'isAcknowledgementFailing', label: 'Acknowledgement failing' },
  { key: 'hasFreeTrial', label: 'Free trial' },
] as const;

function formatPurchase({ productId, state, isAcknowledged }: AccountPurchase): string {
  return `${PRODUCT_LABELS[productId].name}: ${state}${isAcknowledged ? '' : ', unacknowledged'}.`;
}

export function BillingControls({ store }: { store: ScenarioStore }) {
  const scenario = useStore(store);
  const { accountPurchases } = scenario;

  /** A real account changes outside the app, which notices on its return to the foreground. */
  function replaceAccount(purchases: AccountPurchase[]) {
    store.setState({ accountPurchases: purchases });
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <>
      <Heading level={3}>Store account</Heading>
      <Text>{accountPurchases.map(formatPurchase).join(' ') || 'The account is empty.'}</Text>
      <Row wraps>
        {accountPurchases.some(({ state }) => state === 'pending') && (
          <Button
            variant="tonal"
            label="Settle pending purchase"
            onPress={() => settlePendingPurchase(store)}
          />
        )}
        {Object.entries(ACCOUNTS_BY_LABEL).map(([label, purchases]) => (
          <Button key={label} label={label} onPress={() => replaceAccount(purchases)} />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        The account survives a fresh install. The app keeps a removed lifetime unlock for a day, or
        until a fresh install.
      </Text>
      <Heading level={3}>Store</Heading>
      <RadioChips
        label="Next purchase"
        options={CHECKOUT_OPTIONS}
        value={scenario.checkoutOutcome}
        onChange={(checkoutOutcome) => store.setState({ checkoutOutcome })}
      />
      {SWITCHES.map(({ key, label }) => (
        <SwitchRow
          key={key}
          label={label}
          isOn={scenario[key]}
          onChange={(isOn) => store.setState({ [key]: isOn })}
        />
      ))}
    </>
  );
}
