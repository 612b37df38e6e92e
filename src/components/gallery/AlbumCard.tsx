import type {Album} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormats} from '../../hooks/useFormats';
import {joinDetails} from '../../i18n/formats';
import {AppText, Card, Column} from '../basics';
import {Cover} from '../content/Cover';

type Props = {album: Album; onPress: () => void};

export function AlbumDetails({
  album: {day, photoCount, videoCount},
}: {
  album: Pick<Album, 'day' | 'photoCount' | 'videoCount'>;
}) {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  return (
    <AppText variant="meta" color="inkSoft">
      {joinDetails(
        formatDate(day, 'fullDate'),
        (photoCount > 0 || videoCount === 0) &&
          t('gallery.photos', {count: photoCount}),
        videoCount > 0 && t('gallery.videos', {count: videoCount}),
      )}
    </AppText>
  );
}

export function AlbumCard({album, onPress}: Props) {
  return (
    <Card padding={0} gap={0} onPress={onPress}>
      <Cover item={album} aspectRatio={2} />
      <Column style={styles.text}>
        <AppText variant="heading" language={album.language} numberOfLines={3}>
          {album.title}
        </AppText>
        <AlbumDetails album={album} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: 16, paddingVertical: 12},
});
