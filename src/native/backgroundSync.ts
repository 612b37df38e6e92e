import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either system allows.
const FETCH_INTERVAL_MINUTES = 15;

let runSync: (() => Promise<void>) | undefined;

function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

async function runTask(taskId: string): Promise<void> {
  try {
    await runSync?.();
  } finally {
    // The system throttles an app that leaves a task unfinished.
    finishTask(taskId);
  }
}

/** Call from the entry point: Android runs headless tasks without any UI. */
export function registerBackgroundSync(
  runBackgroundSync: () => Promise<void>,
): void {
  runSync = runBackgroundSync;
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      finishTask(taskId);
    } else {
      await runTask(taskId);
    }
  });
}

export async function startBackgroundSync(): Promise<void> {
  // configure rejects on iOS when the user has Background App Refresh off.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    finishTask,
  );
}

export async function stopBackgroundSync(): Promise<void> {
  await BackgroundFetch.stop();
}
