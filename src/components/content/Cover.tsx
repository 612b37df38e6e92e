import {getCoverSeed, getThumbUrl} from '@halqa/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {drawCoverArt} from '../../assets/coverArt';
import {usePlatform} from '../../context/services';
import type {CachedImageProps} from '../../services/platform';

type Props = {
  item: {id: string; coverUrl: string | null; coverSeed?: string};
  aspectRatio: number;
  isFullSize?: boolean;
};

const ART_WIDTH = 360;

const CoverArt = memo(function Art({
  seed,
  aspectRatio,
}: {
  seed: string;
  aspectRatio: number;
}) {
  const height = Math.round(ART_WIDTH / aspectRatio);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${ART_WIDTH} ${height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      {drawCoverArt(seed, {width: ART_WIDTH, height}).map(
        ({path, color}, index) => (
          <Path key={index} d={path} fill={color} />
        ),
      )}
    </Svg>
  );
});

/** An image from our own server that fills its parent. url is a path on that server. */
export function ServerImage({
  url,
  resizeMode = 'cover',
  ...props
}: Partial<CachedImageProps> & {url: string}) {
  const {CachedImage, apiUrl} = usePlatform();
  return (
    <View style={StyleSheet.absoluteFill}>
      <CachedImage
        key={url}
        {...props}
        url={apiUrl + url}
        resizeMode={resizeMode}
      />
    </View>
  );
}

/** Art lies under the image, so it shows while that loads and if it fails. */
export function Cover({
  item: {id, coverUrl, coverSeed = getCoverSeed(id)},
  aspectRatio,
  isFullSize,
}: Props) {
  return (
    <View aria-hidden style={[styles.cover, {aspectRatio}]}>
      <CoverArt seed={coverSeed} aspectRatio={aspectRatio} />
      {coverUrl ? <ServerImage url={getThumbUrl(coverUrl)} /> : null}
      {coverUrl && isFullSize ? <ServerImage url={coverUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({cover: {width: '100%', overflow: 'hidden'}});
