import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../basics/Button';
import { Inline } from '../basics/Stack';
import { Text } from '../basics/Text';
import { makeStyles } from '../theme/useTheme';
import { ModalLayer } from './ModalLayer';
import type { ConfirmRequest } from './requests';

export function ConfirmDialog(props: ConfirmRequest & { onAnswer: (agreed: boolean) => void }): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onAnswer } = props;
  const styles = useStyles();
  return (
    <ModalLayer label={title} onClose={() => onAnswer(false)}>
      <View style={styles.centre}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          <Inline wrap justify="flex-end" style={styles.buttons}>
            <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
            <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
          </Inline>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl, pointerEvents: 'box-none' },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: spacing.md },
  buttons: { marginTop: spacing.sm },
}));
