import { makeStyles, Text, Touchable, Icon, Inline, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  value: string | number;
  tone?: Tone;
  /** Makes it a button that changes the figure. */
  onPress?: () => void;
}

/** A large figure over its name. Up to three share a line that wraps, since none is squeezed below its digits. */
export function Figure({ label, value, tone, onPress }: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Text maxFontSizeMultiplier={1.3} variant="title" tone={tone} align="center">
        {value}
      </Text>
      <Inline gap="xs">
        <Text maxFontSizeMultiplier={1.3} variant="label" tone="secondary">
          {label}
        </Text>
        {onPress && <Icon name="pencil-outline" size={14} />}
      </Inline>
    </>
  );
  const name = `${label}, ${value}`;
  return onPress ? (
    <Touchable aria-label={name} onPress={onPress} style={[styles.figure, styles.button]}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.figure}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  button: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.control },
}));
