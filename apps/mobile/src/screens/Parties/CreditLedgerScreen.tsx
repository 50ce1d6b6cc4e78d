import type { CreditStatement, StatementLine } from '@direct-sales/contract';
import { describeExpiring, describeItemsLeft, formatMoney } from '@direct-sales/domain';
import { Button, Grow, Inline, List, Stack, StatusCard, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen, useDates, useShare } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useUser } from '../../store';
import { CreditSheet } from './credit/CreditSheet';
import { statementText } from './credit/statement-text';
import { StatementRow } from './credit/StatementRow';

export function CreditLedgerScreen({ route }: ScreenProps<'CreditLedger'>): ReactElement {
  const statement = useRead('getCreditStatement', { params: { id: route.params.contactId } });
  return (
    <Loaded read={statement} screenTitle="Host credit">
      {(data) => <CreditLedger statement={data} />}
    </Loaded>
  );
}

function BalanceCard({
  statement: { name, balanceCents, halfPriceItems, expiring },
}: {
  statement: CreditStatement;
}): ReactElement {
  const overdrawn = balanceCents < 0 || halfPriceItems < 0;
  const joint = balanceCents > 0 && overdrawn ? 'to spend, but' : 'and';
  return (
    <StatusCard title={name} tone={overdrawn ? 'danger' : 'success'} status={overdrawn ? 'Overdrawn' : undefined}>
      <Text variant="display" tone={balanceCents < 0 ? 'danger' : undefined}>
        {formatMoney(balanceCents)}
      </Text>
      {halfPriceItems !== 0 && (
        <Text>
          {joint} {describeItemsLeft(halfPriceItems)}
        </Text>
      )}
      {expiring.map((credit) => (
        <Text key={credit.lastDay} tone="warning">
          {describeExpiring(credit)}
        </Text>
      ))}
      {overdrawn && (
        <Text tone="secondary">More was spent or taken back than was left. The next credit covers it first.</Text>
      )}
    </StatusCard>
  );
}

function CreditLedger({ statement }: { statement: CreditStatement }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { displayName } = useUser();
  const { share } = useShare();
  const [crediting, setCrediting] = useState<{ reversing?: StatementLine }>();
  const shareStatement = (): void => share(statementText(statement, displayName, dates.date));
  const sell = (): void => void navigation.push('OrderBuilder', { contactId: statement.id });

  return (
    <Screen
      title="Host credit"
      body="plain"
      actions={[
        {
          icon: 'share-variant',
          label: 'Share statement',
          disabled: statement.lines.length === 0,
          onPress: shareStatement,
        },
      ]}
      footer={
        <Inline>
          <Grow>
            <Button variant="outlined" label="Credit by hand" onPress={() => setCrediting({})} />
          </Grow>
          <Grow>
            <Button icon="cart-plus" label="New sale" onPress={sell} />
          </Grow>
        </Inline>
      }
    >
      <List
        items={statement.lines}
        keyOf={(line) => line.id}
        sectionOf={(line) => dates.dayHeading(line.at)}
        renderItem={(line) => <StatementRow line={line} onCorrect={() => setCrediting({ reversing: line })} />}
        header={
          <Stack padding="md">
            <BalanceCard statement={statement} />
          </Stack>
        }
        empty={{
          icon: 'gift-outline',
          title: 'No credit yet',
          message: 'Hosting a party earns it, or you can give it by hand.',
        }}
      />
      {crediting && (
        <CreditSheet
          host={statement}
          hosted={statement.parties}
          {...crediting}
          onClose={() => setCrediting(undefined)}
        />
      )}
    </Screen>
  );
}
