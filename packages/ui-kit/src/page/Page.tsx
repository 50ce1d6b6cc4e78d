import { useRef, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../basics/layout';
import { SceneContext, usePageScene } from '../basics/useTapGuard';
import { Toast } from '../overlays/Toast';
import { spacing } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';
import { AppBar, type AppBarProps } from './AppBar';
import { RevealContext, useReveal } from './reveal';

export interface PageProps extends Omit<AppBarProps, 'title'> {
  /** Without a title there is no app bar. */
  title?: string;
  children?: ReactNode;
  /**
   * `form` scrolls, pads and spaces its children, and keeps the focused field above the keyboard. `scroll` does so
   * edge to edge, for rows. `plain` does not scroll: use it around a `List`.
   */
  body?: 'form' | 'scroll' | 'plain';
  /** Pinned under the app bar, edge to edge: a `Notice`. */
  notice?: ReactNode;
  /** Pinned under the notice, padded and spaced: a `SearchField`, a `SegmentedFilter`. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, padded and spaced: the main `Button`, or a `TotalsFooter`. */
  footer?: ReactNode;
  /** Set where a tab bar beneath already keeps the page clear of the home bar. */
  aboveTabBar?: boolean;
  /** Another page is over this one. That one shows the toast, and screen readers skip this. */
  covered?: boolean;
}

/** In a browser the Tab key would otherwise reach what lies behind. A phone ignores this. */
const OUT_OF_REACH = { visibility: 'hidden' } as ViewStyle;

/** The frame of a screen: app bar, notice, toolbar, body and a footer that stays clear of the keyboard. */
export function Page({
  title,
  children,
  body = 'form',
  notice,
  toolbar,
  footer,
  aboveTabBar,
  covered,
  ...bar
}: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const { reveal, onScroll } = useReveal(scroller);
  const scene = usePageScene(covered);
  return (
    <SceneContext value={scene}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-homeBar}
        aria-hidden={covered}
        style={[styles.page, covered && OUT_OF_REACH]}
      >
        {title === undefined ? <View style={{ height: insets.top }} /> : <AppBar title={title} {...bar} />}
        {notice}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={layout.fill}>
          {body === 'plain' ? (
            children
          ) : (
            <KeyboardAwareScrollView
              ref={scroller}
              onScroll={onScroll}
              tabIndex={0}
              style={layout.fill}
              contentContainerStyle={
                body === 'form' ? [styles.form, toolbar ? styles.underToolbar : null] : styles.rows
              }
              bottomOffset={footerHeight + spacing.xxl}
              keyboardShouldPersistTaps="handled"
            >
              <RevealContext value={reveal}>{children}</RevealContext>
            </KeyboardAwareScrollView>
          )}
          {!covered && <Toast />}
        </View>
        {footer ? (
          <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        ) : null}
        {homeBar > 0 && <View style={[{ height: homeBar }, footer ? styles.underFooter : null]} />}
      </KeyboardAvoidingView>
    </SceneContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  toolbar: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.sm },
  form: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  underToolbar: { paddingTop: spacing.xs },
  rows: { flexGrow: 1, paddingBottom: spacing.md },
  footer: {
    padding: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  underFooter: { backgroundColor: colors.card },
}));
