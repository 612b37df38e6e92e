import BackgroundFetch from 'react-native-background-fetch';
import {registerBackgroundSync, startBackgroundSync} from './backgroundSync';

function runHeadlessTask(runSync, {timeout = false} = {}) {
  registerBackgroundSync(runSync);
  const [task] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return task({taskId: 'task-1', timeout});
}

test('finishes a headless task only after the sync', async () => {
  let resolveSync;
  const task = runHeadlessTask(
    () => new Promise(resolve => (resolveSync = resolve)),
  );
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  resolveSync();
  await task;
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a task whose sync fails', async () => {
  await expect(
    runHeadlessTask(() => Promise.reject(new Error('Network Error'))),
  ).rejects.toThrow('Network Error');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a timed-out task without syncing', async () => {
  const runSync = jest.fn();
  await runHeadlessTask(runSync, {timeout: true});
  expect(runSync).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('syncs on a fetch event while the app is running', async () => {
  const runSync = jest.fn();
  registerBackgroundSync(runSync);
  await startBackgroundSync();
  const [, onFetch] = BackgroundFetch.configure.mock.lastCall;
  await onFetch('task-1');
  expect(runSync).toHaveBeenCalledTimes(1);
});
