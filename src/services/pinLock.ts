import {updateActivity} from '../store/activity';
import {updateRuntime} from '../store/runtime';
import {selectOwnerId} from '../store/selectors';
import {createTaskQueue} from '../utils/async';
import type {CoreServices} from './coreServices';
import {getMonotonicMs} from './elapsedTime';

export const PIN_LENGTH = 4;
const ATTEMPTS_BEFORE_DELAY = 3;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 3_600_000;

type StoredPin = {pin: string; wrongTryCount: number};

export function getPinKey(userId: string): string {
  return `pin:${userId}`;
}

function getRetryDelayMs(wrongTryCount: number): number {
  return wrongTryCount < ATTEMPTS_BEFORE_DELAY
    ? 0
    : Math.min(
        FIRST_DELAY_MS * 2 ** (wrongTryCount - ATTEMPTS_BEFORE_DELAY),
        MAX_DELAY_MS,
      );
}

export function createPinLock({store, platform: {secrets}}: CoreServices) {
  const enqueueAttempt = createTaskQueue();
  // Monotonic, so that changing the phone's clock neither skips nor extends a delay.
  let delayStartedAt = getMonotonicMs();
  const getOwnerId = () => selectOwnerId(store.getState());
  const storePin = (value: StoredPin) =>
    secrets.setItem(getPinKey(getOwnerId()), JSON.stringify(value));

  async function setPin(pin: string) {
    const ownerId = getOwnerId();
    await storePin({pin, wrongTryCount: 0});
    store.dispatch(updateRuntime({unlockedUserId: ownerId}));
    store.dispatch(updateActivity({ownerId, hasPin: true}));
    await store.flush();
  }

  /** wrongTryCount is stored, so a restart begins its delay again. */
  async function checkPin(
    pin: string,
  ): Promise<{isUnlocked: boolean; retryAt: number}> {
    const value = await secrets.getItem(getPinKey(getOwnerId()));
    const stored: StoredPin | null = JSON.parse(value ?? 'null');
    if (!stored) {
      return {isUnlocked: false, retryAt: 0};
    }
    const retryAt = delayStartedAt + getRetryDelayMs(stored.wrongTryCount);
    if (retryAt > getMonotonicMs()) {
      return {isUnlocked: false, retryAt};
    }
    if (pin === stored.pin) {
      await setPin(pin);
      return {isUnlocked: true, retryAt: 0};
    }
    const wrongTryCount = stored.wrongTryCount + 1;
    await storePin({pin: stored.pin, wrongTryCount});
    delayStartedAt = getMonotonicMs();
    return {
      isUnlocked: false,
      retryAt: delayStartedAt + getRetryDelayMs(wrongTryCount),
    };
  }

  return {
    setPin,

    async removePin() {
      const ownerId = getOwnerId();
      store.dispatch(updateActivity({ownerId, hasPin: false}));
      await store.flush();
      await secrets.removeItem(getPinKey(ownerId));
    },

    unlock: (pin: string) => enqueueAttempt(() => checkPin(pin)),
  };
}
