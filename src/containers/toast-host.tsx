import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import type { Toast } from '../state/app-context';
import { useApp } from '../state/use-app';
import { Button } from '../ui/button';
import { FryerPanel } from '../ui/fryer-panel';
import { Text } from '../ui/text';
import { RADIUS, SPACING } from '../ui/theme';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_WITH_ACTION_DURATION_MS = 7000;
/** Clears the tab bar and a footer or the timer tray. */
const BOTTOM_OFFSET = 152;

function ToastContent({ isVisible, hide, props: toast }: ToastConfigParams<Partial<Toast>>) {
  const { message, action } = toast;

  function runAction() {
    hide();
    action?.onPress();
  }

  // The live region stays mounted, because screen readers announce only changes inside one.
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <FryerPanel style={[styles.toast, !action && styles.passive]}>
          <Text variant="caption" style={styles.message}>
            {message}
          </Text>
          {action && <Button variant="link" label={action.label} onPress={runAction} />}
        </FryerPanel>
      )}
    </View>
  );
}

const TOAST_CONFIG = { notice: (params: ToastConfigParams<Toast>) => <ToastContent {...params} /> };

export function ToastHost() {
  const toast = useStore(useApp().stores.toast, (state) => state.current);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    ToastMessage.show({
      props: toast,
      visibilityTime: toast.action ? VISIBLE_WITH_ACTION_DURATION_MS : VISIBLE_DURATION_MS,
    });
  }, [toast]);

  return (
    <ToastMessage
      type="notice"
      position="bottom"
      swipeable={false}
      bottomOffset={BOTTOM_OFFSET + insets.bottom}
      config={TOAST_CONFIG}
    />
  );
}

const styles = StyleSheet.create({
  region: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.md,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
});
