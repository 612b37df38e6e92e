/** values is a Map that outlives one run of the app. */
function createMemoryStorage(values = new Map()) {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A PushService that records what the phone would show. */
function createMemoryPush() {
  const received = createEmitter();
  const state = {registration: null, alerts: [], reminders: new Map()};
  return {
    state,
    async register(userId, token, platform, locale) {
      state.registration = {userId, token, platform, locale};
    },
    async unregister() {
      state.registration = null;
      state.alerts.length = 0;
      state.reminders.clear();
    },
    onReceive: received.subscribe,
    onOpen: createEmitter().subscribe,
    async showAlert(alert) {
      state.alerts.push(alert);
      received.emit(alert);
    },
    async scheduleReminder(reminder) {
      state.reminders.set(reminder.key, reminder);
    },
    async cancelReminder(key) {
      state.reminders.delete(key);
    },
    listScheduledKeys: async () => [...state.reminders.keys()],
    hasPermission: async () => true,
    requestPermission: async () => true,
    async openSettings() {},
  };
}

/** The parts of a Platform that the services use. */
export function createMemoryPlatform(apiUrl: string) {
  const layout = {
    direction: 'ltr',
    restarts: [],
    restartInDirection: direction => layout.restarts.push(direction),
  };
  const imageCache = {
    prefetchedUrls: [],
    pinnedUrls: [],
    prefetch: urls => imageCache.prefetchedUrls.push(...urls),
    async setPinnedUrls(urls) {
      imageCache.pinnedUrls = urls;
    },
  };
  const mediaPicker = {
    keptFiles: undefined,
    async createUploadBody({uri}) {
      const form = new FormData();
      form.append('file', await (await fetch(uri)).blob());
      return form;
    },
    async deleteCopies(keptFiles) {
      mediaPicker.keptFiles = keptFiles;
    },
  };
  return {
    apiUrl,
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    connectivity: createEmitter(),
    push: createMemoryPush(),
    device: {operatingSystem: 'android', language: 'en', timeZone: 'UTC'},
    layout,
    imageCache,
    mediaPicker,
  };
}
