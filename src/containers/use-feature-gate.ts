import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { hasAccess, type PaidFeature } from '../domain/entitlement/access';
import { useAppNavigation } from '../navigation/routes';
import { getCurrentTier } from '../state/entitlement/tier';
import { useApp } from '../state/use-app';

/**
 * Returns a function that runs an action if the tier allows `feature`. Otherwise it opens the
 * Paywall, and runs the action when the user returns from it with access.
 */
export function useFeatureGate(feature: PaidFeature): (action: () => void) => void {
  const app = useApp();
  const navigation = useAppNavigation();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (hasAccess(getCurrentTier(app), feature)) pendingAction?.();
    }, [app, feature]),
  );

  return (action) => {
    if (hasAccess(getCurrentTier(app), feature)) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('Paywall', { feature });
    }
  };
}
