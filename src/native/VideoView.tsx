import {useMemo} from 'react';
import Video from 'react-native-video';
import type {VideoViewProps} from '../services/platform';

export function VideoView({url, style, onError}: VideoViewProps) {
  const source = useMemo(() => ({uri: url}), [url]);

  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={style}
    />
  );
}
