import {selectLanguage} from '../../store/selectors';
import {createId} from '../../utils/createId';
import type {DeliveryContext} from './deliveryContext';

/** The phone registers once a run; the server once a session, and for a new language. */
export function createDeviceRegistration() {
  let registeredKey: string | undefined;

  return async function registerDevice({
    api,
    store,
    credentials,
    platform: {push, device},
    ownerId,
    getActivity,
    setActivity,
    updateAlerts,
  }: DeliveryContext) {
    const locale = selectLanguage(store.getState());
    const {registration} = getActivity();
    const pushToken = registration?.pushToken ?? createId();
    const key = `${credentials.getToken()}:${locale}`;
    if (registeredKey !== key) {
      await updateAlerts(() =>
        push.register(ownerId, pushToken, device.operatingSystem, locale),
      );
      registeredKey = key;
    }
    if (registration?.locale !== locale) {
      await api.request('registerDevice', {
        body: {pushToken, platform: device.operatingSystem, locale},
      });
      // Mail follows the account's language.
      await api.request('updateMe', {body: {locale}});
      setActivity({registration: {pushToken, locale}});
    }
  };
}
