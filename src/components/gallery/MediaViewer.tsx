import type {MediaItem} from '@halqa/contract';
import {
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT, radius, TOUCH_TARGET} from '../../theme/metrics';
import {darkPalette} from '../../theme/palette';
import {AppText, IconButton, Row} from '../basics';
import {ChevronLeftIcon, ChevronRightIcon} from '../icons';
import {BackButton} from '../layout/StackScreen';
import {MediaPage} from './MediaPage';
import {useViewerGestures} from './useViewerGestures';

type Props = {
  items: MediaItem[];
  /** One of items. */
  currentItem: MediaItem;
  /** The album's size, when items holds only its first pages. */
  totalCount?: number;
  action?: ReactNode;
  onItemChange: (item: MediaItem, index: number) => void;
};

const VIDEO_CONTROLS_HEIGHT = 140;

/** Full screen, and black in both themes. */
export function MediaViewer({
  items,
  currentItem,
  totalCount = items.length,
  action,
  onItemChange,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [playingId, setPlayingId] = useState<string | null>(null);
  const index = items.indexOf(currentItem);
  const isPlaying = playingId === currentItem.id;
  // The viewer stays mounted under a screen that a notification opens.
  useFocusEffect(useCallback(() => () => setPlayingId(null), []));

  function showItem(newIndex: number) {
    const item = items[newIndex];
    if (item && newIndex !== index) {
      setPlayingId(null);
      onItemChange(item, newIndex);
    }
  }

  const {gesture, motion} = useViewerGestures({
    item: currentItem,
    index,
    itemCount: items.length,
    controlsHeight: isPlaying ? VIDEO_CONTROLS_HEIGHT + insets.bottom : 0,
    onIndexChange: showItem,
    onClose: () => navigation.goBack(),
  });

  function renderPage(pageIndex: number) {
    const item = items[pageIndex];
    return (
      item && (
        <MediaPage
          key={item.id}
          item={item}
          index={pageIndex}
          motion={motion}
          isCurrent={pageIndex === index}
          isPlaying={pageIndex === index && isPlaying}
          onPlayingChange={shouldPlay =>
            setPlayingId(shouldPlay ? item.id : null)
          }
        />
      )
    );
  }

  return (
    <View style={styles.viewer}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pages}>
          {[index - 1, index, index + 1].map(renderPage)}
        </View>
      </GestureDetector>
      <Row style={[styles.header, {top: insets.top}]}>
        <BackButton isModal background="scrim" />
        <Row gap={0} style={styles.counter}>
          <IconButton
            icon={ChevronLeftIcon}
            color="onScrim"
            label={t('common.previous')}
            isDisabled={index === 0}
            onPress={() => showItem(index - 1)}
          />
          <AppText
            variant="label"
            color="onScrim"
            aria-live="polite"
            maxFontSizeMultiplier={1.2}>
            {t('common.position', {index: index + 1, total: totalCount})}
          </AppText>
          <IconButton
            icon={ChevronRightIcon}
            color="onScrim"
            label={t('common.next')}
            isDisabled={index === items.length - 1}
            onPress={() => showItem(index + 1)}
          />
        </Row>
        <View style={styles.action}>{action}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, overflow: 'hidden', backgroundColor: darkPalette.canvas},
  pages: {flex: 1},
  header: {
    position: 'absolute',
    width: '100%',
    height: HEADER_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  counter: {borderRadius: radius.round, backgroundColor: darkPalette.scrim},
  action: {width: TOUCH_TARGET},
});
