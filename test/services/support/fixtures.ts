import {onTestFinished, vi} from 'vitest';
import {insertMember} from '../../support/insertMember';
import {createTestPhone} from './testPhone';

/** Each phone closes with the test that created it. */
export function createPhoneFactories(backend) {
  async function createPhone() {
    const phone = await createTestPhone(backend);
    onTestFinished(phone.close);
    return phone;
  }

  /** Its services are started, but send nothing until the test asks. */
  async function createSignedInPhone(account?) {
    const member = account ?? (await insertMember(backend));
    const phone = await createPhone();
    await phone.startServices();
    await phone.signIn(member);
    phone.services.notifications.disconnect();
    return {phone, member};
  }

  return {backend, createPhone, createSignedInPhone};
}

/** Shifts Date.now for the phone alone: the backend's clock is shifted back. */
export function shiftPhoneClock(backend, offsetMs: number) {
  const getRealTime = () => new Date().getTime();
  const spy = vi
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealTime() + offsetMs);
  backend.clock.setTime(getRealTime());
  onTestFinished(() => {
    spy.mockRestore();
    backend.clock.reset();
  });
}
