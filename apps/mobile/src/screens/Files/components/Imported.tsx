import type { ImportCounts, ImportKind } from '@direct-sales/contract';
import { Button, Card, Notice, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { useAppNavigation, useOpenTab } from '../../../navigation/hooks';
import { countRecords, withCommas } from '../kinds';

interface Props {
  kind: ImportKind;
  counts: ImportCounts;
  onAnother: () => void;
}

export function Imported({ kind, counts, onAnother }: Props): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { created, updated, unchanged, skipped, failed } = counts;
  const next = {
    products: { label: 'Open inventory', onPress: () => openTab('Inventory') },
    contacts: { label: 'Open contacts', onPress: () => navigation.popTo('Contacts') },
    coupons: { label: 'Open coupons', onPress: () => navigation.popTo('Coupons') },
  }[kind];

  return (
    <Screen
      title="Import"
      footer={
        <>
          <Button label="Import another file" variant="outlined" onPress={onAnother} />
          <Button {...next} />
        </>
      }
    >
      <Notice tone="success" message={`${countRecords(created + updated, kind)} imported.`} />
      <Card>
        <ValueRow label="New" value={withCommas(created)} />
        <ValueRow label="Changed" value={withCommas(updated)} />
        <ValueRow label="Already up to date" value={withCommas(unchanged)} />
        <ValueRow label="Skipped" value={withCommas(skipped - unchanged - failed)} />
        <ValueRow label="Left out for a problem" value={withCommas(failed)} tone={failed > 0 ? 'danger' : undefined} />
      </Card>
    </Screen>
  );
}
