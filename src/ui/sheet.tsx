import X from '@lucide/icons/icons/x';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { LAYOUT_STYLES, Row } from './layout';
import { Heading } from './text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from './theme';
import { SheetToastOutlet } from './toast';

type SheetProps = { title: string; onClose(): void; footer?: ReactNode; children: ReactNode };

/** A bottom sheet on a phone and a centered dialog in a wide window. Render it only while open. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH.readable;
  const navigation = useContext(NavigationContext);

  // A Modal would stay above the screen that a link or the browser's Back button opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isWide && styles.wideOverlay, { paddingTop: insets.top }]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.sm },
          ]}
        >
          <Row style={styles.header}>
            <Heading style={LAYOUT_STYLES.fill}>{title}</Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {/* Focusable, so that a keyboard can scroll content that has no control. */}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <Row style={[styles.footer, { borderColor: colors.line }]}>{footer}</Row>}
        </View>
      </KeyboardAvoidingView>
      <SheetToastOutlet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideOverlay: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxHeight: '92%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  wideSheet: { maxWidth: 540, borderRadius: RADIUS.xl },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
