import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

const APP_NAME = document.title;

/** Focuses a screen when it opens, and the control that last had focus when the user returns. */
function useScreenFocus(isActive: boolean) {
  const rootRef = useRef<View>(null);
  const lastControlRef = useRef<HTMLElement | null>(null);

  useEffect(() => {
    const root = rootRef.current;
    if (!isActive || !(root instanceof HTMLElement)) return;

    // A caret left in a covered screen makes Chromium search that screen on every frame.
    document.getSelection()?.removeAllRanges();
    const lastControl = lastControlRef.current;
    const focusTarget: HTMLElement = lastControl?.isConnected ? lastControl : root;
    focusTarget.focus({ preventScroll: true });

    // Text fields are excluded, because focusing one would open the on-screen keyboard.
    function recordControl({ target }: FocusEvent) {
      const isControl = target instanceof HTMLElement && !target.matches('input, textarea');
      lastControlRef.current = isControl ? target : null;
    }

    root.addEventListener('focusin', recordControl);
    return () => root.removeEventListener('focusin', recordControl);
  }, [isActive]);

  return rootRef;
}

/** Gives the active screen the focus and the document title. Returns the props of its root view. */
export function useScreenRootProps(title: string) {
  const isActive = useIsFocused();
  const rootRef = useScreenFocus(isActive);

  useEffect(() => {
    if (isActive) document.title = `${title} · ${APP_NAME}`;
  }, [isActive, title]);

  return { ref: rootRef, role: 'main', tabIndex: -1, style: styles.root };
}

const styles = StyleSheet.create({ root: { outlineStyle: 'solid', outlineWidth: 0 } });
