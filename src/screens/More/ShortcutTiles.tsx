import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  AppText,
  Card,
  Dot,
  IconDisc,
  Row,
  type Action,
  type IconSource,
} from '../../components/basics';
import {
  BookmarkIcon,
  ClipboardListIcon,
  FeatherIcon,
  ImagesIcon,
} from '../../components/icons';
import {useMemberAction} from '../../hooks/useMemberAction';
import {useUnseenUpdates} from '../../hooks/useUnseenUpdates';
import type {ColorName} from '../../theme/palette';

type TileProps = Action & {
  icon: IconSource;
  color?: ColorName;
  isUpdated?: boolean;
};

const MIN_WIDTH_FOR_FOUR_COLUMNS = 360;

function Tile({label, onPress, icon, color, isUpdated}: TileProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS;
  return (
    <Card
      padding={2}
      gap={4}
      onPress={onPress}
      style={[styles.tile, hasTwoColumns && styles.wideTile]}>
      <IconDisc icon={icon} color={color} />
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
      {isUpdated && <Dot label={t('common.updated')} style={styles.dot} />}
    </Card>
  );
}

export function ShortcutTiles() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const updates = useUnseenUpdates();
  return (
    <Row isWrapping style={styles.tiles}>
      <Tile
        icon={FeatherIcon}
        color="story"
        label={t('myStories.title')}
        isUpdated={updates.hasStoryUpdate}
        onPress={() =>
          runAsMember('general', () => navigation.navigate('MyStories'))
        }
      />
      <Tile
        icon={ClipboardListIcon}
        label={t('events.myApplications')}
        isUpdated={updates.hasReturnedApplication}
        onPress={() =>
          runAsMember('general', () => navigation.navigate('MyApplications'))
        }
      />
      <Tile
        icon={BookmarkIcon}
        label={t('reading.saved')}
        onPress={() => navigation.navigate('Saved')}
      />
      <Tile
        icon={ImagesIcon}
        label={t('gallery.title')}
        onPress={() => navigation.navigate('Albums', {})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingTop: 12,
    paddingBottom: 8,
  },
  wideTile: {flexBasis: '40%'},
  dot: {position: 'absolute', top: 10, end: 10},
});
