import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useImperativeHandle, useRef, type RefObject} from 'react';
import {useBottomInset, useSlidingBars} from '../../context/bars';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {ItemList, type ItemListProps} from './ItemList';

type Props<Item> = Omit<ItemListProps<Item>, 'ref'> & {
  listRef?: RefObject<FlashListRef<Item> | null>;
};

/** The list of a TabScreen. Tapping the active tab returns to the top and refreshes. */
export function TabList<Item extends {id: string}>({
  listRef,
  bottomInset = 0,
  onScroll,
  ...props
}: Props<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  const tabPressTarget = useRef<{scrollToTop(): void}>(null);
  const slideBars = useSlidingBars();

  useImperativeHandle(tabPressTarget, () => ({
    scrollToTop() {
      ref.current?.scrollToOffset({offset: 0, animated: true});
      props.source.refresh();
    },
  }));
  useScrollToTop(tabPressTarget);

  return (
    <ItemList
      {...props}
      ref={ref}
      topInset={HEADER_HEIGHT + 4}
      bottomInset={useBottomInset() + bottomInset}
      onScroll={event => {
        slideBars(event);
        onScroll?.(event);
      }}
    />
  );
}
