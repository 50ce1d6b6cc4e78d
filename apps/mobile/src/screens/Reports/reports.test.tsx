import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '../../test/render-app';

test('a month’s sales say what is not counted, and step to the month before', async () => {
  const api = await renderScreen('Sales', {
    params: { view: 'month', from: '2024-03-01' },
    answers: {
      getTakings: {
        takenCents: 2500,
        uncostedItems: 0,
        tenders: [{ method: 'cash', label: null, payments: 1, paidCents: 4500, refundedCents: 2000 }],
        sales: {
          ...{ orders: 1, goodsCents: 4000, taxCents: 0, shippingCents: 0 },
          ...{ totalCents: 4000, costCents: 2000, profitCents: 2000 },
        },
        ...{ companyChargedCents: 0, companyTaxCents: 0, partPaidCents: 0, takenEarlierCents: 1500 },
        ...{ refundsOpenCents: 2000, pendingCents: 900, wholesalePaidCents: 0 },
      },
    },
  });
  for (const text of ['$45.00 in, $20.00 refunded', '−$15.00', 'Not counted yet: $9.00 of pending payments.']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  expect(screen.queryByText('Charged by the company')).toBeNull();
  await press('Previous month');
  expect(api.callsTo('getTakings').at(-1)).toMatchObject({ query: { from: '2024-02-01', to: '2024-02-29' } });
});
