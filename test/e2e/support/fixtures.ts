import {test as baseTest, expect} from '@playwright/test';
import {startTestBackend} from '../../support/testBackend';
import {openPhone, serveApp} from './phone';

export {expect};

export async function provideOpenPhone({browser, backend}, provide) {
  const app = await serveApp(backend.url);
  const phones = [];
  await provide(async options => {
    const phone = await openPhone(browser, app.url, options);
    phones.push(phone);
    return phone;
  });
  await Promise.all(phones.map(phone => phone.page.context().close()));
  await app.close();
  expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]);
}

/** Each test gets an empty backend, and fails on any uncaught error in the app. */
export const test = baseTest.extend({
  async backend({}, provide) {
    const backend = await startTestBackend();
    await provide(backend);
    await backend.close();
  },
  openPhone: provideOpenPhone,
});
