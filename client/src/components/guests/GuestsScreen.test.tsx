import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '@test/interactions';

import { createDraft, keepDraft } from '@/store/events';
import { seedEvent, signInToFakeApi } from '@test/fakeApi';
import { renderGuestsScreen } from '@test/guests';
import { advanceTime, renderApp } from '@test/renderApp';

const ann = { name: 'Ann Lee', phone: '+12025550141' };
const bo = { name: 'Bo Ruiz', phone: '+12025550142' };
const cy = { name: 'Cy Park', phone: '+12025550143' };

async function addByHand(fields) {
  await pressControl('Add by hand');
  fillFields(fields);
  await pressControl('Add guest');
}

describe('without guests', () => {
  it('turns the group link on', async () => {
    const { event } = await renderGuestsScreen();
    fireEvent.press(screen.getByRole('switch', { name: /^Or share one link/ }));
    await advanceTime(5000);
    expect(event.fields.groupLinkEnabled).toBe(true);
  });
});

describe('adding by hand', () => {
  it('uploads the guest with the phone in E.164', async () => {
    const { event } = await renderGuestsScreen();
    await addByHand({ Name: 'Ann Lee', Phone: '(202) 555-0141' });
    expect(event.guests).toMatchObject([{ ...ann, source: 'manual' }]);
  });

  it('shows an error beside the field and saves nothing', async () => {
    const { getGuestNames } = await renderGuestsScreen();
    await addByHand({ Name: 'Ann Lee', Email: 'ann@example' });
    expect(screen.getByText('This email needs an ending, like .com')).toBeOnTheScreen();
    expect(getGuestNames()).toEqual([]);
  });

  it('stays open with empty fields after "Add another"', async () => {
    const { getGuestNames } = await renderGuestsScreen();
    await pressControl('Add by hand');
    fillFields({ Name: 'Ann Lee', Phone: '2025550141' });
    await pressControl('Save and add another');
    expect(getGuestNames()).toEqual(['Ann Lee']);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('offers both names when a duplicate has another name', async () => {
    const { getGuestNames } = await renderGuestsScreen({ guests: [ann] });
    await addByHand({ Name: 'Joel Lee', Phone: '202.555.0141' });
    await pressControl(/^Use both names/);
    expect(getGuestNames()).toEqual(['Ann & Joel Lee']);
  });
});

describe('the free limit', () => {
  it('applies to a signed-out host, and is shown before any guest is added', async () => {
    const eventId = createDraft({ occasionId: 'barbecue', designId: 'barbecue-dusk', timezone: 'UTC' });
    keepDraft(eventId);
    await renderApp(`/event/${eventId}/guests`);
    expect(screen.getByText('0 of 3 guests')).toBeOnTheScreen();
  });

  it('keeps the fourth guest in the form when Unlock is dismissed', async () => {
    await renderGuestsScreen({ guests: [ann, bo, cy] });
    await addByHand({ Name: 'Dee', Phone: '2025550144' });
    await pressControl('Close');
    await pressControl('Add by hand');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dee');
  });

  it('does not count a duplicate as a fourth guest', async () => {
    await renderGuestsScreen({ guests: [ann, bo, cy] });
    await addByHand({ Name: 'Ann', Phone: '2025550141' });
    expect(screen.getByText('1 duplicate merged')).toBeOnTheScreen();
  });

  it('offers no choice when three guests already have links', async () => {
    await renderGuestsScreen({ guests: [ann, bo, cy], isSent: true });
    await addByHand({ Name: 'Dee', Phone: '2025550144' });
    expect(screen.getByText('Room for everyone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose 3 to keep' })).toBeNull();
  });
});

describe('editing', () => {
  it('offers Undo for a group-link guest copied into a draft, who has no link yet', async () => {
    await renderGuestsScreen({ guests: [{ ...ann, source: 'group' }] });
    await pressControl(/^Ann Lee, /);
    await pressControl('Remove');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('saves a personal note', async () => {
    const { event } = await renderGuestsScreen({ guests: [ann] });
    await pressControl('Add note for Ann Lee');
    fillFields({ 'Personal note': 'Bring the dog' });
    await pressControl('Save note');
    expect(event.guests[0].note).toBe('Bring the dog');
  });

  it('refuses an edit that would merge two guests who have links', async () => {
    await renderGuestsScreen({ guests: [ann, bo], isSent: true });
    await pressControl(/^Bo Ruiz,/);
    fillFields({ Phone: '2025550141' });
    await pressControl('Save');
    expect(screen.getByText('Ann Lee already has this number and their own link')).toBeOnTheScreen();
  });

  it('restores a removed guest with Undo', async () => {
    const { getGuestNames } = await renderGuestsScreen({ guests: [ann, bo] });
    await pressControl(/^Ann Lee,/);
    await pressControl('Remove');
    expect(getGuestNames()).toEqual(['Bo Ruiz']);
    await pressControl('Undo');
    expect(getGuestNames()).toEqual(['Bo Ruiz', 'Ann Lee']);
  });

  it('warns before removing a guest who has a link', async () => {
    const { getGuestNames } = await renderGuestsScreen({ guests: [ann], isSent: true });
    await pressControl(/^Ann Lee,/);
    await pressControl('Remove');
    expect(screen.getByText(/Their link will stop working/)).toBeOnTheScreen();
    expect(getGuestNames()).toEqual(['Ann Lee']);
  });
});

it('searches without accents', async () => {
  await renderGuestsScreen({ isUnlocked: true, guests: [ann, bo, cy, { name: 'Zoë' }] });
  await pressControl('Search guests');
  fillFields({ 'Search guests': 'zoe' });
  expect(screen.getByText('Zoë')).toBeOnTheScreen();
  expect(screen.queryByText('Ann Lee')).toBeNull();
});

describe('a reused draft', () => {
  async function renderReusedDraft() {
    const { account } = await signInToFakeApi();
    const event = seedEvent(account, { guests: [{ ...ann, note: 'See you in June' }, bo] });
    event.reusedFromId = 'earlier-event';
    await renderApp(`/event/${event.id}/guests`);
    await advanceTime(1000);
    return event;
  }

  it('clears the carried notes', async () => {
    const event = await renderReusedDraft();
    await pressControl('Clear all notes');
    expect(event.guests.map(({ note }) => note)).toEqual(['', '']);
  });

  it('does not count a note written for the new event', async () => {
    await renderReusedDraft();
    await pressControl('Add note for Bo Ruiz');
    fillFields({ 'Personal note': 'New note' });
    await pressControl('Save note');
    expect(screen.getByText('1 personal note from last time')).toBeOnTheScreen();
  });
});
