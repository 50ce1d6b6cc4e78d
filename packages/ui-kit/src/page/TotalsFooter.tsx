import { useState, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Caption, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { ValueRow, type ValueRowProps } from '../cards/ValueRow';
import type { Tone } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';

interface TotalsFooterProps {
  label: string;
  value: string;
  tone?: Tone;
  /** Under the label, such as "3 items". */
  caption?: string;
  /** The steps that make the total, shown when it is unfolded. */
  rows?: readonly ValueRowProps[];
  action?: ButtonProps;
}

/** A total that unfolds into its steps, over the screen's main action. It goes first in a page's `footer`. */
export function TotalsFooter({ label, value, tone, caption, rows = [], action }: TotalsFooterProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [unfolded, setUnfolded] = useState(false);
  const unfolds = rows.length > 0;
  const summary = (
    <>
      {unfolds && <Icon name={unfolded ? 'chevron-down' : 'chevron-up'} />}
      <View style={layout.fill}>
        <Text variant="strong" maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
        <Caption maxFontSizeMultiplier={1.3}>{caption}</Caption>
      </View>
      <Text variant="title" tone={tone} maxFontSizeMultiplier={1.6}>
        {value}
      </Text>
    </>
  );
  return (
    <>
      <View style={styles.totals}>
        {unfolded && unfolds && (
          <ScrollView tabIndex={0} style={{ maxHeight: height * 0.4 }} contentContainerStyle={styles.steps}>
            {rows.map((row, index) => (
              <ValueRow key={index} {...row} />
            ))}
          </ScrollView>
        )}
        {unfolds ? (
          <Touchable
            aria-label={`${label} ${value}`}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
      </View>
      {action && <Button {...action} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  totals: { marginHorizontal: -spacing.md, marginTop: -spacing.md, marginBottom: spacing.xs },
  steps: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.page },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.band,
  },
}));
