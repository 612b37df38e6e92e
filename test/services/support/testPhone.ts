import axios from 'axios';
import {WebSocket} from 'ws';
import {createServices} from '../../../src/services/createServices';
import {
  restoreState,
  syncInBackground,
  syncWhileOpen,
} from '../../../src/services/lifecycle';
import type {TestBackend} from '../../support/testBackend';
import {startFaultProxy} from './faultProxy';
import {createEmitter, createMemoryPlatform} from './memoryPlatform';

/** Unlike a phone's WebSocket, this library's throws an error that has no listener. */
globalThis.WebSocket = class extends WebSocket {
  constructor(...parameters) {
    super(...parameters);
    this.on('error', () => {});
  }
};
// In Node, axios would send loopback requests through HTTP_PROXY.
axios.defaults.proxy = false;

const blockForever = () => new Promise(() => {});

/** Once the run is killed, its calls to adapter have no effect and never settle. */
function bindToRun(adapter, run) {
  return new Proxy(adapter, {
    get: (target, name) => (run.isKilled ? blockForever : target[name]),
  });
}

/** The app's real services, without screens, behind a fault-injecting proxy. */
export async function createTestPhone(backend: TestBackend) {
  const proxy = await startFaultProxy(backend.url);
  const platform = createMemoryPlatform(proxy.url);
  const appStatus = createEmitter();
  const appState = {
    addEventListener: (_type, listener) => ({
      remove: appStatus.subscribe(listener),
    }),
  };
  let run;

  const phone = {
    proxy,
    platform,
    services: undefined,
    getState: () => phone.services.store.getState(),
    /** Every stored key and value, secret storage included, as one string. */
    dumpStorage: () =>
      [...platform.storage.values, ...platform.secrets.values].join('\n'),
    setAppStatus: appStatus.emit,

    /** Ends the process without warning: whatever is not stored is lost. */
    killApp() {
      if (run && !run.isKilled) {
        const {api, notifications} = phone.services;
        run.isKilled = true;
        run.stopSync?.();
        notifications.disconnect();
        notifications.connect = blockForever;
        Object.keys(api).forEach(name => (api[name] = blockForever));
      }
    },

    /** A new process that has restored its state and sends nothing by itself. */
    async startServices() {
      phone.killApp();
      run = {isKilled: false};
      phone.services = createServices({
        ...platform,
        storage: bindToRun(platform.storage, run),
        secrets: bindToRun(platform.secrets, run),
        push: bindToRun(platform.push, run),
      });
      await restoreState(phone.services);
    },

    /** A cold start. It resolves before the first requests have completed. */
    async openApp() {
      await phone.startServices();
      run.stopSync = syncWhileOpen(phone.services, appState);
    },

    /** Stores everything, as leaving the app does, and starts a new process. */
    async restartServices() {
      await phone.flushStorage();
      await phone.startServices();
    },

    async flushStorage() {
      await phone.services.store.flush();
      await phone.services.persistence.flush();
    },

    /** A background check of a closed app. */
    async runBackgroundCheck() {
      await phone.startServices();
      await syncInBackground(phone.services);
    },

    /** Signs in by e-mail code, which gives the phone a session of its own. */
    async signIn({user: {email}}) {
      await backend.guest.call('requestCode', {body: {email}});
      const code = backend.mail.findLatestCode(email);
      await phone.services.account.verifyCode({email, code});
    },

    goOffline() {
      proxy.setFault('dropRequest');
      proxy.dropConnections();
      platform.connectivity.emit(false);
    },

    goOnline() {
      proxy.clearFault();
      platform.connectivity.emit(true);
    },

    async close() {
      phone.killApp();
      await proxy.close();
    },
  };
  return phone;
}
