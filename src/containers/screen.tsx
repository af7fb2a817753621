import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenRootProps } from '../device/views/use-screen-root-props';
import { LAYOUT_STYLES, Row } from '../ui/layout';
import { Heading } from '../ui/text';
import { MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT, useColors } from '../ui/theme';
import { useWindowLayout } from '../ui/window-layout';
import { BackButton } from './back-button';
import { BottomBars } from './bottom-bars';
import { StorageBanner } from './storage-banner';
import { TimerTray } from './timers/timer-tray';

/** The horizontal padding of a screen's content. */
export const SCREEN_PADDING = SPACING.xl;

/** The header does not scroll, so a larger title would take its space from the content. */
const MAX_TITLE_FONT_SCALE = 1.2;

type ScreenProps = {
  title: string;
  /** Set it to draw a custom header inside `children`. */
  hidesHeader?: boolean;
  hasBackButton?: boolean;
  headerActions?: ReactNode;
  /** Stays at the bottom, below the timer tray. */
  footer?: ReactNode;
  /** A pane to the left of everything else. */
  sidePane?: ReactNode;
  width?: keyof typeof MAX_CONTENT_WIDTH;
  /** A timer that the screen displays itself, and that the tray therefore omits. */
  displayedTimerId?: string;
  children: ReactNode;
};

/** The frame of every screen: safe areas, keyboard avoidance, header, timer tray and footer. */
export function Screen(props: ScreenProps) {
  const { title, hasBackButton, headerActions, footer, width = 'readable', children } = props;
  const rootProps = useScreenRootProps(title);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isLandscape, isShort } = useWindowLayout();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isAboveTabBar = isInsideTabs && !isLandscape;
  // The tab bar covers the inset of the edge that it is on.
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: isInsideTabs && isLandscape ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View {...rootProps} style={[rootProps.style, LAYOUT_STYLES.fill, frameStyle]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.panes, { maxWidth: MAX_CONTENT_WIDTH[width] }]}
      >
        {props.sidePane}
        <View style={LAYOUT_STYLES.fill}>
          {!props.hidesHeader && (
            <Row
              wraps
              style={[
                styles.header,
                isShort && styles.shortHeader,
                hasBackButton && styles.headerWithBack,
              ]}
            >
              <Row gap="xs" style={styles.title}>
                {hasBackButton && <BackButton />}
                <Heading
                  level={1}
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                  style={LAYOUT_STYLES.shrink}
                >
                  {title}
                </Heading>
              </Row>
              {headerActions}
            </Row>
          )}
          <StorageBanner />
          <View style={LAYOUT_STYLES.fill}>{children}</View>
          <BottomBars tabBarHeight={isAboveTabBar ? TAB_BAR_HEIGHT : 0}>
            <TimerTray omittedTimerId={props.displayedTimerId} />
            {footer && (
              <Row
                style={[styles.footer, isShort && styles.shortFooter, { borderColor: colors.line }]}
              >
                {footer}
              </Row>
            )}
          </BottomBars>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen that has no virtualized list. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', width: '100%', alignSelf: 'center' },
  header: {
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 68,
    rowGap: 0,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  shortHeader: { minHeight: 52, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  headerWithBack: { paddingLeft: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
  shortFooter: { paddingVertical: SPACING.xs },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.xl,
  },
});
