import { applyRemoteValues, mergeContent } from './mergeContent';

const salad = { id: 'salad', name: 'Salad', quantityNeeded: 1 };
const bread = { id: 'bread', name: 'Bread', quantityNeeded: 1 };
const base = { title: 'Dinner', place: '', startAt: '18:00', endAt: '20:00', dishes: [salad] };

function mergeChanges(localChanges, remoteChanges) {
  const input = { base, local: { ...base, ...localChanges }, remote: { ...base, ...remoteChanges } };
  return mergeContent(input, [['startAt', 'endAt']]);
}

test('edits to different fields both survive', () => {
  expect(mergeChanges({ title: 'Supper' }, { place: 'Roof' })).toEqual({
    content: { ...base, title: 'Supper', place: 'Roof' },
    conflicts: [],
  });
});

test('when both sides changed one text, the local one stays and the remote one is reported', () => {
  expect(mergeChanges({ title: 'Supper' }, { title: 'Feast' })).toEqual({
    content: { ...base, title: 'Supper' },
    conflicts: [{ field: 'title', itemId: null, remoteValues: { title: 'Feast' } }],
  });
});

test('the same change on both sides is no conflict', () => {
  expect(mergeChanges({ title: 'Supper', place: 'Roof' }, { title: 'Supper' }).conflicts).toEqual([]);
});

test('a field group is never mixed from both sides', () => {
  const { content } = mergeChanges({ endAt: '19:00' }, { startAt: '21:00', endAt: '23:00' });
  expect([content.startAt, content.endAt]).toEqual(['18:00', '19:00']);
});

test('items added on both sides are all kept', () => {
  const pie = { id: 'pie', name: 'Pie', quantityNeeded: 2 };
  expect(mergeChanges({ dishes: [salad, pie] }, { dishes: [salad, bread] }).content.dishes).toEqual([
    salad,
    bread,
    pie,
  ]);
});

test('a deletion of an unchanged item survives', () => {
  expect(mergeChanges({ dishes: [] }, { dishes: [salad, bread] }).content.dishes).toEqual([bread]);
});

test('a local edit beats a remote deletion of the item', () => {
  const edited = { ...salad, quantityNeeded: 3 };
  expect(mergeChanges({ dishes: [edited] }, { dishes: [] }).content.dishes).toEqual([edited]);
});

test('a remote edit beats a local deletion of the item', () => {
  const edited = { ...salad, quantityNeeded: 3 };
  expect(mergeChanges({ dishes: [] }, { dishes: [edited] }).content.dishes).toEqual([edited]);
});

test('edits to different fields of one item both survive', () => {
  const { content } = mergeChanges(
    { dishes: [{ ...salad, name: 'Slaw' }] },
    { dishes: [{ ...salad, quantityNeeded: 3 }] },
  );
  expect(content.dishes).toEqual([{ id: 'salad', name: 'Slaw', quantityNeeded: 3 }]);
});

test('accepting the remote side of an item conflict changes only that item', () => {
  const { content, conflicts } = mergeChanges(
    { dishes: [{ ...salad, name: 'Slaw' }, bread] },
    { dishes: [{ ...salad, name: 'Greens' }] },
  );
  expect(applyRemoteValues(content, conflicts[0]).dishes).toEqual([{ ...salad, name: 'Greens' }, bread]);
});
