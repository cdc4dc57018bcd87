import { screen } from '@testing-library/react-native';
import { renderEditor, waitForSync } from '@test/editor';
import { getInstantInDays, seedEvent, signInToFakeApi } from '@test/fakeApi';
import { pressControl, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { getOccasion } from '@/lib/catalog';

describe('occasion picker', () => {
  it('opens the designs of an occasion found by keyword', async () => {
    const view = await renderApp('/occasions');
    typeText('Search occasions', 'bbq');
    await pressControl('Backyard barbecue');
    expect(view.getPathname()).toBe('/occasions/barbecue');
  });

  it('offers every occasion again after a search without results', async () => {
    await renderApp('/occasions');
    typeText('Search occasions', 'zzz');
    await pressControl('Show all occasions');
    expect(screen.getByRole('button', { name: 'Birthday' })).toBeOnTheScreen();
  });

  it('does not offer reuse without a past event', async () => {
    await renderApp('/occasions');
    expect(screen.queryByText('Start from a past event')).toBeNull();
  });

  it('leads to reuse when the host has a past event', async () => {
    const { account } = await signInToFakeApi();
    seedEvent(account, { isSent: true, startAt: getInstantInDays(-3) });
    const view = await renderApp('/occasions');
    await waitForSync();
    await pressControl(/^Start from a past event/);
    expect(view.getPathname()).toBe('/reuse');
  });
});

describe('design picker', () => {
  it('wraps from the first design to the last', async () => {
    await renderApp('/occasions/birthday');
    await pressControl('Previous design');
    expect(screen.getByRole('status', { name: /design 3 of 3$/ })).toBeOnTheScreen();
  });

  it('opens the editor with the suggested title', async () => {
    await renderApp('/occasions/barbecue');
    await pressControl('Use this design');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Backyard barbecue');
  });

  it('uploads nothing for an untouched draft', async () => {
    const { account } = await signInToFakeApi();
    await renderApp('/occasions/barbecue');
    await pressControl('Use this design');
    await waitForSync();
    expect(account.events.size).toBe(0);
  });

  it('changes the occasion of an event and keeps its details', async () => {
    const { getLocalFields, view, event } = await renderEditor();
    const fieldsBefore = getLocalFields();
    await pressControl('Step 1: Design');
    await pressControl('Change occasion');
    await pressControl('Birthday');
    await pressControl('Use this design');
    expect(view.getPathname()).toBe(`/event/${event.id}/edit`);
    expect(getLocalFields()).toEqual({
      ...fieldsBefore,
      occasionId: 'birthday',
      designId: getOccasion('birthday').designs[0]?.id,
    });
  });

  it('redirects an unknown occasion to the occasion picker', async () => {
    const view = await renderApp('/occasions/retirement');
    expect(view.getPathname()).toBe('/occasions');
  });
});
