import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/platform';

// By default, the first subscription starts polling a third-party host.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  subscribe(listener) {
    // isConnected is null while unknown, and a request is then worth trying.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected ?? true),
    );
  },
};
