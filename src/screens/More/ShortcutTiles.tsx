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

// In a narrower window, the four tiles form two columns.
const MIN_SINGLE_ROW_WIDTH = 388;

function Tile({label, onPress, icon, color, isUpdated}: TileProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width < MIN_SINGLE_ROW_WIDTH * fontScale;
  return (
    <Card
      padding={8}
      gap={4}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.halfWidth]}>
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
  tile: {flexGrow: 1, minWidth: 76, alignItems: 'center'},
  halfWidth: {flexBasis: '40%'},
  dot: {position: 'absolute', top: 10, end: 10},
});
