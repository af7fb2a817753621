import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../state/use-app';
import { presentToast, ScreenToastOutlet } from '../ui/toast';

export function ToastHost() {
  const toastStore = useApp().stores.toast;
  const toast = useStore(toastStore, (state) => state.current);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    presentToast(toast);
    // Android can recreate the activity, which would present a stored toast again.
    toastStore.setState({ current: null });
  }, [toast, toastStore]);

  return <ScreenToastOutlet />;
}
