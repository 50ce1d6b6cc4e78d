import type { Link } from '@direct-sales/contract';
import { onePage } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '../../test/render-app';

const LINK: Link = {
  ...{ id: 'link', slug: 'abc', url: 'http://192.168.1.20:3000/l/abc', urlIsPublic: false, title: 'Spring soap' },
  ...{
    active: true,
    fixed: false,
    partyId: null,
    partyCalledOff: false,
    cartLines: [],
    couponCodes: [],
    couponProblems: [],
    totalCents: 4000,
  },
  ...{ clicks: 3, uniqueClicks: 2, salesCount: 1, revenueCents: 4000, createdAt: '2027-03-01T18:00:00.000Z' },
};

test('the list shows a link’s figures, and its screen says where a private address opens', async () => {
  await renderScreen('Links', { answers: { listLinks: onePage(LINK), getLink: LINK } });
  expect(await screen.findByText('3 clicks · 2 unique')).toBeTruthy();
  await press(/Spring soap/);
  expect(screen.getByText(/opens only for people who can reach 192\.168\.1\.20:3000/)).toBeTruthy();
});

test('a link with a public address carries no warning', async () => {
  await renderScreen('LinkDetail', {
    params: { linkId: 'link' },
    answers: { getLink: { ...LINK, urlIsPublic: true } },
  });
  expect(await screen.findByRole('button', { name: 'Copy link' })).toBeTruthy();
  expect(screen.queryByText(/opens only/)).toBeNull();
});
