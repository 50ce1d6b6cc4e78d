import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../elements';
import { makeStyles, useTheme } from '../theme/useTheme';
import type { ShownOverlays } from './shown';
import { onTouchInside } from './touchStart';

const ICONS = { success: 'check-circle', danger: 'alert-circle', info: 'information' } as const;
const GLANCE_MS = 3000;
const DECIDE_MS = 7000;
const BELOW_APP_BAR = 62;
const KEEP_TOAST = onTouchInside((event) => event.stopPropagation());

/** Taps pass through a toast, its action aside, and dismiss it unless it reports a failure. */
export function Toast({ toast }: { toast: NonNullable<ShownOverlays['toast']> }): ReactNode {
  const { message, tone = 'success', onUndo, onClose } = toast;
  const action = onUndo ? { label: 'Undo', onPress: onUndo } : toast.action;
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const lasts = action || tone === 'danger' ? DECIDE_MS : GLANCE_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toast.onClose, lasts);
    return () => clearTimeout(timer);
  }, [toast, lasts]);

  function act(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      {...KEEP_TOAST}
      style={[
        styles.toast,
        { top: top + BELOW_APP_BAR, backgroundColor: tones[tone === 'danger' ? 'danger' : 'primary'].deep },
      ]}
    >
      <View style={styles.words}>
        <Icon name={ICONS[tone]} size={20} color={colors.white} />
        <Text style={styles.ink}>{message}</Text>
      </View>
      {action && (
        <Touchable filled onPress={act} style={styles.action}>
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
