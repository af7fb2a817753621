import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './button';
import { FryerPanel } from './fryer-panel';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_WITH_ACTION_DURATION_MS = 7000;
/** Clears the tab bar and a footer or the timer tray. */
const BOTTOM_OFFSET = 152;

type ToastProps = { message: string; action?: { label: string; onPress(): void } };
type ToastParams = ToastConfigParams<ToastProps>;

/** Shows `toast` in the outlet that was mounted last. */
export function presentToast(toast: ToastProps): void {
  ToastMessage.show({
    props: toast,
    visibilityTime: toast.action ? VISIBLE_WITH_ACTION_DURATION_MS : VISIBLE_DURATION_MS,
  });
}

function ToastContent({ isVisible, show, hide, props: toast }: ToastParams) {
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
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={runAction}
              // The toast must not time out while its button has the focus.
              onFocus={() => show({ props: toast, autoHide: false })}
              onBlur={() => show({ props: toast, visibilityTime: VISIBLE_DURATION_MS })}
            />
          )}
        </FryerPanel>
      )}
    </View>
  );
}

/** Passes a toast that is still visible to the screen when the sheet closes. */
function SheetToastContent(params: ToastParams) {
  const forwardToast = useEffectEvent(() => {
    if (params.isVisible) presentToast(params.props);
  });
  useEffect(() => () => forwardToast(), []);
  return <ToastContent {...params} />;
}

const SCREEN_CONFIG = { notice: (params: ToastParams) => <ToastContent {...params} /> };
const SHEET_CONFIG = { notice: (params: ToastParams) => <SheetToastContent {...params} /> };

export function ScreenToastOutlet() {
  return (
    <ToastMessage
      type="notice"
      position="bottom"
      swipeable={false}
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      config={SCREEN_CONFIG}
    />
  );
}

/** A Modal is a separate window that covers the screen's outlet, so it needs its own. */
export function SheetToastOutlet() {
  return (
    <ToastMessage
      type="notice"
      position="top"
      swipeable={false}
      topOffset={useSafeAreaInsets().top + SPACING.xs}
      config={SHEET_CONFIG}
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
