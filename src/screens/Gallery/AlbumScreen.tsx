import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Column, Row, TextButton} from '../../components/basics';
import {Cover} from '../../components/content/Cover';
import {AlbumDetails} from '../../components/gallery/AlbumCard';
import {GRID_COLUMN_COUNT, MediaTile} from '../../components/gallery/MediaTile';
import {ImagesIcon} from '../../components/icons';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {useAlbumMedia} from './albumMedia';

export function AlbumScreen({navigation, route}: ScreenProps<'Album'>) {
  const {t} = useTranslation();
  const {data: album, ...source} = useItem('album', route.params.id);
  const media = useAlbumMedia(route.params.id);
  if (!album) {
    return <PendingScreen title={t('gallery.title')} source={source} />;
  }
  const {eventId} = album;
  return (
    <StackScreen title={t('gallery.title')}>
      <ItemList
        source={{
          ...media,
          refresh: () => Promise.all([media.refresh(), source.refresh()]),
        }}
        items={media.items}
        numColumns={GRID_COLUMN_COUNT}
        renderItem={(item, index) => (
          <MediaTile
            item={item}
            index={index}
            onPress={() =>
              navigation.navigate('MediaViewer', {
                albumId: album.id,
                mediaId: item.id,
              })
            }
          />
        )}
        header={
          <Column style={styles.header}>
            <AppText role="heading" variant="title" language={album.language}>
              {album.title}
            </AppText>
            <Row isWrapping>
              <AlbumDetails album={album} />
              {eventId !== null && (
                <TextButton
                  variant="meta"
                  label={t('gallery.viewEvent')}
                  onPress={() => navigation.navigate('Event', {id: eventId})}
                  style={styles.link}
                />
              )}
            </Row>
            {media.status === 'failed' && (
              <Card padding={0} style={styles.cover}>
                <Cover item={album} aspectRatio={2} />
              </Card>
            )}
          </Column>
        }
        empty={{
          icon: ImagesIcon,
          title: t('gallery.emptyAlbum'),
          action: {label: t('common.goBack'), onPress: navigation.goBack},
        }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: 4},
  cover: {marginTop: 12},
  link: {marginVertical: -12},
});
