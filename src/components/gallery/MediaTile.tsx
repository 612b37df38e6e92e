import type {MediaItem} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {formatDuration, joinDetails} from '../../i18n/formats';
import {radius} from '../../theme/metrics';
import {AppText, Badge, Icon, Row, Touchable, type BadgeProps} from '../basics';
import {ServerImage} from '../content/Cover';
import {ImagesIcon, PlayIcon, VideoIcon} from '../icons';

export const GRID_COLUMN_COUNT = 3;

type Props = {
  item: MediaItem;
  index: number;
  badge?: BadgeProps;
  onPress: () => void;
};

export function MediaTile({item, index, badge, onPress}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isReady = item.status === 'ready';
  const duration =
    isReady && item.durationSec !== null && formatDuration(item.durationSec);
  return (
    <Touchable
      aria-label={joinDetails(
        t(`gallery.itemLabels.${item.type}`, {number: index + 1}),
        badge?.label,
        duration,
      )}
      onPress={onPress}
      style={[
        styles.tile,
        {backgroundColor: colors.surface, borderColor: colors.canvas},
      ]}>
      <Icon icon={item.type === 'video' ? VideoIcon : ImagesIcon} />
      {isReady && <ServerImage url={item.thumbUrl} />}
      {badge && (
        <Row style={styles.badge}>
          <Badge {...badge} />
        </Row>
      )}
      {duration !== false && (
        <Row gap={4} style={[styles.duration, {backgroundColor: colors.scrim}]}>
          <Icon icon={PlayIcon} color="onScrim" size={12} />
          <AppText
            variant="caption"
            color="onScrim"
            maxFontSizeMultiplier={1.4}>
            {duration}
          </AppText>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    overflow: 'hidden',
  },
  badge: {position: 'absolute', top: 6, start: 6, end: 6},
  duration: {
    position: 'absolute',
    start: 6,
    bottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
