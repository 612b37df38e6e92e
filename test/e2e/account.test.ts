import {createApiClient} from '../../dev/apiClient';
import {createApprovedStory, STORY_BODY} from '../support/factories';
import {
  enterPin,
  getMessage,
  openFromMore,
  PIN,
  setPin,
  switchApps,
  tapButtons,
  writeStory,
} from './storySteps';
import {expect, test} from './support/fixtures';

const EMAIL = 'reader@example.org';
const PASSWORD = 'a long password';

async function enterMailedCode(phone, backend, formatCode = code => code) {
  const field = phone.getField(phone.t('auth.code'));
  await expect(field).toBeVisible();
  await field.fill(formatCode(backend.mail.findLatestCode(EMAIL)));
  await tapButtons(phone, 'common.continue');
}

function toArabicDigits(text) {
  return text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
}

async function confirmDeletion(phone, storyChoice) {
  await phone.tapText(phone.t(`account.storyChoices.${storyChoice}`));
  await tapButtons(phone, 'account.delete', 'account.deleteForGood');
  await expect(getMessage(phone, 'more.signInHint')).toBeVisible();
}

test('registration survives a language switch and ends in the composer', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({language: 'ar'});
  await phone.openTab(phone.t('tabs.StoriesTab'));
  await tapButtons(phone, 'stories.share', 'auth.registerTitle');
  await phone.fillField(phone.t('auth.email'), EMAIL);
  await phone.tapButton(/English/);

  await expect(phone.getField('Email')).toHaveValue(EMAIL);
  await phone.fillField('Display name', 'Reader');
  await phone.tapButton('Email me a code');
  await expect(phone.getField('Code')).toBeVisible();
  await phone.fillField('Code', backend.mail.findLatestCode(EMAIL));
  await phone.tapButton('Continue');
  await expect(phone.getField('Your story')).toBeVisible();
});

test('an address with a direction mark and a code in Arabic digits open the existing account', async ({
  backend,
  openPhone,
}) => {
  await backend.createMember({email: EMAIL, displayName: 'Reader'});
  const phone = await openPhone({language: 'ar'});
  await openFromMore(phone, 'auth.signIn');
  await phone.fillField(phone.t('auth.email'), '\u200FReader@Example.org ');
  await tapButtons(phone, 'auth.emailCode');
  await enterMailedCode(phone, backend, toArabicDigits);

  await phone.tapText(phone.t('account.title'));
  await expect(phone.getField(phone.t('auth.displayName'))).toHaveValue(
    'Reader',
  );
});

test('a password set in the account signs in after a sign-out that warns of the draft', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember({email: EMAIL});
  const phone = await openPhone({account});
  await writeStory(phone, STORY_BODY);
  await tapButtons(phone, 'common.close');
  await openFromMore(phone, 'account.title');
  await tapButtons(phone, 'account.setPassword');
  await phone.fillField('New password', PASSWORD);
  await tapButtons(phone, 'auth.emailCode');
  await enterMailedCode(phone, backend);
  await expect(phone.getButton('Change password')).toBeVisible();

  await tapButtons(phone, 'account.signOut');
  await expect(phone.page.getByRole('dialog')).toContainText(
    phone.t('account.unsentWarning'),
  );
  await tapButtons(phone, 'account.signOut');
  await expect(getMessage(phone, 'more.signInHint')).toBeVisible();

  await tapButtons(phone, 'myStories.title', 'auth.usePassword');
  await phone.fillField('Email', EMAIL);
  await phone.fillField('Password', PASSWORD);
  await tapButtons(phone, 'auth.signIn');
  await expect(getMessage(phone, 'myStories.empty')).toBeVisible();
});

test('a forgotten password is replaced by code, and signing out everywhere ends its sessions', async ({
  backend,
  openPhone,
}) => {
  await backend.createMember({email: EMAIL, password: 'the forgotten one'});
  const phone = await openPhone();
  await openFromMore(phone, 'auth.signIn');
  await tapButtons(phone, 'auth.usePassword');
  await phone.fillField('Email', EMAIL);
  await phone.fillField('Password', PASSWORD);
  await tapButtons(phone, 'auth.signIn');
  await expect(getMessage(phone, 'errors.wrongPassword')).toBeVisible();

  await tapButtons(phone, 'auth.forgotPassword');
  await phone.fillField('New password', PASSWORD);
  await tapButtons(phone, 'auth.emailCode');
  await enterMailedCode(phone, backend);
  await phone.tapText('My account');
  const {token} = await backend.guest.call('signInWithPassword', {
    body: {email: EMAIL, password: PASSWORD},
  });

  await tapButtons(phone, 'account.signOutEverywhere', 'account.signOut');
  await expect(getMessage(phone, 'more.signInHint')).toBeVisible();
  const otherSession = createApiClient(backend.url, token);
  expect((await otherSession.send('getMe')).status).toBe(401);
});

test('deleting an account can keep its stories in the feed', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember();
  await createApprovedStory(backend, {author: account});
  const phone = await openPhone({account});
  await openFromMore(phone, 'account.title');
  await tapButtons(phone, 'account.delete');
  await confirmDeletion(phone, 'keep');

  await phone.openTab('Stories');
  await expect(phone.getText(STORY_BODY)).toBeVisible();
  expect((await backend.guest.call('listStories')).items).toHaveLength(1);
  expect((await account.send('getMe')).status).toBe(401);
});

test('deleting an account with its stories needs the PIN, and empties the feed', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember();
  await createApprovedStory(backend, {author: account});
  const phone = await openPhone({account});
  await setPin(phone);
  await tapButtons(phone, 'common.back');
  await switchApps(phone);
  await phone.tapText('My account');
  await tapButtons(phone, 'account.delete');
  await enterPin(phone, PIN);
  await confirmDeletion(phone, 'delete');

  await phone.openTab('Stories');
  await expect(getMessage(phone, 'stories.empty')).toBeVisible();
  expect((await account.send('getMe')).status).toBe(401);
});
