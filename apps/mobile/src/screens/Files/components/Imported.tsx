import type { ImportResult, ImportKind } from '@direct-sales/contract';
import { Button, Card, Notice, Stack, Text, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { useAppNavigation, useOpenTab } from '../../../navigation/hooks';
import { countRecords, describeMissing, withCommas } from '../kinds';

interface Props {
  kind: ImportKind;
  result: ImportResult;
  onAnother: () => void;
}

export function Imported({ kind, result, onAnother }: Props): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { created, updated, unchanged, skipped, failed, missingIds } = result;
  const next = {
    products: { label: 'Open inventory', onPress: () => openTab('Inventory') },
    contacts: { label: 'Open contacts', onPress: () => navigation.popTo('Contacts') },
    coupons: { label: 'Open coupons', onPress: () => navigation.popTo('Coupons', { owner: 'corporate' }) },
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
      <Notice
        tone="success"
        message={
          created + updated > 0 ? `${countRecords(created + updated, kind)} imported.` : 'Nothing needed changing.'
        }
      />
      {missingIds.length > 0 && (
        <Card title={describeMissing(missingIds.length)}>
          <Stack gap="sm">
            <Text tone="secondary">
              A discontinued product is no longer reordered, and you can still sell what you have.
            </Text>
            <Button
              label="Choose what to discontinue"
              variant="outlined"
              onPress={() => navigation.navigate('Retire', { productIds: missingIds })}
            />
          </Stack>
        </Card>
      )}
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
