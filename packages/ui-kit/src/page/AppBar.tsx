import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { Caption, Text } from '../basics/Text';
import { Box } from '../elements';
import { useActionSheet, type MenuAction } from '../overlays/requests';
import { sharedStyle } from '../theme/sharedStyle';
import { makeStyles } from '../theme/useTheme';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Shows an arrow named "Back". */
  onBack?: () => void;
  /** Shows a cross named "Close", in place of the arrow. */
  onClose?: () => void;
  actions?: readonly IconButtonProps[];
  /** Shows the green tick, named "Save". */
  onSave?: () => void;
  saving?: boolean;
  /** Shows ⋮, named "More actions", which opens these as an action sheet. */
  menu?: readonly MenuAction[];
  /** While given, the bar shows "3 selected" and these actions in place of its own. */
  selection?: { count: number; onClear: () => void; actions: readonly IconButtonProps[] };
}

/** The bar at the top of a screen. `Page` draws it. */
export function AppBar({ selection, ...own }: AppBarProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const showActions = useActionSheet();
  const shown: AppBarProps = selection
    ? { title: `${selection.count} selected`, onClose: selection.onClear, actions: selection.actions }
    : own;
  const { title, subtitle, onBack, onClose, actions, onSave, saving, menu } = shown;
  return (
    <Box style={[styles.bar, selection && styles.selecting, sharedStyle({ paddingTop: top })]}>
      {onClose ? (
        <IconButton icon="close" label={selection ? 'Clear selection' : 'Close'} onPress={onClose} />
      ) : (
        onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      )}
      <Box style={[styles.titles, !onBack && !onClose && styles.indented]}>
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Caption numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Caption>
      </Box>
      {actions?.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {onSave && <IconButton icon="check-bold" label="Save" tone="success" loading={saving} onPress={onSave} />}
      {menu && menu.length > 0 && (
        <IconButton icon="dots-vertical" label="More actions" onPress={() => showActions({ actions: menu })} />
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors, tones, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selecting: { backgroundColor: tones.primary.soft },
  titles: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: spacing.xs },
  indented: { paddingLeft: spacing.sm },
}));
