import type {MediaItem} from '@halqa/contract';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {formatDuration} from '../../i18n/formats';
import {radius} from '../../theme/metrics';
import {AppText, Icon, Row, Touchable} from '../basics';
import {ServerImage} from '../content/Cover';
import {ImagesIcon, PlayIcon, VideoIcon} from '../icons';

export const GRID_COLUMN_COUNT = 3;

type Props = PropsWithChildren<{
  item: MediaItem;
  index: number;
  onPress: () => void;
}>;

export function MediaTile({item, index, onPress, children}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isReady = item.status === 'ready';
  return (
    <Touchable
      aria-label={t(`gallery.itemLabels.${item.type}`, {number: index + 1})}
      onPress={onPress}
      style={[
        styles.tile,
        {backgroundColor: colors.surface, borderColor: colors.canvas},
      ]}>
      <Icon icon={item.type === 'video' ? VideoIcon : ImagesIcon} />
      {isReady && <ServerImage url={item.thumbUrl} />}
      {isReady && item.durationSec !== null && (
        <Row gap={4} style={[styles.duration, {backgroundColor: colors.scrim}]}>
          <Icon icon={PlayIcon} color="onScrim" size={12} />
          <AppText variant="caption" color="onScrim">
            {formatDuration(item.durationSec)}
          </AppText>
        </Row>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    overflow: 'hidden',
  },
  duration: {
    position: 'absolute',
    start: 6,
    bottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
