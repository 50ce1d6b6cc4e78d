import { ORDER_STATUS_LABELS, orderStatusSchema, type OrderKind, type OrderStatus } from '@direct-sales/domain';
import {
  Chip,
  Grow,
  hasLargeText,
  IconButton,
  Inline,
  SearchField,
  SegmentedFilter,
  useActionSheet,
} from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { useSearch } from '../../../components';

export interface OrderFilter {
  status?: OrderStatus;
  kind?: OrderKind;
}

interface Props {
  search: ReturnType<typeof useSearch>['field'];
  filter: OrderFilter;
  onChange: (change: OrderFilter) => void;
}

const STATUSES = [
  { value: 'all' as const, label: 'All' },
  ...orderStatusSchema.options.map((value) => ({ value, label: ORDER_STATUS_LABELS[value] })),
];

const KINDS = [
  { kind: undefined, label: 'All kinds' },
  { kind: 'customer', label: 'Customer' },
  { kind: 'wholesale', label: 'Wholesale' },
] as const;

export function HistoryFilters({ search, filter, onChange }: Props): ReactElement {
  const showActions = useActionSheet();
  const actions = KINDS.map(({ kind, label }) => ({ label, onPress: () => onChange({ kind }) }));
  const kindButton = {
    icon: filter.kind ? 'filter' : 'filter-outline',
    label: (KINDS.find(({ kind }) => kind === filter.kind) ?? KINDS[0]).label,
    onPress: () => showActions({ title: 'Kind of order', actions }),
  } as const;
  return (
    <>
      <Inline wrap={false}>
        <Grow>
          <SearchField label="Search orders" {...search} />
        </Grow>
        {hasLargeText() ? <IconButton {...kindButton} /> : <Chip {...kindButton} />}
      </Inline>
      <SegmentedFilter
        label="Status"
        options={STATUSES}
        value={filter.status ?? 'all'}
        onChange={(status) => onChange({ status: status === 'all' ? undefined : status })}
      />
    </>
  );
}
