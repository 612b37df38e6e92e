import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {AppText, Row} from '../../components/basics';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {BackButton} from '../../components/layout/StackScreen';
import {usePlatform} from '../../context/services';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {HEADER_HEIGHT, radius} from '../../theme/metrics';
import {darkPalette} from '../../theme/palette';
import {MediaPage} from './MediaPage';
import {useAlbumMedia} from './useAlbumMedia';
import {useViewerGestures} from './useViewerGestures';

const VIDEO_CONTROLS_HEIGHT = 140;

export function MediaViewerScreen({
  navigation,
  route,
}: ScreenProps<'MediaViewer'>) {
  const {t} = useTranslation();
  const {VideoView, apiUrl} = usePlatform();
  const insets = useSafeAreaInsets();
  const media = useAlbumMedia(route.params.albumId);
  const [playback, setPlayback] = useState<'stopped' | 'playing' | 'failed'>(
    'stopped',
  );
  const index = Math.max(
    0,
    media.items.findIndex(item => item.id === route.params.mediaId),
  );
  const {data: album} = useItem('album', route.params.albumId);
  const total =
    album && media.data?.nextCursor
      ? album.photoCount + album.videoCount
      : media.items.length;

  function showItem(newIndex: number) {
    const item = media.items[newIndex];
    if (item && newIndex !== index) {
      setPlayback('stopped');
      navigation.setParams({mediaId: item.id});
      media.loadThrough?.(newIndex);
    }
  }

  const {gesture, pageStep, trackStyle, zoomStyle} = useViewerGestures({
    size: useSafeAreaFrame(),
    index,
    itemCount: media.items.length,
    isZoomable: media.items[index]?.type === 'photo',
    controlsHeight:
      playback === 'playing' ? VIDEO_CONTROLS_HEIGHT + insets.bottom : 0,
    onIndexChange: showItem,
    onClose: () => navigation.goBack(),
  });

  if (media.items.length === 0) {
    return <PendingScreen title={t('gallery.title')} source={media} />;
  }

  function renderPage(pageIndex: number) {
    const item = media.items[pageIndex];
    const isCurrent = pageIndex === index;
    return (
      item && (
        <View
          key={item.id}
          aria-hidden={!isCurrent}
          style={[
            StyleSheet.absoluteFill,
            {transform: [{translateX: pageIndex * pageStep}]},
          ]}>
          {isCurrent && playback === 'playing' ? (
            <VideoView
              url={apiUrl + item.url}
              style={[
                styles.fill,
                {
                  marginTop: insets.top + HEADER_HEIGHT,
                  marginBottom: insets.bottom,
                },
              ]}
              onError={() => setPlayback('failed')}
            />
          ) : (
            <MediaPage
              item={item}
              isCurrent={isCurrent}
              hasPlaybackFailed={isCurrent && playback === 'failed'}
              onPlay={() => setPlayback('playing')}
            />
          )}
        </View>
      )
    );
  }

  return (
    <View style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Animated.View style={[styles.fill, trackStyle]}>
              {[index - 1, index, index + 1].map(renderPage)}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={[styles.header, {top: insets.top}]}>
        <BackButton isModal background="scrim" />
        <AppText
          variant="label"
          color="onScrim"
          aria-live="polite"
          accessibilityActions={[
            {name: 'next', label: t('common.next')},
            {name: 'previous', label: t('common.previous')},
          ]}
          onAccessibilityAction={event =>
            showItem(index + (event.nativeEvent.actionName === 'next' ? 1 : -1))
          }
          style={styles.counter}>
          {t('common.position', {index: index + 1, total})}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, overflow: 'hidden', backgroundColor: darkPalette.canvas},
  fill: {flex: 1},
  header: {
    position: 'absolute',
    width: '100%',
    height: HEADER_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  counter: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: darkPalette.scrim,
  },
});
