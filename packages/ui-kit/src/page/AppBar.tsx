import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { Caption, Text } from '../basics/Text';
import { useActionSheet, type MenuAction } from '../overlays/requests';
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
    <Appbar safeAreaInsets={{ top }} style={[styles.bar, selection && styles.selecting]}>
      {onClose ? (
        <IconButton icon="close" label={selection ? 'Clear selection' : 'Close'} onPress={onClose} />
      ) : (
        onBack && <IconButton instant icon="arrow-left" label="Back" onPress={onBack} />
      )}
      <View style={[styles.titles, !onBack && !onClose && styles.indented]}>
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Caption numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Caption>
      </View>
      {actions?.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {onSave && <IconButton icon="check-bold" label="Save" tone="success" loading={saving} onPress={onSave} />}
      {menu && menu.length > 0 && (
        <IconButton icon="dots-vertical" label="More actions" onPress={() => showActions({ actions: menu })} />
      )}
    </Appbar>
  );
}

const useStyles = makeStyles(({ colors, tones, spacing }) => ({
  bar: { height: 'auto', borderBottomWidth: 1, borderColor: colors.border },
  selecting: { backgroundColor: tones.primary.soft },
  titles: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: spacing.xs },
  indented: { paddingLeft: spacing.sm },
}));
