import {useMemo, useState} from 'react';

// Enough to find the old top of the list even if some of it was withdrawn.
const ANCHOR_COUNT = 20;

/**
 * After holdNewItems, items that arrive above the list are held back until
 * releaseItems. A new listKey starts over.
 */
export function useHeldItems<Item extends {id: string}>(
  items: Item[],
  listKey: string,
) {
  const [anchor, setAnchor] = useState<{listKey: string; ids: string[]}>();
  const anchorIds =
    anchor?.listKey === listKey
      ? anchor.ids.filter(id => items.some(item => item.id === id))
      : [];
  if (anchor && anchorIds.length < anchor.ids.length) {
    // A withdrawn item that is published again returns at the top, as a new one.
    setAnchor({listKey, ids: anchorIds});
  }
  const isHolding = anchorIds.length > 0;
  const heldCount = isHolding
    ? items.findIndex(item => anchorIds.includes(item.id))
    : 0;

  return {
    visibleItems: useMemo(() => items.slice(heldCount), [items, heldCount]),
    heldCount,
    holdNewItems() {
      if (!isHolding && items.length > 0) {
        const ids = items.slice(0, ANCHOR_COUNT).map(item => item.id);
        setAnchor({listKey, ids});
      }
    },
    releaseItems: () => setAnchor(undefined),
  };
}
