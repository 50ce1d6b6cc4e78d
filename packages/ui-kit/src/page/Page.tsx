import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../basics/layout';
import { Box } from '../elements';
import { sharedStyle } from '../theme/sharedStyle';
import { spacing } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';
import { AppBar, type AppBarProps } from './AppBar';
import { KeyboardAvoidingView, KeyboardAwareScrollView, MeasuredFooter } from './keyboard';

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
}

/** The frame of a screen: app bar, notice, toolbar, body and a footer that stays clear of the keyboard. */
export function Page({
  title,
  children,
  body = 'form',
  notice,
  toolbar,
  footer,
  aboveTabBar,
  ...bar
}: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.page}>
      {title === undefined ? <Box style={sharedStyle({ height: insets.top })} /> : <AppBar title={title} {...bar} />}
      {notice}
      {toolbar ? <Box style={styles.toolbar}>{toolbar}</Box> : null}
      {body === 'plain' ? (
        <Box style={layout.fill}>{children}</Box>
      ) : (
        <KeyboardAwareScrollView
          tabIndex={0}
          style={layout.fill}
          contentContainerStyle={body === 'form' ? [styles.form, toolbar ? styles.underToolbar : null] : styles.rows}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <MeasuredFooter style={styles.footer} onHeight={setFooterHeight}>
          {footer}
        </MeasuredFooter>
      ) : null}
      {homeBar > 0 && <Box style={[{ height: homeBar }, footer ? styles.underFooter : null]} />}
    </KeyboardAvoidingView>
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
