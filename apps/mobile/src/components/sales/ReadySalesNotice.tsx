import { countOf, formatMoney, sumOf } from '@direct-sales/domain';
import { Button, Card, ListRow, Stack } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../store';
import { recordReadySales, selectReadyToSee } from '../../store/till';
import { amountOf, countReady } from './sale-words';

/** How many sales and noted payments are not in her books yet and for how much, with the one tap that records them. */
export function ReadySalesNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const sales = useAppSelector(selectReadyToSee);
  if (sales.length === 0) return null;

  const waiting = sales.filter(({ state }) => state !== 'sent');
  const ready = waiting.filter(({ state }) => state === 'ready');
  const refused = waiting.filter(({ state }) => state === 'refused').length;
  const open = (): void => navigation.navigate('ReadySales');
  function record(): void {
    void dispatch(recordReadySales());
    open();
  }

  return (
    <Card flush>
      {waiting.length > 0 ? (
        <ListRow
          chevron
          icon="cloud-upload"
          iconTone={refused > 0 ? 'danger' : 'warning'}
          title={`${countReady(waiting)} to record`}
          subtitle={refused > 0 ? `${countOf(refused, 'needs', 'need')} correcting` : 'Kept on this phone'}
          figure={formatMoney(sumOf(waiting, amountOf))}
          onPress={open}
        />
      ) : (
        <ListRow
          chevron
          icon="check-bold"
          iconTone="success"
          title={`${countReady(sales)} recorded`}
          subtitle="See what changed in your books"
          onPress={open}
        />
      )}
      {ready.length > 0 && !offline && (
        <Stack padding="md">
          <Button label={`Record ${countReady(ready)}`} onPress={record} />
        </Stack>
      )}
    </Card>
  );
}
