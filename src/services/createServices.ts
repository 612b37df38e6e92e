import {createAccount} from './account';
import {createSyncRunner} from './cache/syncRunner';
import {createCoreServices} from './coreServices';
import {createNotificationDelivery} from './notifications/delivery';
import {createPinLock} from './pinLock';
import type {Platform} from './platform';
import {createSendQueue} from './queue/sendQueue';
import {createUploadQueue} from './queue/uploadQueue';

export function createServices(platform: Platform) {
  const core = createCoreServices(platform);
  const notifications = createNotificationDelivery(core);

  return {
    ...core,
    ...createSyncRunner(core),
    notifications,
    account: createAccount(core, notifications),
    sendQueue: createSendQueue(core),
    uploadQueue: createUploadQueue(core),
    pinLock: createPinLock(core),
  };
}
export type Services = ReturnType<typeof createServices>;
