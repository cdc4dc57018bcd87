import { act, screen } from '@testing-library/react-native';
import { setDevSettings } from '@test/device';
import { renderEditor, waitForSync } from '@test/editor';
import { pressControl, typeText } from '@test/interactions';
import { createGuest, deleteOnOtherDevice } from '@test/sync';

import { editGuests } from '@/store/guests';

const renderSentEvent = () => renderEditor({ isSent: true, place: 'Home', guests: [{ name: 'Ann' }] });

async function saveChanges() {
  await pressControl('Save changes');
  await waitForSync();
}

describe('an event whose links are issued', () => {
  it('keeps an edit from guests until it is saved', async () => {
    const { event } = await renderSentEvent();
    typeText('Place', 'The park');
    await waitForSync();
    expect(event.fields.place).toBe('Home');
    await saveChanges();
    expect(event.fields.place).toBe('The park');
  });

  it('opens the update queue after a change of place', async () => {
    const { view, event } = await renderSentEvent();
    typeText('Place', 'The park');
    await saveChanges();
    await pressControl('Tell your guests');
    expect(view.getPathnameWithParams()).toBe(`/event/${event.id}/send?kind=update`);
  });

  it('does not offer an update after a change of message', async () => {
    await renderSentEvent();
    typeText('Message', 'Bring a blanket');
    await pressControl('Save changes');
    expect(await screen.findByText('Guests now see your changes')).toBeOnTheScreen();
    expect(screen.queryByText('Tell your guests?')).toBeNull();
  });

  it('keeps the offer of an update after an offline save', async () => {
    await renderSentEvent();
    setDevSettings({ network: 'offline' });
    typeText('Place', 'The park');
    await saveChanges();
    expect(screen.getByText('Your guests haven’t been told about the new place.')).toBeOnTheScreen();
  });

  it('offers the update while the plan refuses the guests', async () => {
    const { event } = await renderEditor({ isSent: true }, { isUnlocked: false });
    act(() => editGuests(event.id, () => ['Ann', 'Bo', 'Cy', 'Dee'].map(createGuest)));
    typeText('Place', 'The park');
    await saveChanges();
    expect(screen.getByText('Tell your guests?')).toBeOnTheScreen();
  });

  it('offers no update when the save finds the event deleted', async () => {
    const { account, event } = await renderSentEvent();
    typeText('Place', 'The park');
    deleteOnOtherDevice(account, event.id);
    await saveChanges();
    expect(screen.queryByText('Tell your guests?')).toBeNull();
  });

  it('discards edits after confirmation', async () => {
    await renderSentEvent();
    typeText('Place', 'The park');
    await pressControl('Discard');
    await pressControl('Discard changes');
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Home');
  });

  it('refuses to save an empty title', async () => {
    const { event } = await renderSentEvent();
    typeText('Title', ' ');
    await pressControl('Save changes');
    expect(screen.getByText('Your invitation needs a title.')).toBeOnTheScreen();
    expect(event.fields.title).toBe('Summer cookout');
  });
});
