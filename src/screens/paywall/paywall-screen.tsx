import { useIsFocused } from '@react-navigation/native';
import X from '@lucide/icons/icons/x';
import { useEffect, useRef } from 'react';

import { PaywallContent } from '../../containers/paywall/paywall-content';
import { Screen, ScreenScroll } from '../../containers/screen';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useTier } from '../../state/entitlement/tier';
import { Button } from '../../ui/button';

export function PaywallScreen() {
  const navigation = useAppNavigation();
  const feature = useRouteParams<'Paywall'>()?.feature;
  const isFocused = useIsFocused();
  const tier = useTier();
  const wasFreeRef = useRef(false);

  useEffect(() => {
    if (tier === 'free') wasFreeRef.current = true;
    // A pending purchase can settle while the privacy policy covers this screen.
    if (tier === 'pro' && wasFreeRef.current && isFocused) navigation.goBack();
  }, [tier, isFocused, navigation]);

  const closeLabel = tier === 'free' ? 'Not now' : 'Done';
  return (
    <Screen
      title="Pro"
      headerActions={<Button icon={X} label={closeLabel} onPress={navigation.goBack} />}
    >
      <ScreenScroll>
        <PaywallContent feature={feature} />
      </ScreenScroll>
    </Screen>
  );
}
