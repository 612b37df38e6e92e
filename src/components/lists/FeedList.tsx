import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useHeldItems} from '../../hooks/useHeldItems';
import {HEADER_HEIGHT, radius, TOUCH_TARGET} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {Button} from '../basics';
import {ArrowUpIcon} from '../icons';
import type {ItemListProps} from './ItemList';
import {TabList} from './TabList';

type Props<Item> = Omit<ItemListProps<Item>, 'ref' | 'renderItem'> & {
  /** Changes when the reader picks another filter or language. */
  listKey: string;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  getPillLabel: (count: number) => string;
  pillColor?: ColorName;
};

/** A TabList that offers new items with a pill, so it never moves under a thumb. */
export function FeedList<Item extends {id: string}>({
  listKey,
  items,
  source,
  renderItem,
  getPillLabel,
  pillColor,
  ...props
}: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const {visibleItems, heldCount, holdNewItems, releaseItems} = useHeldItems(
    items,
    listKey,
  );
  const wasTouched = useRef(false);

  // With more than a page of new items, the rest must load to be counted.
  const loadHeldItems = useEffectEvent(() => source.loadThrough?.(heldCount));
  useEffect(() => {
    if (heldCount > 0 && source.nextPageStatus === 'ready') {
      loadHeldItems();
    }
  }, [heldCount, source.nextPageStatus]);

  async function refreshList() {
    wasTouched.current = false;
    await source.refresh();
    // On a slow connection, the reader may have gone back to reading.
    if (!wasTouched.current) {
      releaseItems();
    }
  }

  function showNewItems() {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    releaseItems();
  }

  return (
    <>
      <TabList
        {...props}
        listRef={listRef}
        items={visibleItems}
        renderItem={(item, index) => renderItem(item, visibleItems[index - 1])}
        source={{
          ...source,
          refresh: refreshList,
          loadThrough: index => source.loadThrough?.(index + heldCount),
        }}
        onTouchStart={() => {
          wasTouched.current = true;
          holdNewItems();
        }}
        onScroll={holdNewItems}
      />
      {heldCount > 0 && (
        <Button
          icon={ArrowUpIcon}
          color={pillColor}
          label={getPillLabel(heldCount)}
          onPress={showNewItems}
          style={styles.pill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: HEADER_HEIGHT + 8,
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.round,
    boxShadow: '0 4px 16px #00000066',
  },
});
