import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { hasLargeText } from '../theme/largeText';
import type { Tone } from '../theme/themes';
import { makeStyles, useTheme } from '../theme/useTheme';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  /** Square and edge to edge, for a page's `notice` slot. */
  banner?: boolean;
}

/** A message that stays in view, with at most one action. A `danger` notice is announced as an alert. */
export function Notice({ message, title, tone = 'info', icon, action, onDismiss, banner }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const large = hasLargeText();
  const actionBeneath = large || Boolean(title && !banner);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        !banner && styles.rounded,
        large && styles.iconless,
        { backgroundColor: tones[tone].soft },
      ]}
    >
      {!large && <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={20} tone={tone} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" maxFontSizeMultiplier={banner ? 1.4 : 2}>
            {title}
          </Text>
        ) : null}
        <Text style={styles.message} maxFontSizeMultiplier={banner ? 1.4 : 2}>
          {message}
        </Text>
        {action && actionBeneath && <Button {...action} variant="outlined" compact style={styles.beneath} />}
      </View>
      {action && !actionBeneath && <Button {...action} variant="text" style={styles.action} />}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  iconless: { paddingLeft: 2 },
  beneath: { marginTop: spacing.xs },
  rounded: { borderRadius: radius.card },
  words: { flex: 1, padding: 10, gap: 2 },
  message: { fontSize: 14, lineHeight: 19 },
  action: { maxWidth: '40%' },
}));
