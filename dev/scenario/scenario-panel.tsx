import { clear } from 'idb-keyval';
import FlaskConical from '@lucide/icons/icons/flask-conical';
import { type ComponentType, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { openMmkv, USER_DATA_INSTANCE_ID } from '../../src/device/mmkv';
import { Button } from '../../src/ui/button';
import { RadioChips } from '../../src/ui/chip-group';
import { Icon } from '../../src/ui/icon';
import { Sheet } from '../../src/ui/sheet';
import { SwitchRow } from '../../src/ui/switch-row';
import { LIGHT_COLORS, RADIUS } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/touchable';
import { BillingControls } from './billing-controls';
import type { ScenarioStore } from './scenario-store';

const ALERT_OPTIONS = [
  { value: 'browser', label: 'Ask the browser' },
  { value: 'possibly-late', label: 'No exact alarms' },
  { value: 'off', label: 'Denied' },
] as const;

async function simulateFreshInstall() {
  await clear();
  openMmkv(USER_DATA_INSTANCE_ID).clearAll();
  window.location.assign('/');
}

function ScenarioSheet({ store, onClose }: { store: ScenarioStore; onClose(): void }) {
  const scenario = useStore(store);
  const footer = (
    <>
      <Button variant="primary" label="Restart app" onPress={() => window.location.reload()} />
      <Button label="Fresh install" onPress={() => void simulateFreshInstall()} />
    </>
  );
  return (
    <Sheet title="Scenarios" onClose={onClose} footer={footer}>
      <SwitchRow
        label="Offline"
        isOn={scenario.isOffline}
        onChange={(isOffline) => store.setState({ isOffline })}
      />
      <SwitchRow
        label="Catalog failing"
        isOn={scenario.isCatalogFailing}
        onChange={(isCatalogFailing) => store.setState({ isCatalogFailing })}
      />
      <RadioChips
        label="Alerts"
        options={ALERT_OPTIONS}
        value={scenario.alertPermission}
        onChange={(alertPermission) => store.setState({ alertPermission })}
      />
      <BillingControls store={store} />
    </Sheet>
  );
}

/** Wraps `App` with a small tab at the top edge that opens the scenario sheet. */
export function addScenarioPanel(App: ComponentType, store: ScenarioStore): ComponentType {
  return function AppWithScenarioPanel() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <SafeAreaProvider>
        <App />
        <View role="complementary" style={styles.anchor}>
          <Touchable aria-label="Scenarios" onPress={() => setIsOpen(true)} style={styles.tab}>
            <Icon icon={FlaskConical} color="muted" size={12} />
          </Touchable>
        </View>
        {isOpen && <ScenarioSheet store={store} onClose={() => setIsOpen(false)} />}
      </SafeAreaProvider>
    );
  };
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, alignSelf: 'center' },
  tab: {
    paddingHorizontal: 16,
    paddingVertical: 2,
    backgroundColor: LIGHT_COLORS.line,
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
  },
});
