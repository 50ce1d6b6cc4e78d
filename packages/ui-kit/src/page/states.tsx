import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button, type Action } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Tone } from '../theme/themes';
import { makeStyles, useTheme } from '../theme/useTheme';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** Says that there is nothing here yet, or that something is done, and what to do next. */
export function EmptyState({
  title,
  message,
  icon = 'inbox-outline',
  tone = 'primary',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} size={36} tone={tone} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => void;
}

/** Says why something could not be shown, with "Try again". */
export function ErrorState({ message, title = 'This did not load', onRetry }: ErrorStateProps): ReactNode {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message} action={action} />;
}

/** A spinner in the middle of the room that it is given. */
export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size={36} />
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 48,
  },
  disc: { padding: 18, marginBottom: spacing.sm, borderRadius: radius.round },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, minWidth: 180 },
}));
