import type { ImportPreview } from '@direct-sales/contract';
import { screen } from '@testing-library/react-native';
import { files } from '../../device/files';
import { press, renderScreen } from '../../test/render-app';

const counts = { created: 1, updated: 0, skipped: 1, unchanged: 0, failed: 1 };
const preview: ImportPreview = {
  id: 'i1',
  kind: 'products',
  filename: 'stock.csv',
  layout: 'Square',
  sheets: [],
  sheet: null,
  headerRow: 1,
  columns: [{ heading: 'Item Name', example: 'Fig candle', unread: false }],
  firstRows: [{ row: 1, text: 'Item Name' }],
  missingCount: 0,
  mapping: { name: [0] },
  questions: [],
  notes: [],
  counts: { ...counts, warned: 0 },
  rows: [
    { row: 2, action: 'create', name: 'Fig candle', detail: '$18.00' },
    { row: 3, action: 'problem', name: 'Cedar candle', detail: 'It has no price.' },
  ],
  problems: [{ row: 3, message: 'It has no price.' }],
  expiresAt: '2030-01-01T00:00:00.000Z',
};

function pick(size: number) {
  const file = { name: 'stock.csv', uri: 'file:///stock.csv', size, body: new ArrayBuffer(8) };
  jest.spyOn(files, 'pickDocument').mockResolvedValue(file);
}

test('a file is previewed with its problems, and applied only when she says', async () => {
  const api = await renderScreen('Import', {
    answers: { previewProducts: preview, applyImport: { ...counts, missingIds: [] } },
  });
  pick(8);
  await press('Choose a file');
  expect(screen.getByText('Square file')).toBeTruthy();
  expect(screen.getByText('It has no price.')).toBeTruthy();
  expect(api.callsTo('applyImport')).toHaveLength(0);
  await press('Import 1 product');
  expect(screen.getByText('1 product imported.')).toBeTruthy();
});

test('a file over the limit is refused without being sent', async () => {
  const api = await renderScreen('Import');
  pick(21 * 2 ** 20);
  await press('Choose a file');
  expect(screen.getByText('A file can be at most 20 MB.')).toBeTruthy();
  expect(api.callsTo('previewProducts')).toHaveLength(0);
});

test('Export lists each sheet and the whole account', async () => {
  await renderScreen('Export');
  expect(screen.getByRole('button', { name: /^Stock moves/ })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeTruthy();
});
