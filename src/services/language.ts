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
  // Unless the choice is stored, the next start would restart again.
  if (!needsRestart || !(await store.flush())) {
    return false;
  }
  await persistence.flush();
  platform.layout.restartInDirection(direction);
  return true;
}
