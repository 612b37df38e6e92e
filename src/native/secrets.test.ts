import {setGenericPassword} from 'react-native-keychain';
import {secrets} from './secrets';

test('removes one key without affecting another', async () => {
  await secrets.setItem('first', 'a');
  await secrets.setItem('second', 'b');
  await secrets.removeItem('first');
  expect(await secrets.getItem('first')).toBeNull();
  expect(await secrets.getItem('second')).toBe('b');
});

test('stores for this device only, readable in the background without a prompt', async () => {
  await secrets.setItem('token', 'a');
  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
