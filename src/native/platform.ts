import {apiUrl} from '../config/apiUrl';
import type {Platform} from '../services/platform';
import {CachedImage} from './CachedImage';
import {connectivity} from './connectivity';
import {DateTimeDialog} from './DateTimeDialog';
import {DateTimePanel} from './DateTimePanel';
import {device} from './device';
import {imageCache} from './imageCache';
import {layout} from './layout';
import {createLinks} from './links';
import {mediaPicker} from './mediaPicker';
import {createPushService} from './push';
import {secrets} from './secrets';
import {createSharing} from './sharing';
import {storage} from './storage';
import {VideoView} from './VideoView';

export const nativePlatform: Platform = {
  apiUrl,
  storage,
  secrets,
  connectivity,
  layout,
  device,
  sharing: createSharing(),
  mediaPicker,
  imageCache,
  links: createLinks(),
  push: createPushService(),
  CachedImage,
  VideoView,
  DateTimePicker:
    device.operatingSystem === 'ios' ? DateTimePanel : DateTimeDialog,
};
