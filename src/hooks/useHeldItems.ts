import {useMemo, useState} from 'react';

// Enough to find the old top of the list even if some of it was withdrawn.
const ANCHOR_COUNT = 20;

/**
 * Once the reader has touched a list, items that arrive above it are held back
 * until they ask for them. A new listKey starts over.
 */
export function useHeldItems<Item extends {id: string}>(
  items: Item[],
  listKey: string,
) {
  const [anchor, setAnchor] = useState<{listKey: string; items: Item[]}>();
  const shownItems = anchor?.listKey === listKey ? anchor.items : [];
  const shownIds = new Set(shownItems.map(item => item.id));
  const firstShownIndex =
    shownIds.size === 0 ? 0 : items.findIndex(item => shownIds.has(item.id));
  // With no item in common, the old list is gone and there is nothing to hold.
  const heldCount = Math.max(0, firstShownIndex);

  return {
    visibleItems: useMemo(() => items.slice(heldCount), [items, heldCount]),
    heldCount,
    holdNewItems() {
      if (items.length > 0 && (shownIds.size === 0 || firstShownIndex < 0)) {
        setAnchor({listKey, items: items.slice(0, ANCHOR_COUNT)});
      }
    },
    releaseItems: () => setAnchor(undefined),
  };
}
