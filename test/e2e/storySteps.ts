import {buildStory} from '../support/factories';
import {expect} from './support/fixtures';

export const PIN = '2580';

export function submitStory(backend, author, overrides) {
  return author.call('createStory', {body: buildStory(backend, overrides)});
}

/** Taps the buttons with these message keys, in order. */
export async function tapButtons(phone, ...keys) {
  for (const key of keys) {
    await phone.tapButton(phone.t(key));
  }
}

export function getMessage(phone, key, values) {
  return phone.getText(phone.t(key, values));
}

export async function openFromMore(phone, key) {
  await phone.openTab(phone.t('tabs.MoreTab'));
  await phone.tapText(phone.t(key));
}

export async function writeStory(phone, body) {
  await phone.openTab(phone.t('tabs.StoriesTab'));
  await tapButtons(phone, 'stories.share');
  await phone.fillField(phone.t('composer.body'), body);
  await phone.tapText(/^(School|المدرسة)$/);
}

export async function enterPin(phone, pin) {
  for (const digit of pin) {
    await phone.tapButton(digit);
  }
}

/** Ends on My stories. */
export async function setPin(phone) {
  await openFromMore(phone, 'myStories.title');
  await tapButtons(phone, 'pin.set');
  await enterPin(phone, PIN);
  await expect(getMessage(phone, 'pin.repeat')).toBeVisible();
  await enterPin(phone, PIN);
  await expect(phone.getButton(phone.t('pin.remove'))).toBeVisible();
}

/** Moves the app to the background and back. */
export async function switchApps({page}) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
