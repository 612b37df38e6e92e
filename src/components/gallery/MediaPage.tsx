import type {MediaItem} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../context/appTheme';
import {useAppSelector, usePlatform} from '../../context/services';
import {selectIsOffline} from '../../store/selectors';
import {HEADER_HEIGHT, radius} from '../../theme/metrics';
import {Icon, Notice, Touchable} from '../basics';
import {ServerImage} from '../content/Cover';
import {CloudOffIcon, PlayIcon} from '../icons';
import type {ViewerMotion} from './useViewerGestures';
import {NO_ZOOM} from './zoom';

type Props = {
  item: MediaItem;
  index: number;
  motion: ViewerMotion;
  isCurrent: boolean;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
};

/** The cached thumbnail shows at once, and stays if the full file cannot load. */
export function MediaPage({
  item,
  index,
  motion: {pageStep, position, dragY, zoom},
  isCurrent,
  isPlaying,
  onPlayingChange,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {VideoView, apiUrl} = usePlatform();
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const [hasFailed, setFailed] = useState(false);
  const isVideo = item.type === 'video';
  // Keeps the video's controls clear of the viewer's header and the home bar.
  const bounds = [
    StyleSheet.absoluteFill,
    isVideo && {top: insets.top + HEADER_HEIGHT, bottom: insets.bottom},
  ];

  // Each page moves by itself. Inside one moving track, pages after the first
  // lie outside their parent, where Android gives the video's controls no touches.
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: (index - position.get()) * pageStep},
      {translateY: dragY.get()},
    ],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = isCurrent ? zoom.get() : NO_ZOOM;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  function loadFullFile() {
    setFailed(false);
    onPlayingChange(isVideo);
  }

  function showFailure() {
    setFailed(true);
    onPlayingChange(false);
  }

  if (isPlaying) {
    return (
      <Animated.View style={[bounds, pageStyle]}>
        <VideoView
          url={apiUrl + item.url}
          style={styles.video}
          onError={showFailure}
        />
      </Animated.View>
    );
  }
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[bounds, styles.page, pageStyle]}>
      <Animated.View
        accessible
        role="img"
        aria-label={t(`gallery.itemLabels.${item.type}`, {number: index + 1})}
        style={[StyleSheet.absoluteFill, zoomStyle]}>
        <ServerImage url={item.thumbUrl} resizeMode="contain" />
        {isCurrent && !isVideo && !hasFailed && (
          <ServerImage
            url={item.url}
            resizeMode="contain"
            onError={showFailure}
          />
        )}
      </Animated.View>
      {isCurrent && isVideo && (
        <Touchable
          aria-label={t('gallery.play')}
          onPress={loadFullFile}
          style={[styles.playButton, {backgroundColor: colors.scrim}]}>
          <Icon icon={PlayIcon} color="onScrim" size={32} isFilled />
        </Touchable>
      )}
      {isCurrent && (hasFailed || (isVideo && isOffline)) && (
        <View style={[styles.notice, {bottom: insets.bottom + 16}]}>
          <Notice
            color="warn"
            icon={CloudOffIcon}
            text={t(`gallery.needsConnection.${item.type}`)}
            action={{label: t('common.retry'), onPress: loadFullFile}}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {alignItems: 'center', justifyContent: 'center'},
  video: {flex: 1},
  playButton: {padding: 20, borderRadius: radius.round},
  notice: {position: 'absolute', start: 12, end: 12},
});
