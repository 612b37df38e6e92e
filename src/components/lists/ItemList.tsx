import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useRef, useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useAction} from '../../hooks/useAction';
import type {ListSource} from '../../hooks/useList';
import {Spinner, TextButton} from '../basics';
import {RotateCcwIcon} from '../icons';
import {ConnectionBanner} from './ConnectionBanner';
import type {EmptyStateProps} from './EmptyState';
import {ListPlaceholder} from './ListPlaceholder';

export const LIST_PADDING = 12;

export type ItemListProps<Item> = Pick<
  FlashListProps<Item>,
  'onScroll' | 'onTouchStart' | 'numColumns' | 'getItemType'
> & {
  ref?: Ref<FlashListRef<Item>>;
  source: ListSource;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  empty: EmptyStateProps;
  header?: ReactNode;
  /** Space for bars that float over the list. */
  topInset?: number;
  bottomInset?: number;
};

// A prepended item must show, not push the viewport down to keep the old first one.
const POSITION_OPTIONS = {disabled: true};

/** A list in all five states: skeleton, content, empty, failed and offline. */
export function ItemList<Item extends {id: string}>({
  source,
  items,
  renderItem,
  empty,
  header,
  topInset = LIST_PADDING,
  bottomInset = 0,
  onScroll,
  ...props
}: ItemListProps<Item>) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const refresh = useAction(source.refresh);
  // Locked while the header is out of view, so that its banner cannot move the rows.
  const headerHeight = useRef(Infinity);
  const [lockedHeaderHeight, setLockedHeaderHeight] = useState<number>();

  return (
    <FlashList
      {...props}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View style={!props.numColumns && styles.section}>
          {renderItem(item, index)}
        </View>
      )}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      onScroll={event => {
        const isHeaderHidden =
          event.nativeEvent.contentOffset.y > headerHeight.current;
        setLockedHeaderHeight(
          isHeaderHidden ? headerHeight.current : undefined,
        );
        onScroll?.(event);
      }}
      onEndReached={() => source.loadThrough?.(items.length)}
      onViewableItemsChanged={({viewableItems}) =>
        source.loadThrough?.(viewableItems.at(-1)?.index ?? 0)
      }
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          progressViewOffset={topInset}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <View
          onLayout={event => {
            headerHeight.current = event.nativeEvent.layout.height || Infinity;
          }}
          style={[
            styles.header,
            {paddingTop: topInset, height: lockedHeaderHeight},
          ]}>
          <ConnectionBanner source={source} />
          {header}
          {/* Adds a gap after the last row, and none when there are no rows. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.section}>
          <ListPlaceholder source={source} empty={empty} />
        </View>
      }
      ListFooterComponent={
        <View
          style={[styles.footer, {paddingBottom: bottomInset + LIST_PADDING}]}>
          {source.nextPageStatus === 'loading' && <Spinner />}
          {source.nextPageStatus === 'failed' && (
            <TextButton
              icon={RotateCcwIcon}
              label={t('common.loadMore')}
              onPress={() => source.loadThrough?.(items.length)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: {gap: 12, paddingHorizontal: LIST_PADDING, paddingBottom: 12},
  header: {gap: 12, paddingHorizontal: LIST_PADDING, overflow: 'hidden'},
  footer: {alignItems: 'center'},
});
