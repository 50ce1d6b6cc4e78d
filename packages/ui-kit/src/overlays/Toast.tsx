import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { makeStyles, useTheme } from '../theme/useTheme';
import { useShownInFront } from './shown';
import { onTouchInside } from './touchStart';

const ICONS = { success: 'check-circle', danger: 'alert-circle', info: 'information' } as const;
const KEEP_TOAST = onTouchInside((event) => event.stopPropagation());

/** At the foot of its parent. Taps pass through it, its action aside, and dismiss it unless it reports a failure. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const toast = useShownInFront('toast');
  if (!toast) return null;
  const { message, tone = 'success', onUndo, onClose } = toast;
  const action = onUndo ? { label: 'Undo', onPress: onUndo } : toast.action;

  function act(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      {...KEEP_TOAST}
      style={[styles.toast, { backgroundColor: tones[tone === 'danger' ? 'danger' : 'primary'].deep }]}
    >
      <View style={styles.words}>
        <Icon name={ICONS[tone]} size={20} color={colors.white} />
        <Text style={styles.ink}>{message}</Text>
      </View>
      {action && (
        <Touchable ink={colors.white} onPress={act} style={styles.action}>
          <Text variant="strong" style={styles.ink}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  toast: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    borderRadius: radius.card,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  ink: { flexShrink: 1, color: colors.white },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
