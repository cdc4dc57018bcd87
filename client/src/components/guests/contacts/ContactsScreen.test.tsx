import { screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '@test/interactions';

import { device, setDevSettings } from '@test/device';
import { renderGuestsScreen } from '@test/guests';

async function openContacts(settings, guests = []) {
  setDevSettings({ contactsPermission: 'granted', contactCount: 12, ...settings });
  const view = await renderGuestsScreen({ guests });
  await pressControl('From contacts');
  return view;
}

it('explains itself before it asks for permission', async () => {
  await openContacts({ contactsPermission: 'undetermined' });
  expect(screen.getByText('Pick from your contacts')).toBeOnTheScreen();
  expect(device.systemUi.presentPermissionRequest).not.toHaveBeenCalled();
});

it('offers Settings and manual entry when access is blocked', async () => {
  await openContacts({ contactsPermission: 'blocked' });
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add by hand' })).toBeOnTheScreen();
});

it('shows more contacts after limited access is extended', async () => {
  await openContacts({ contactsPermission: 'limited' });
  device.systemUi.presentPermissionRequest.mockResolvedValueOnce(true);
  await pressControl('Share more');
  expect(screen.getByText('Dev Kapoor')).toBeOnTheScreen();
});

it('says so when the address book is empty', async () => {
  await openContacts({ contactCount: 0 });
  expect(screen.getByText('No contacts to invite')).toBeOnTheScreen();
});

it('finds a contact by number in any format', async () => {
  await openContacts({});
  fillFields({ 'Search by name or number': '555 0152' });
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByText('José Álvarez')).toBeOnTheScreen();
});

it('adds the number that the host chooses among several', async () => {
  const { event } = await openContacts({});
  await pressControl(/^Rosa Ruiz/, 'checkbox');
  await pressControl('(202) 555-0128');
  await pressControl('Add 1 guest');
  expect(event.guests).toMatchObject([{ name: 'Rosa Ruiz', phone: '+12025550128', source: 'contacts' }]);
});

it('asks for the name of a contact that has none', async () => {
  const { getGuestNames } = await openContacts({});
  await pressControl(/Needs a name/, 'checkbox');
  fillFields({ Name: 'Kit' });
  await pressControl('Select');
  await pressControl('Add 1 guest');
  expect(getGuestNames()).toEqual(['Kit']);
});

it('disables a contact who is already invited', async () => {
  await openContacts({}, [{ name: 'Annie', phone: '+12025550114' }]);
  expect(screen.getByRole('checkbox', { name: 'Ann Whitaker, Invited' })).toBeDisabled();
});
