import {getDirection, type Language} from '@halqa/contract';
import {updateSettings} from '../store/settings';
import type {CoreServices} from './coreServices';

/** Restarts at most once for a choice. Resolves to whether a restart has begun. */
export async function applyLanguage(
  {platform, store, persistence}: CoreServices,
  language: Language,
): Promise<boolean> {
  const {settings} = store.getState();
  const direction = getDirection(language);
  const needsRestart =
    direction !== platform.layout.direction &&
    settings.restartedForLanguage !== language;
  const restartedForLanguage =
    direction === platform.layout.direction ? null : language;
  store.dispatch(updateSettings({language, restartedForLanguage}));
  if (!needsRestart) {
    return false;
  }
  // Unless the state is stored, a restart would lose drafts and be repeated.
  if (!(await store.flush())) {
    store.dispatch(updateSettings({restartedForLanguage: null}));
    return false;
  }
  await persistence.flush();
  platform.layout.restartInDirection(direction);
  return true;
}
