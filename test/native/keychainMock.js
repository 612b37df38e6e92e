import {jest} from '@jest/globals';

const credentialsByService = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

export const getGenericPassword = jest.fn(
  async ({service}) => credentialsByService.get(service) ?? false,
);

export const setGenericPassword = jest.fn(
  async (username, password, {service, storage}) => {
    credentialsByService.set(service, {username, password, service, storage});
    return {service, storage};
  },
);

export const resetGenericPassword = jest.fn(async ({service}) => {
  credentialsByService.delete(service);
  return true;
});
