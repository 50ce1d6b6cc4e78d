import type { ApiAnswer } from '@direct-sales/api-client';
import { formatMoney } from '@direct-sales/domain';
import { Card, makeStyles, Text, Touchable } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/hooks';

/** Today's and this month's sales, which open the report. */
export function SalesSoFar({ counts }: { counts?: ApiAnswer<'getHome'> }): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const figures = [
    { label: 'Sales today', value: counts ? formatMoney(counts.salesTodayCents) : '–' },
    { label: 'This month', value: counts ? formatMoney(counts.salesThisMonthCents) : '–' },
  ];

  return (
    <Card flush>
      <Touchable
        aria-label={figures.map(({ label, value }) => `${label} ${value}`).join(', ')}
        onPress={() => navigation.navigate('Sales', { view: 'month' })}
        style={styles.figures}
      >
        {figures.map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <Text variant="label" tone="secondary">
              {label}
            </Text>
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {value}
            </Text>
          </View>
        ))}
      </Touchable>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  figure: { flexGrow: 1, minWidth: '45%' },
}));
