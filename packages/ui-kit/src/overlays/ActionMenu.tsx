import type { ReactNode } from 'react';

import { Icon } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Caption, Text } from '../basics/Text';
import { Box, Touchable } from '../elements';
import { makeStyles } from '../theme/useTheme';
import { ModalLayer } from './ModalLayer';
import type { ActionSheetRequest, MenuAction } from './requests';
import { SheetPanel } from './SheetPanel';

function MenuRow({ label, icon, destructive, disabledReason, onPress }: MenuAction): ReactNode {
  const styles = useStyles();
  const tone = disabledReason ? 'neutral' : destructive ? 'danger' : undefined;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={disabledReason ?? undefined}
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <Box style={layout.fill}>
        <Text tone={tone} style={styles.label}>
          {label}
        </Text>
        <Caption>{disabledReason}</Caption>
      </Box>
    </Touchable>
  );
}

export function ActionMenu({ title, actions, onClose }: ActionSheetRequest & { onClose: () => void }): ReactNode {
  const styles = useStyles();

  function run(action: MenuAction): void {
    onClose();
    // iOS cannot present a modal, a picker or the share sheet until this modal has gone.
    requestAnimationFrame(() => action.onPress());
  }

  return (
    <ModalLayer label={title ?? 'Actions'} onClose={onClose}>
      <SheetPanel onClose={onClose}>
        {title ? (
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
        ) : null}
        {actions.map((action) => (
          <MenuRow key={action.label} {...action} onPress={() => run(action)} />
        ))}
        <Box style={styles.last}>
          <MenuRow label="Close" icon={actions.some(({ icon }) => icon) ? 'close' : undefined} onPress={onClose} />
        </Box>
      </SheetPanel>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { fontSize: 16 },
  last: { borderTopWidth: 1, borderColor: colors.border, marginTop: spacing.xs, paddingVertical: spacing.xs },
}));
