import type { OrderRequest } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { ListRow, SectionHeader, Text, useSelection } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { callRoute, useAppDispatch, usePages, useRead, useShowError } from '../../store';
import { AnswerButtons } from './components/AnswerButtons';
import { ReportedPaymentRow } from './components/ReportedPaymentRow';
import { UsedUpCoupons } from './components/UsedUpCoupons';
import { useAnswers } from './use-answers';

const keyOf = ({ order }: OrderRequest): string => order.id;

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>): ReactElement {
  const dates = useDates();
  const dispatch = useAppDispatch();
  const requests = usePages('listRequests', { query: {} });
  const reports = useRead('listReportedPayments', { query: {} }).data?.items ?? [];
  const answers = useAnswers(() => selection.clear());
  const open = (orderId: string) => () => navigation.navigate('OrderDetail', { orderId });

  async function everything(cursor?: string): Promise<OrderRequest[]> {
    const { items, nextCursor } = await dispatch(callRoute('listRequests', { query: { limit: 200, cursor } }));
    return nextCursor ? [...items, ...(await everything(nextCursor))] : items;
  }

  const chosen = (): string[] => selection.items?.map(keyOf) ?? [];
  const selection: ReturnType<typeof useSelection<OrderRequest>> = useSelection({
    keyOf,
    everything,
    onError: useShowError(),
    actions: [
      { icon: 'close-circle-outline', label: 'Decline these', onPress: () => answers.decline(chosen()) },
      { icon: 'check-circle-outline', label: 'Accept these', onPress: () => answers.accept(chosen()) },
    ],
  });

  function renderRequest(request: OrderRequest): ReactElement {
    const { order, at } = request;
    return (
      <ListRow
        icon="cart-arrow-down"
        title={order.contactName ?? ''}
        subtitle={order.lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ')}
        subtitleLines={2}
        figure={formatMoney(order.totalCents)}
        caption={`#${order.number} · ${dates.time(at)}`}
        below={!selection.items && <AnswerButtons order={order} answers={answers} />}
        {...selection.row(request, open(order.id))}
      >
        <Text variant="caption" tone="secondary">
          {[order.request?.email, order.request?.phone].filter(Boolean).join(' · ')}
        </Text>
        <UsedUpCoupons order={order} />
      </ListRow>
    );
  }

  return (
    <Screen
      title="Requests"
      body="plain"
      actions={
        requests.data?.length
          ? [{ icon: 'checkbox-multiple-marked-outline', label: 'Select', onPress: selection.start }]
          : []
      }
      selection={selection.bar}
    >
      <PagedList
        pages={requests}
        keyOf={keyOf}
        sectionOf={({ at }) => `To accept or decline · ${dates.dayHeading(at)}`}
        renderItem={renderRequest}
        header={
          reports.length > 0 && !selection.items ? (
            <>
              <SectionHeader title="Says it’s paid: look for the money first" />
              {reports.map((report) => (
                <ReportedPaymentRow key={report.id} report={report} onPress={open(report.orderId)} />
              ))}
            </>
          ) : undefined
        }
        empty={{
          icon: 'cart-arrow-down',
          title: 'No requests',
          message:
            'Unpaid orders from your links, chats and sales page wait here for 7 days, for you to accept or decline.',
          action: { icon: 'plus', label: 'Create a link', onPress: () => navigation.navigate('LinkEditor') },
        }}
      />
    </Screen>
  );
}
