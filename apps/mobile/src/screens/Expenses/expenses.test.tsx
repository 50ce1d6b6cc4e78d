import { onePage } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type, wait } from '../../test/render-app';

test('an expense entered with no signal outlives a restart, and is sent once the signal is back', async () => {
  const api = await renderScreen('Expenses', { answers: { listExpenses: onePage(), listParties: onePage() } });
  screen.unmount();
  api.offline = true;
  await renderScreen('ExpenseEditor', { api });
  type('Amount', '25');
  type('Category', 'Booth');
  await press('Save');
  screen.unmount();
  await renderScreen('Expenses', { api });
  expect(screen.getByText('Booth, $25.00')).toBeTruthy();

  const saved = { id: 'expense-1', kind: 'expense', on: '2026-03-02', category: 'Booth', amountCents: 2500 } as const;
  const rest = { miles: null, centsPerMile: null, partyId: null, note: null, receiptUrl: null };
  api.answer({ createExpense: { ...saved, ...rest } });
  api.offline = false;
  await wait(6000);
  expect(screen.getByText('Sent: Booth, $25.00')).toBeTruthy();
  expect(api.callsTo('createExpense').at(-1)?.body).toMatchObject({ category: 'Booth', amountCents: 2500 });
});
