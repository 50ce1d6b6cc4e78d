import { exportNameSchema, type ExportName } from '@direct-sales/contract';
import { Button, ListRow, SectionHeader, Stack, Text, type IconName } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useDownload } from '../../store';

const SHEETS: Record<ExportName, { title: string; subtitle: string; icon: IconName }> = {
  inventory: { title: 'Inventory', subtitle: 'Prices, quantities and their value', icon: 'package-variant-closed' },
  'stock-moves': { title: 'Stock moves', subtitle: 'Every sale, arrival and count', icon: 'swap-vertical' },
  orders: { title: 'Orders', subtitle: 'Customer and wholesale, a row per line', icon: 'clipboard-text' },
  payments: { title: 'Payments', subtitle: 'With refunds', icon: 'cash' },
  expenses: { title: 'Expenses', subtitle: 'With mileage and other income', icon: 'receipt-text' },
  'host-credits': { title: 'Host credit', subtitle: 'Earned, given and spent', icon: 'gift' },
  contacts: { title: 'Contacts', subtitle: 'With their credit', icon: 'account-multiple' },
};

function SheetRow({ name }: { name: ExportName }): ReactElement {
  const { share, busy } = useDownload('exportSheet');
  const row = SHEETS[name];
  return <ListRow {...row} caption={busy ? 'Preparing…' : 'CSV'} chevron onPress={() => share({ params: { name } })} />;
}

export function ExportScreen(): ReactElement {
  const everything = useDownload('exportEverything');
  return (
    <Screen
      title="Export"
      body="scroll"
      footer={
        <Button
          label="Export everything"
          icon="folder-zip-outline"
          loading={everything.busy}
          onPress={() => everything.share()}
        />
      }
    >
      <SectionHeader title="Spreadsheets" />
      {exportNameSchema.options.map((name) => (
        <SheetRow key={name} name={name} />
      ))}
      <Stack padding="md">
        <Text tone="secondary">
          You can edit the inventory and contacts sheets and import them again. Export everything gives one zip file
          with these sheets, all your other records and your pictures.
        </Text>
      </Stack>
    </Screen>
  );
}
