import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../state/use-app';
import { presentToast, ScreenToastOutlet } from '../ui/toast';

export function ToastHost() {
  const toast = useStore(useApp().stores.toast, (state) => state.current);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    presentToast(toast);
  }, [toast]);

  return <ScreenToastOutlet />;
}
