import { screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '@test/interactions';

import { getDeviceServices } from '@/device/services';
import { renderGuestsScreen } from '@test/guests';

async function reviewText(text) {
  const view = await renderGuestsScreen();
  await pressControl('Paste a list');
  fillFields({ 'Your list': text });
  await pressControl('Review');
  return view;
}

it('counts what is ready, merged and to fix', async () => {
  await reviewText('Ann 202-555-0141\nBo 202-555-0142\nAnn 2025550141\nCy');
  for (const label of ['2 ready', '1 merged', '1 to fix']) expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('reviews the clipboard with one press', async () => {
  await renderGuestsScreen();
  await getDeviceServices().clipboard.setText('Ann, ann@example.com');
  await pressControl('Paste a list');
  await pressControl('Paste from clipboard');
  expect(screen.getByRole('button', { name: 'Add 1 guest' })).toBeEnabled();
});

it('adds an entry that was fixed in place', async () => {
  const { event } = await reviewText('Cy Park, 202-555-01');
  fillFields({ 'Phone or email for Cy Park': 'cy@example.com' });
  await pressControl('Add 1 guest');
  expect(event.guests).toMatchObject([{ name: 'Cy Park', phone: null, email: 'cy@example.com', source: 'paste' }]);
});

it('keeps a fix when the text is edited', async () => {
  await reviewText('Cy Park');
  fillFields({ 'Phone or email for Cy Park': '202-555-0143' });
  await pressControl('Edit the pasted text');
  fillFields({ 'Your list': 'Ann 202-555-0141\nCy Park' });
  await pressControl('Review');
  expect(screen.getByLabelText('2 ready')).toBeOnTheScreen();
});

it('keeps unfixed entries for the next visit', async () => {
  await reviewText('Ann 202-555-0141\nCy Park, 555-01');
  await pressControl('Add 1 guest');
  await pressControl('Add those who are ready');
  await pressControl('Paste a list');
  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Cy Park, 555-01');
});

it('uses both names of a merge', async () => {
  const { getGuestNames } = await reviewText('Ann Lee 202-555-0141\nJoel Lee 202-555-0141');
  await pressControl(/^Use both names/);
  await pressControl('Add 1 guest');
  expect(getGuestNames()).toEqual(['Ann & Joel Lee']);
});

it('keeps the review when Unlock is dismissed', async () => {
  await reviewText('Cy 202-555-0141\nDee 202-555-0142\nAnn 202-555-0143\nBo 202-555-0144');
  await pressControl('Add 4 guests');
  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Add 4 guests' })).toBeOnTheScreen();
});

it('refuses more than 2,000 people beside the field', async () => {
  await reviewText(Array.from({ length: 2001 }, (_, index) => `Ann, a${index}@example.com`).join('\n'));
  expect(screen.getByText(/more than 2,000 people/)).toBeOnTheScreen();
});
