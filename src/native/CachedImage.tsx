import FastImage from '@d11/react-native-fast-image';
import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import type {CachedImageProps} from '../services/platform';
import {resolveImageUri, subscribeToPinnedImages} from './pinnedImages';

export function CachedImage({
  url,
  resizeMode,
  onLoad,
  onError,
}: CachedImageProps) {
  const uri = useSyncExternalStore(subscribeToPinnedImages, () =>
    resolveImageUri(url),
  );

  // Requesting url before the index is read would fail a pinned image offline.
  if (uri === undefined) {
    return null;
  }
  return (
    <FastImage
      source={{uri, cache: 'immutable'}}
      resizeMode={resizeMode}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
