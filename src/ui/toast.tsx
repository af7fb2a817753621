import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

import { Button } from './button';
import { FryerPanel } from './fryer-panel';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_WITH_ACTION_DURATION_MS = 7000;

type ToastProps = { message: string; action?: { label: string; onPress(): void } };
type ToastParams = ToastConfigParams<ToastProps>;

/**
 * The `show` function of each outlet, in mount order. The library's static `show` selects the
 * outlet that rendered last, which can be one that a sheet covers.
 */
const outletStack: ToastParams['show'][] = [];

const clearanceStore = createStore(() => 0);

/** Sets the `height` above the bottom safe area that a screen's toast leaves uncovered. */
export function setToastClearance(height: number): void {
  clearanceStore.setState(height);
}

/** Shows `toast` in the topmost outlet. */
export function presentToast(toast: ToastProps): void {
  outletStack.at(-1)?.({
    props: toast,
    visibilityTime: toast.action ? VISIBLE_WITH_ACTION_DURATION_MS : VISIBLE_DURATION_MS,
  });
}

/** Registers an outlet. On unmount, its visible toast moves to the outlet beneath it. */
function useOutletRegistration({ isVisible, show, props: toast }: ToastParams): void {
  const showInOutlet = useEffectEvent(show);
  const forwardVisibleToast = useEffectEvent(() => {
    if (isVisible) presentToast(toast);
  });

  useEffect(() => {
    const outlet: ToastParams['show'] = (options) => showInOutlet(options);
    outletStack.push(outlet);
    return () => {
      outletStack.splice(outletStack.indexOf(outlet), 1);
      forwardVisibleToast();
    };
  }, []);
}

function ToastContent(params: ToastParams) {
  useOutletRegistration(params);
  const { isVisible, position, show, hide, props: toast } = params;
  const marginBottom = useStore(clearanceStore, (clearance) =>
    isVisible && position === 'bottom' ? clearance : 0,
  );
  const { message, action } = toast;

  function runAction() {
    hide();
    action?.onPress();
  }

  // The live region stays mounted, because screen readers announce only changes inside one.
  return (
    <View role="status" style={[styles.region, { marginBottom }]}>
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
              // The library's container claims any touch that moves by two points.
              cancelable={false}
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

const OUTLET_PROPS = {
  type: 'notice',
  config: { notice: (params: ToastParams) => <ToastContent {...params} /> },
  swipeable: false,
  // A toast that slid in would pass over the tab bar and take its taps.
  animationConfig: { type: 'timing', duration: 0 },
} as const;

export function ScreenToastOutlet() {
  return (
    <ToastMessage
      {...OUTLET_PROPS}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + SPACING.sm}
    />
  );
}

/** A Modal is a separate window that covers the screen's outlet, so it needs its own. */
export function SheetToastOutlet() {
  return (
    <ToastMessage
      {...OUTLET_PROPS}
      position="top"
      topOffset={useSafeAreaInsets().top + SPACING.xs}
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
