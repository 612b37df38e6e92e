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

// Below this width, the second pair of tiles moves to its own line.
const MIN_PAIR_WIDTH = 160;

function Tile({label, onPress, icon, color, isUpdated}: TileProps) {
  const {t} = useTranslation();
  return (
    <Card padding={2} gap={4} onPress={onPress} style={styles.tile}>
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
  const flexBasis = MIN_PAIR_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row isWrapping>
      <Row style={[styles.pair, {flexBasis}]}>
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
      </Row>
      <Row style={[styles.pair, {flexBasis}]}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tiles wrap in pairs, so that none is left alone on a line.
  pair: {flexGrow: 1, flexShrink: 1, alignItems: 'stretch'},
  tile: {flex: 1, alignItems: 'center', paddingVertical: 12},
  dot: {position: 'absolute', top: 10, end: 10},
});
