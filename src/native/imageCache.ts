import FastImage from '@d11/react-native-fast-image';
import type {ImageCache} from '../services/platform';
import {setPinnedUrls} from './pinnedImages';

export const imageCache: ImageCache = {
  prefetch(urls) {
    FastImage.preload(urls.map(uri => ({uri})));
  },
  setPinnedUrls,
};
