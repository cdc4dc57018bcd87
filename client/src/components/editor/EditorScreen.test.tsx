import { fireEvent, screen, within } from '@testing-library/react-native';
import { setDevSettings } from '@test/device';
import { renderEditor, waitForSync } from '@test/editor';
import { seedEvent, signInToFakeApi } from '@test/fakeApi';
import { pressControl, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { getOccasion } from '@/lib/catalog';

const [FIRST_SUGGESTION = '', SECOND_SUGGESTION = ''] = getOccasion('barbecue').suggestedMessages;

describe('autosave', () => {
  it('uploads typed text with its line breaks', async () => {
    const { event } = await renderEditor();
    typeText('Message', 'Come hungry!\n\nKids welcome ');
    await waitForSync();
    expect(event.fields.message).toBe('Come hungry!\n\nKids welcome ');
  });

  it('shows Saving and then Saved', async () => {
    await renderEditor();
    typeText('Title', 'Cookout');
    expect(screen.getByText('Saving')).toBeOnTheScreen();
    await waitForSync();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('says that an offline edit is saved on the device', async () => {
    await renderEditor();
    setDevSettings({ network: 'offline' });
    typeText('Title', 'Cookout');
    await waitForSync();
    expect(screen.getByText(/^Saved on this/)).toBeOnTheScreen();
  });

  it('uploads a toggle', async () => {
    const { event } = await renderEditor();
    fireEvent.press(screen.getByRole('switch', { name: /^Group link/ }));
    await waitForSync();
    expect(event.fields.groupLinkEnabled).toBe(true);
  });
});

describe('text limits', () => {
  it('turns line breaks in a pasted title into spaces', async () => {
    const { getLocalFields } = await renderEditor();
    typeText('Title', 'Clara\r\nturns thirty');
    expect(getLocalFields()?.title).toBe('Clara turns thirty');
  });

  it('counts an emoji as one character', async () => {
    await renderEditor();
    typeText('Message', '🎉'.repeat(1000));
    expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps and flags an over-long message', async () => {
    const { getLocalFields } = await renderEditor();
    typeText('Message', 'a'.repeat(1003));
    expect(getLocalFields()?.message).toHaveLength(1003);
    expect(screen.getByText('Shorten this by 3 characters')).toBeOnTheScreen();
  });

  it('does not continue to Guests while a field is too long', async () => {
    const { view, event } = await renderEditor();
    typeText('Place', 'a'.repeat(301));
    await pressControl('Guests');
    expect(screen.getByText(/“Place” is too long/)).toBeOnTheScreen();
    expect(view.getPathname()).toBe(`/event/${event.id}/edit`);
  });
});

describe('suggestions', () => {
  it('restores the host’s message after trying several suggestions', async () => {
    const { getLocalFields } = await renderEditor({ message: 'My own words' });
    for (const suggestion of [FIRST_SUGGESTION, SECOND_SUGGESTION]) {
      await pressControl('Suggest wording');
      await pressControl(suggestion);
    }
    expect(getLocalFields()?.message).toBe(SECOND_SUGGESTION);
    await pressControl('Undo');
    expect(getLocalFields()?.message).toBe('My own words');
  });

  it('fills the place from an earlier event', async () => {
    const { account } = await signInToFakeApi();
    seedEvent(account, { place: 'Sligo Creek Park\nPavilion 2' });
    const event = seedEvent(account, { place: '' });
    await renderApp(`/event/${event.id}/edit`);
    await waitForSync();
    await pressControl('Sligo Creek Park, Pavilion 2');
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Sligo Creek Park\nPavilion 2');
  });
});

describe('plan hint', () => {
  it('states the guest limit on the free plan', async () => {
    await renderEditor({}, { isUnlocked: false });
    expect(screen.getByText('Free for one event with up to 3 guests')).toBeOnTheScreen();
  });

  it('is absent after Unlock All', async () => {
    await renderEditor();
    expect(screen.queryByRole('button', { name: 'Unlock All' })).toBeNull();
  });
});

describe('half-folded', () => {
  it('shows typed text in the live preview', async () => {
    await renderEditor();
    setDevSettings({ posture: 'tabletop' });
    fireEvent(screen.getByTestId('preview-viewport'), 'layout', {
      nativeEvent: { layout: { width: 700, height: 420 } },
    });
    typeText('Place', 'The rooftop');
    expect(within(screen.getByTestId('invitation-details')).getByText('The rooftop')).toBeOnTheScreen();
  });
});

describe('a missing event', () => {
  it('leads back to Events', async () => {
    const view = await renderApp('/event/00000000-0000-4000-8000-000000000000/edit');
    await pressControl('Back to Events');
    expect(view.getPathname()).toBe('/events');
  });
});
