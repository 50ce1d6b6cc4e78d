import { importKindSchema, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@direct-sales/contract';
import type { ImportKind, ImportPreview, ImportUpload } from '@direct-sales/contract';
import { Button, Card, ChoiceChips, Notice, SegmentedFilter, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components';
import { useDownload } from '../../../store';
import { KINDS, withCommas } from '../kinds';
import { useUpload } from '../use-upload';
import { Progress } from './Progress';

const KIND_OPTIONS = importKindSchema.options.map((value) => ({ value, label: KINDS[value].label }));
const SOURCES = [
  { value: 'corporate', label: 'The company’s' },
  { value: 'custom', label: 'My own' },
] as const;

interface Props {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
  onPreview: (preview: ImportPreview) => void;
}

export function ChooseFile({ kind, onKind, onPreview }: Props): ReactElement {
  const [source, setSource] = useState<ImportUpload['source']>('corporate');
  const { choose, sent, failure } = useUpload(kind, onPreview);
  const template = useDownload('getImportTemplate');

  return (
    <Screen
      title="Import"
      toolbar={<SegmentedFilter label="What to import" options={KIND_OPTIONS} value={kind} onChange={onKind} />}
      footer={
        <>
          {sent !== null && <Progress label={sent < 1 ? 'Sending the file…' : 'Reading the file…'} value={sent} />}
          <Button
            label="Choose a file"
            icon="file-upload-outline"
            loading={sent !== null}
            onPress={() => choose(source)}
          />
        </>
      }
    >
      {failure && <Notice tone="danger" title={`${failure.filename} was not read`} message={failure.message} />}
      <Card title="What you can import">
        <Text>{KINDS[kind].files}</Text>
        <Text>{KINDS[kind].rules}</Text>
        <Text tone="secondary">
          You see a preview before anything changes. A file can have {withCommas(MAX_IMPORT_ROWS)} rows and{' '}
          {MAX_IMPORT_BYTES / 2 ** 20} MB.
        </Text>
      </Card>
      {kind === 'products' && (
        <ChoiceChips label="New products are" options={SOURCES} value={source} onChange={setSource} />
      )}
      <Button
        label="Get a template"
        icon="table-arrow-down"
        variant="outlined"
        loading={template.busy}
        onPress={() => template.share({ params: { kind } })}
      />
    </Screen>
  );
}
