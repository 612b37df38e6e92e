import {act, renderHook} from '@testing-library/react-native';
import {useHeldItems} from './useHeldItems';

/** Each letter of ids is one item. */
function renderList(initialIds: string) {
  const {result, rerender} = renderHook(
    ({ids, listKey}) =>
      useHeldItems(
        [...ids].map(id => ({id})),
        listKey,
      ),
    {initialProps: {ids: initialIds, listKey: 'en'}},
  );
  return {
    setIds: (ids, listKey = 'en') => rerender({ids, listKey}),
    holdNewItems: () => act(() => result.current.holdNewItems()),
    releaseItems: () => act(() => result.current.releaseItems()),
    getVisibleIds: () =>
      result.current.visibleItems.map(item => item.id).join(''),
  };
}

it('shows new items in a list that is not held', () => {
  const list = renderList('cd');
  list.setIds('abcd');
  expect(list.getVisibleIds()).toBe('abcd');
});

it.each([
  ['hides new items', ['abcd'], 'cd'],
  ['shows the next page', ['abcdef'], 'cdef'],
  ['still hides new items after its first item is withdrawn', ['abd'], 'd'],
  ['treats a republished item as new', ['bc', 'dbc'], 'c'],
  ['shows a list that has none of its items', ['ab'], 'ab'],
])('a held list %s', (_name, updates, expected) => {
  const list = renderList('cd');
  list.holdNewItems();
  updates.forEach(ids => list.setIds(ids));
  expect(list.getVisibleIds()).toBe(expected);
});

it('shows held items once they are released', () => {
  const list = renderList('cd');
  list.holdNewItems();
  list.setIds('abcd');
  list.releaseItems();
  expect(list.getVisibleIds()).toBe('abcd');
});

it('holds nothing after listKey changes', () => {
  const list = renderList('cd');
  list.holdNewItems();
  list.setIds('abcd', 'ar');
  expect(list.getVisibleIds()).toBe('abcd');
});
