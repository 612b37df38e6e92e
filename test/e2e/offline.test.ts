import {createI18n} from '../../src/i18n/createI18n';
import {createArticle, STORY_BODY} from '../support/factories';
import {openFromMore, switchApps, tapButtons, writeStory} from './storySteps';
import {expect, test} from './support/fixtures';

const HALF_STORY = 'I never told anyone that';

function waitUntilStored({page}, text) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(text);
}

/** From the position of the first tab, because that is what the reader sees. */
async function getLayoutDirection({page}) {
  const {x} = await page.getByRole('tab').first().boundingBox();
  return x > page.viewportSize().width / 2 ? 'rtl' : 'ltr';
}

/** Ends once the app has restarted; phone.t then follows the new language. */
async function switchLanguage(phone, language) {
  await openFromMore(phone, 'more.language');
  const restart = phone.page.waitForEvent('load');
  await phone.tapText(phone.t(`language.ownNames.${language}`));
  await restart;
  phone.t = createI18n().getFixedT(language);
  await expect(
    phone.page.getByRole('tab', {name: phone.t('tabs.HomeTab')}),
  ).toBeVisible();
}

test('acceptance check 9: after a cold start offline, articles are read and a story waits for the connection', async ({
  backend,
  openPhone,
}) => {
  const lastParagraph = 'Keep the phone out of the bedroom.';
  await createArticle(backend, {
    kind: 'article',
    title: 'Sleeping well',
    body: `${'Go to bed at the same time. '.repeat(12)}\n\n${lastParagraph}`,
  });
  const account = await backend.createMember();
  const phone = await openPhone({account});
  await waitUntilStored(phone, lastParagraph);
  await waitUntilStored(phone, 'School');

  await phone.goOffline();
  await phone.restartApp();
  const banner = phone.getText(/^Offline/).first();
  await expect(banner).toBeVisible();
  await phone.tapText('Sleeping well');
  await expect(phone.getText(lastParagraph)).toBeVisible();
  await tapButtons(phone, 'common.back');

  await writeStory(phone, STORY_BODY);
  await tapButtons(phone, 'composer.send', 'composer.sendNow');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.restartApp();
  await openFromMore(phone, 'myStories.title');
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await phone.goOnline();
  await expect(phone.getText('Pending review')).toBeVisible();
  await expect(banner).toBeHidden();
  expect((await account.call('listMyStories')).items).toMatchObject([
    {body: STORY_BODY},
  ]);
});

test('acceptance check 10: switching to Arabic turns the layout right to left and shows Arabic content', async ({
  backend,
  openPhone,
}) => {
  await createArticle(backend, {title: 'News of the day'});
  await createArticle(backend, {
    language: 'ar',
    title: 'أخبار اليوم',
    body: 'نص المنشور.',
  });
  const phone = await openPhone();
  await expect(phone.getText('News of the day')).toBeVisible();
  expect(await getLayoutDirection(phone)).toBe('ltr');

  await switchLanguage(phone, 'ar');
  await phone.openTab('الرئيسية');

  await expect(phone.getText('أخبار اليوم')).toBeVisible();
  await expect(phone.getText('News of the day')).toBeHidden();
  expect(await getLayoutDirection(phone)).toBe('rtl');
});

test('a half-typed story survives a switch to Arabic and back', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({account: await backend.createMember()});
  await writeStory(phone, HALF_STORY);
  for (const [language, direction] of [
    ['ar', 'rtl'],
    ['en', 'ltr'],
  ]) {
    await tapButtons(phone, 'common.close');
    await switchLanguage(phone, language);
    expect(await getLayoutDirection(phone)).toBe(direction);
    await phone.openTab(phone.t('tabs.StoriesTab'));
    await tapButtons(phone, 'stories.share');
    await expect(phone.getField(phone.t('composer.body'))).toHaveValue(
      HALF_STORY,
    );
  }
});

test('on a phone set to Arabic, the choice of English holds at the next start', async ({
  openPhone,
}) => {
  const phone = await openPhone({language: 'ar'});
  await switchLanguage(phone, 'en');
  let startCount = 0;
  phone.page.on(
    'request',
    request => (startCount += Number(request.isNavigationRequest())),
  );

  await phone.restartApp();

  await expect(phone.getText('No posts yet')).toBeVisible();
  expect(await getLayoutDirection(phone)).toBe('ltr');
  expect(startCount).toBe(1);
});

test('an expired session leads to sign-in and back to the draft', async ({
  backend,
  openPhone,
}) => {
  const password = 'a long password';
  const account = await backend.createMember({password});
  const phone = await openPhone({account});
  await writeStory(phone, HALF_STORY);

  await account.call('signOut');
  await switchApps(phone);
  await expect(phone.getText(/Your session ended/)).toBeVisible();
  await tapButtons(phone, 'auth.usePassword');
  await phone.fillField('Email', account.user.email);
  await phone.fillField('Password', password);
  await tapButtons(phone, 'auth.signIn');

  await expect(phone.getText(/Your session ended/)).toBeHidden();
  await expect(phone.getField('Your story')).toHaveValue(HALF_STORY);
});
