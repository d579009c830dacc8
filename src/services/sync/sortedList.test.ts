import fc from 'fast-check';
import {createSortedList} from './sortedList';

const getSortKey = ({name, id}) => `${name} ${id}`;

/** Updates the ids of `namesById`. A null name removes the item. */
function updateNames(list, namesById) {
  list.updateItems(Object.keys(namesById), id => (namesById[id] === null ? undefined : {id, name: namesById[id]}));
}

test('any sequence of insertions, renames and removals gives the order of a full sort', () => {
  const updateArbitrary = fc.dictionary(fc.constantFrom(...'12345678'), fc.constantFrom('a', 'b', 'c', null));

  fc.assert(
    fc.property(fc.array(updateArbitrary), updates => {
      const list = createSortedList(getSortKey);
      updates.forEach(update => updateNames(list, update));

      const expectedKeys = Object.entries(Object.assign({}, ...updates))
        .filter(([, name]) => name !== null)
        .map(([id, name]) => getSortKey({id, name}));
      expect(list.getItems().map(getSortKey)).toEqual(expectedKeys.sort());
    }),
  );
});

test('an update does not modify the array that was returned before it', () => {
  const list = createSortedList(getSortKey);
  updateNames(list, {1: 'b'});
  const items = list.getItems();

  updateNames(list, {1: null, 2: 'a'});

  expect(items).toEqual([{id: '1', name: 'b'}]);
});

test('an update with equal items keeps the identity of the array', () => {
  const list = createSortedList(getSortKey);
  updateNames(list, {1: 'a'});
  const items = list.getItems();

  updateNames(list, {1: 'a', 2: null});

  expect(list.getItems()).toBe(items);
});
