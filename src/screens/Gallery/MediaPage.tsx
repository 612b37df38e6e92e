import type {MediaItem} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Notice, Touchable} from '../../components/basics';
import {ServerImage} from '../../components/content/Cover';
import {CloudOffIcon, PlayIcon} from '../../components/icons';
import {useAppTheme} from '../../context/appTheme';
import {useBottomInset} from '../../context/bars';
import {radius} from '../../theme/metrics';

type Props = {
  item: MediaItem;
  isCurrent: boolean;
  hasPlaybackFailed: boolean;
  onPlay: () => void;
};

/** The cached thumbnail shows at once, and stays if the full file cannot load. */
export function MediaPage({item, isCurrent, hasPlaybackFailed, onPlay}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const bottom = useBottomInset() + 16;
  const [hasPhotoFailed, setPhotoFailed] = useState(false);
  const isVideo = item.type === 'video';
  return (
    <View style={styles.page}>
      <ServerImage url={item.thumbUrl} resizeMode="contain" />
      {isCurrent && !isVideo && !hasPhotoFailed && (
        <ServerImage
          url={item.url}
          resizeMode="contain"
          onError={() => setPhotoFailed(true)}
        />
      )}
      {isCurrent && isVideo && (
        <Touchable
          aria-label={t('gallery.play')}
          onPress={onPlay}
          style={[styles.playButton, {backgroundColor: colors.scrim}]}>
          <Icon icon={PlayIcon} color="onScrim" size={32} isFilled />
        </Touchable>
      )}
      {(hasPhotoFailed || hasPlaybackFailed) && (
        <View style={[styles.notice, {bottom}]}>
          <Notice
            color="warn"
            icon={CloudOffIcon}
            text={t(`gallery.needsConnection.${item.type}`)}
            action={{
              label: t('common.retry'),
              onPress: isVideo ? onPlay : () => setPhotoFailed(false),
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  playButton: {padding: 20, borderRadius: radius.round},
  notice: {position: 'absolute', start: 12, end: 12},
});
