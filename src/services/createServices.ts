import {createAccount} from './account';
import {syncChanges} from './cache/changeSync';
import {pinSavedImages} from './cache/prefetch';
import {createCoreServices} from './coreServices';
import {createNotificationDelivery} from './notifications/delivery';
import {createPinLock} from './pinLock';
import type {Platform} from './platform';
import {createSendQueue} from './queue/sendQueue';
import {createUploadQueue} from './queue/uploadQueue';
import {ignoreFailure} from '../utils/async';

export function createServices(platform: Platform) {
  const core = createCoreServices(platform);
  const notifications = createNotificationDelivery(core);
  let activeSync: Promise<void> | undefined;

  return {
    ...core,
    notifications,
    account: createAccount(core, notifications),
    sendQueue: createSendQueue(core),
    uploadQueue: createUploadQueue(core),
    pinLock: createPinLock(core),

    /** Also serves as the check of whether the server can be reached. Never rejects. */
    syncCache(): Promise<void> {
      activeSync ??= syncChanges(core)
        .then(() => {
          pinSavedImages(core).catch(ignoreFailure);
        }, ignoreFailure)
        .finally(() => {
          activeSync = undefined;
        });
      return activeSync;
    },
  };
}
export type Services = ReturnType<typeof createServices>;
