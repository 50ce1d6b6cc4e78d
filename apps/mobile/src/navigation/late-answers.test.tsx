import { sampleContact } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type, wait } from '../test/render-app';

test('a save that is answered after she has left does not replace the tabs', async () => {
  const contact = sampleContact();
  const api = await renderScreen('ContactEditor', { answers: { createContact: contact, getContact: contact } });
  type('Name', contact.name);
  api.delayMs = 3000;
  await press('Save');
  await press('Back');
  await wait(1000);
  await press('Leave');
  await wait(4000);
  expect(api.callsTo('createContact')).toHaveLength(1);
  expect(screen.getByText('More')).toBeTruthy();
});

test('a save that is answered after she has left does not close the screen that she is on', async () => {
  const contact = sampleContact();
  const api = await renderScreen('ContactDetail', {
    params: { contactId: contact.id },
    answers: { getContact: contact, updateContact: contact },
  });
  await press('Edit');
  type('Note', 'Likes rose');
  api.delayMs = 3000;
  await press('Save');
  await press('Back');
  await wait(1000);
  await press('Leave');
  await wait(4000);
  await wait(1000);
  expect(screen.getByRole('button', { name: 'New invoice' })).toBeTruthy();
});
