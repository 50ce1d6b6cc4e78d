import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Icon } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Caption, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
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
      <View style={layout.fill}>
        <Text tone={tone} style={styles.label}>
          {label}
        </Text>
        <Caption>{disabledReason}</Caption>
      </View>
    </Touchable>
  );
}

export function ActionMenu({ title, actions, onClose }: ActionSheetRequest & { onClose: () => void }): ReactNode {
  const styles = useStyles();

  function run(action: MenuAction): void {
    onClose();
    action.onPress();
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
        <Divider bold style={styles.rule} />
        <MenuRow label="Close" icon={actions.some(({ icon }) => icon) ? 'close' : undefined} onPress={onClose} />
      </SheetPanel>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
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
  rule: { marginVertical: spacing.xs },
}));
