import {expect} from '@playwright/test';
import {preview} from 'vite';
import {createViteConfig} from '../../../dev/viteConfig';
import {createI18n} from '../../../src/i18n/createI18n';

const SERVER_URLS = /\/(v1|media)\//;

/** Serves the production build of the browser app in front of a backend. */
export async function serveApp(apiUrl) {
  const server = await preview({
    ...createViteConfig({apiUrl, port: 0, isProduction: true}),
    logLevel: 'silent',
  });
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
}

async function buildSignedInStorage(account) {
  const session = {
    user: await account.call('getMe'),
    hasExpired: false,
    revocationKey: account.revocationKey,
  };
  return [
    {name: 'secrets:token', value: account.token},
    {
      name: 'storage:state',
      value: JSON.stringify({session: JSON.stringify(session)}),
    },
  ];
}

/** The app in its own browser context, signed in as account if one is given. */
export async function openPhone(
  browser,
  appUrl,
  {account, language = 'en', beforeStart, ...contextOptions} = {},
) {
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    locale: language,
    timezoneId: 'Asia/Amman',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(appUrl).origin,
          localStorage: account ? await buildSignedInStorage(account) : [],
        },
      ],
    },
    ...contextOptions,
  });
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));

  const getButton = name => page.getByRole('button', {name, exact: true});
  const getField = label =>
    page
      .getByLabel(label, {exact: true})
      .and(page.locator('input:visible, textarea:visible'));
  const getText = text =>
    page
      .getByText(text, {exact: true})
      .and(page.locator(':visible:not([aria-hidden=true] *)'));
  const waitUntilStarted = () =>
    expect(page.getByRole('button').first()).toBeVisible();

  await beforeStart?.(page);
  await page.goto(appUrl);
  await waitUntilStarted();

  return {
    page,
    pageErrors,
    language,
    t: createI18n().getFixedT(language),
    getButton,
    getField,
    getText,
    tapButton: name => getButton(name).first().click(),
    tapText: text => getText(text).first().click(),
    openTab: name => page.getByRole('tab', {name}).click(),
    fillField: (label, text) => getField(label).fill(text),

    /** Blocks the API and media only: setOffline would block the app's own files too. */
    async goOffline() {
      await context.route(SERVER_URLS, route => route.abort());
      await page.evaluate(() => dispatchEvent(new Event('offline')));
    },

    async goOnline() {
      await context.unroute(SERVER_URLS);
      await page.evaluate(() => dispatchEvent(new Event('online')));
    },

    async restartApp(search = '') {
      await page.goto(appUrl + search);
      await waitUntilStarted();
    },
  };
}
