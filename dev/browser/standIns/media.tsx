import {useEffect, useEffectEvent, useState, type CSSProperties} from 'react';
import {View} from 'react-native';
import type {
  CachedImageProps,
  ImageCache,
  VideoViewProps,
} from '../../../src/services/platform';

const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

async function loadImage(url: string, cacheName: string): Promise<Response> {
  const response = (await caches.match(url)) ?? (await fetch(url));
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}`);
  }
  await (await caches.open(cacheName)).put(url, response.clone());
  return response;
}

export const imageCache: ImageCache = {
  prefetch(urls) {
    Promise.allSettled(urls.map(url => loadImage(url, 'images')));
  },
  async setPinnedUrls(urls) {
    const cache = await caches.open('pinned');
    await Promise.all(
      (await cache.keys())
        .filter(request => !urls.includes(request.url))
        .map(request => cache.delete(request)),
    );
    await Promise.allSettled(urls.map(url => loadImage(url, 'pinned')));
  },
};

export function CachedImage({
  url,
  resizeMode,
  onLoad,
  onError,
}: CachedImageProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    loadImage(url, 'images').then(
      async response =>
        setObjectUrl(URL.createObjectURL(await response.blob())),
      reportError,
    );
  }, [url]);
  useEffect(() => () => URL.revokeObjectURL(objectUrl ?? ''), [objectUrl]);
  return (
    objectUrl && (
      <img
        alt=""
        draggable={false}
        src={objectUrl}
        data-url={url}
        onLoad={onLoad}
        style={{...FILL_PARENT, objectFit: resizeMode}}
      />
    )
  );
}

export function VideoView({url, style, onError}: VideoViewProps) {
  return (
    <View style={style}>
      <video
        src={url}
        controls
        autoPlay
        playsInline
        onError={onError}
        style={FILL_PARENT}
      />
    </View>
  );
}
