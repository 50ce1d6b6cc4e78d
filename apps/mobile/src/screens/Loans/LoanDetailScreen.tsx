import type { Loan } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Button, Card, Grow, Inline, ListRow, StatusCard, useConfirm, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen, useDates } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { ReturnSheet } from './components/ReturnSheet';
import { loanStatus, loanTitle, stepText, stepTitle } from './wording';

export function LoanDetailScreen({ route }: ScreenProps<'LoanDetail'>): ReactElement {
  const loan = useRead('getLoan', { params: { id: route.params.loanId } });
  return (
    <Loaded read={loan} screenTitle="Loan">
      {(data) => <LoanDetail loan={data} />}
    </Loaded>
  );
}

function LoanDetail({ loan }: { loan: Loan }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const confirm = useConfirm();
  const undo = useWrite('undoLoanStep');
  const [returning, setReturning] = useState(false);
  const { id, steps, stillOut, gainCents, isTrade } = loan;
  const { label, tone } = loanStatus(loan);
  const backLabel = loan.direction === 'lent' ? 'It came back' : 'I gave it back';
  const latest = steps.at(-1);

  async function askUndo(): Promise<void> {
    const what = isTrade
      ? 'this trade'
      : { handedOver: 'this loan', returned: 'the last return', settled: 'the settlement' }[
          latest?.kind ?? 'handedOver'
        ];
    const question = {
      title: `Undo ${what}?`,
      message: 'Your stock goes back to what it would be without it.',
      confirmLabel: 'Undo',
    };
    if (await confirm(question)) undo.run({ params: { id }, query: { steps: steps.length } });
  }

  return (
    <Screen
      title={isTrade ? 'Trade' : 'Loan'}
      actions={
        latest ? [{ icon: 'undo', label: 'Undo the last step', loading: undo.busy, onPress: () => void askUndo() }] : []
      }
      footer={
        stillOut.length > 0 && (
          <Inline>
            <Grow>
              <Button
                variant="outlined"
                label="Settle up"
                onPress={() => navigation.navigate('SettleLoan', { loanId: id })}
              />
            </Grow>
            <Grow>
              <Button label={backLabel} onPress={() => setReturning(true)} />
            </Grow>
          </Inline>
        )
      }
    >
      <StatusCard title={loanTitle(loan)} status={label} tone={tone} lines={[dates.date(loan.createdAt), loan.note]}>
        {gainCents ? (
          <ValueRow
            strong
            label={gainCents > 0 ? 'Gain over cost' : 'Loss against cost'}
            value={formatMoney(Math.abs(gainCents))}
          />
        ) : null}
      </StatusCard>
      {stillOut.length > 0 && (
        <Card flush title={loan.direction === 'lent' ? 'She still has' : 'You still owe'}>
          {stillOut.map(({ productId, name, qty }) => (
            <ListRow
              key={productId}
              chevron
              title={name}
              figure={qty}
              onPress={() => navigation.push('ItemDetail', { productId })}
            />
          ))}
        </Card>
      )}
      {latest && (
        <Card flush title="What happened">
          {steps.map((step, index) => (
            <ListRow
              key={index}
              title={stepTitle(loan, step)}
              subtitle={stepText(step)}
              caption={dates.date(step.at)}
            />
          ))}
        </Card>
      )}
      {returning && <ReturnSheet loan={loan} title={backLabel} onClose={() => setReturning(false)} />}
    </Screen>
  );
}
