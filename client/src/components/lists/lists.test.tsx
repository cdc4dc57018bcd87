import { act, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '@test/interactions';

import { getContent } from '@/lib/sync/document';
import { createList, getList, listStore } from '@/store/lists';
import { renderGuestsScreen } from '@test/guests';
import { renderApp } from '@test/renderApp';

function createEntry(name) {
  return { id: `entry-${name}`, name, phone: null, email: `${name.toLowerCase()}@example.com` };
}

function seedList(name, personNames) {
  return createList({ name, entries: personNames.map(createEntry) });
}

const getLists = () => listStore.listRecords().map(getContent);

describe('loading lists into an event', () => {
  async function openListPicker(guests = []) {
    const view = await renderGuestsScreen({ isUnlocked: true, guests });
    act(() => {
      seedList('Family', ['Ann', 'Bo']);
      seedList('Neighbors', ['Bo', 'Cy']);
    });
    await pressControl('Saved lists');
    return view;
  }

  it('adds a person who is on two lists once', async () => {
    const { getGuestNames } = await openListPicker();
    await pressControl(/^Family/, 'checkbox');
    await pressControl(/^Neighbors/, 'checkbox');
    await pressControl('Add 3 new guests');
    expect(getGuestNames()).toEqual(['Ann', 'Bo', 'Cy']);
  });

  it('adds only the chosen people', async () => {
    const { getGuestNames } = await openListPicker();
    await pressControl(/^Family/, 'checkbox');
    await pressControl('Choose people from Family');
    await pressControl(/^Ann,.*example/, 'checkbox');
    await pressControl('Done');
    await pressControl('Add 1 new guest');
    expect(getGuestNames()).toEqual(['Bo']);
  });

  it('marks people who are already invited', async () => {
    await openListPicker([{ name: 'Annie', email: 'ann@example.com' }]);
    await pressControl(/^Family/, 'checkbox');
    expect(screen.getByText('1 of 2 selected · 1 already invited')).toBeOnTheScreen();
  });
});

describe('saving guests', () => {
  const guests = [
    { name: 'Ann', email: 'ann@example.com', note: 'Private' },
    { name: 'Cy', email: 'cy@example.com' },
  ];

  it('creates a list without the notes', async () => {
    await renderGuestsScreen({ guests: guests.slice(0, 1) });
    await pressControl('Save list');
    fillFields({ 'List name': 'Family' });
    await pressControl('Save as a new list');
    expect(getLists()).toEqual([{ name: 'Family', entries: [{ ...createEntry('Ann'), id: expect.any(String) }] }]);
  });

  it('merges into an existing list, which has no plan limit', async () => {
    await renderGuestsScreen({ guests });
    act(() => void seedList('Family', ['Ann', 'Bo', 'Dee']));
    await pressControl('Save list');
    await pressControl('Add to Family');
    expect(getLists()[0].entries.map(({ name }) => name)).toEqual(['Ann', 'Bo', 'Dee', 'Cy']);
  });
});

describe('managing lists while signed out', () => {
  async function openListOptions() {
    const listId = seedList('Family', ['Ann']);
    await renderApp(`/lists/${listId}`);
    await pressControl('List options');
    return listId;
  }

  it('refuses a blank name', async () => {
    await renderApp('/lists');
    await pressControl('Create a list');
    await pressControl('Create list');
    expect(screen.getByText('Give the list a name')).toBeOnTheScreen();
  });

  it('refuses list 201', async () => {
    for (let index = 0; index < 200; index += 1) seedList(`List ${index}`, []);
    await renderApp('/lists');
    await pressControl('New list');
    fillFields({ 'List name': 'One more' });
    await pressControl('Create list');
    expect(screen.getByText(/up to 200 lists/)).toBeOnTheScreen();
  });

  it('renames a list', async () => {
    const listId = await openListOptions();
    await pressControl('Rename');
    fillFields({ 'List name': 'Cousins' });
    await pressControl('Save name');
    expect(getList(listId).name).toBe('Cousins');
  });

  it('duplicates a list', async () => {
    await openListOptions();
    await pressControl('Duplicate');
    expect(getLists()).toMatchObject([{ name: 'Family' }, { name: 'Family copy', entries: [{ name: 'Ann' }] }]);
  });

  it('deletes a list after a confirmation', async () => {
    await openListOptions();
    await pressControl('Delete list');
    expect(getLists()).toHaveLength(1);
    await pressControl('Delete list');
    expect(screen.getByText('No saved lists yet')).toBeOnTheScreen();
  });
});
