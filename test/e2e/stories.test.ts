import {
  createApprovedStory,
  decideStory,
  STORY_BODY,
} from '../support/factories';
import {insertMember} from '../support/insertMember';
import {
  enterPin,
  getMessage,
  openFromMore,
  PIN,
  setPin,
  submitStory,
  switchApps,
  tapButtons,
  writeStory,
} from './storySteps';
import {expect, test} from './support/fixtures';

const EDITED_BODY =
  'I wrote it again from the start, and this time I left the village out.';
const MINUTE_MS = 60_000;

async function openModeration(phone) {
  await phone.openTab(phone.t('tabs.EditorTab'));
  await phone.tapText(phone.t('desk.moderation'));
}

/** Installed any later, the clock would move performance.now() backwards. */
async function installClock(page) {
  // The clock replaces requestAnimationFrame, so a sliding screen can look stable to a tap.
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.clock.install();
}

/** Returns to the app late enough for its lists to be stale. */
async function returnLater(phone) {
  await phone.page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await switchApps(phone);
}

function getUpdateDots(phone) {
  return phone.page.getByRole('img', {name: phone.t('common.updated')});
}

async function listOwnBodies(author) {
  const {items} = await author.call('listMyStories');
  return items.map(story => story.body);
}

test('acceptance check 4: a story reaches the feed only after approval, with no name', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember({displayName: 'Zumurrud'});
  const phone = await openPhone({account});
  await writeStory(phone, STORY_BODY);
  await tapButtons(phone, 'composer.send', 'composer.sendNow');
  await expect(phone.getText('Pending review')).toBeVisible();
  await expect(phone.getText(STORY_BODY)).toHaveCount(1);
  await tapButtons(phone, 'common.back');
  await expect(getMessage(phone, 'stories.empty')).toBeVisible();

  const editor = await openPhone({account: backend.editor});
  await openModeration(editor);
  await expect(editor.getText(STORY_BODY)).toBeVisible();
  await expect(editor.page.locator('body')).not.toContainText('Zumurrud');
  await tapButtons(editor, 'moderation.approve');
  await expect(editor.getText('Pending · 0')).toBeVisible();

  await phone.openTab('Stories');
  await expect(phone.getText(STORY_BODY)).toBeVisible();
  await expect(phone.getText('Anonymous')).toBeVisible();
  await expect(phone.page.locator('body')).not.toContainText('Zumurrud');
});

test('acceptance check 5: three reports move a story from the feed to moderation', async ({
  backend,
  openPhone,
}) => {
  await createApprovedStory(backend);
  for (const [reason, expectedMessage] of [
    ['harmful', 'stories.youReported'],
    ['spam', 'stories.youReported'],
    ['harmful', 'stories.empty'],
  ]) {
    const phone = await openPhone({account: await backend.createMember()});
    await phone.openTab('Stories');
    await tapButtons(
      phone,
      'stories.options',
      'stories.report',
      `stories.reportReasons.${reason}`,
    );
    await expect(getMessage(phone, expectedMessage)).toBeVisible();
    await expect(phone.getText(STORY_BODY)).toBeHidden();
  }

  const editor = await openPhone({account: backend.editor});
  await openModeration(editor);
  await editor.tapText('Reported · 1');
  await expect(editor.getText(STORY_BODY)).toBeVisible();
  await expect(
    editor.getText('Reported and hidden. Harmful: 2 · Spam: 1'),
  ).toBeVisible();
});

test('the composer points out identifying details and removes each with a tap', async ({
  backend,
  openPhone,
}) => {
  const text = 'في سنة 2019 كان عمري 16، وكنت أخاف من الكلام أمام الصف كله.';
  const account = await backend.createMember({displayName: 'زمردة'});
  const phone = await openPhone({account, language: 'ar'});
  await writeStory(phone, `${text} زمردة ٠٧٩ ٠٠٠ ٠٠٠٠`);
  await expect(
    getMessage(phone, 'composer.warnings.displayName'),
  ).toBeVisible();
  await expect(getMessage(phone, 'composer.warnings.phone')).toBeVisible();

  await tapButtons(phone, 'composer.send');
  await expect(phone.page.getByRole('dialog')).toContainText(
    phone.t('composer.detailsRemain'),
  );
  await tapButtons(
    phone,
    'composer.keepEditing',
    'common.remove',
    'common.remove',
  );
  await expect(phone.getField(phone.t('composer.body'))).toHaveValue(text);
  await expect(getMessage(phone, 'common.remove')).toBeHidden();
});

test('leaving the app hides stories, the draft, an open sheet and the dot behind the PIN', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember();
  const story = await submitStory(backend, account);
  const phone = await openPhone({account, beforeStart: installClock});
  await writeStory(phone, EDITED_BODY);
  await tapButtons(phone, 'common.close');
  await setPin(phone);
  await expect(phone.getText('Pending review')).toBeVisible();
  await tapButtons(phone, 'pin.remove');
  await decideStory(backend, story);

  await Promise.all([
    phone.page.waitForResponse(/\/me\/stories/),
    returnLater(phone),
  ]);
  await expect(getMessage(phone, 'pin.enter')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.openTab('Stories');
  await expect(getUpdateDots(phone)).toHaveCount(0);
  await tapButtons(phone, 'stories.share');
  await expect(getMessage(phone, 'pin.enter')).toBeVisible();
  await expect(phone.page.locator('body')).not.toContainText(EDITED_BODY);

  await enterPin(phone, PIN);
  await expect(phone.getField('Your story')).toHaveValue(EDITED_BODY);
  await tapButtons(phone, 'common.close');
  await expect(getUpdateDots(phone)).toHaveCount(1);
});

test('wrong PINs delay the next try across a restart, and a forgotten PIN means signing out', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({account: await backend.createMember()});
  await setPin(phone);
  await switchApps(phone);
  for (const wrongPin of ['0000', '1111', '2222']) {
    await enterPin(phone, wrongPin);
  }
  await expect(phone.getText(/^Too many tries/)).toBeVisible();

  await phone.restartApp();
  await openFromMore(phone, 'myStories.title');
  await enterPin(phone, PIN);
  await expect(phone.getText(/^Too many tries/)).toBeVisible();

  await tapButtons(phone, 'pin.forgot', 'account.signOut');
  await expect(getMessage(phone, 'more.signInHint')).toBeVisible();
});

test('stories waiting to send can be edited and deleted', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember();
  const phone = await openPhone({account});
  await writeStory(phone, STORY_BODY);
  await phone.goOffline();
  await tapButtons(phone, 'composer.send', 'composer.sendNow');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await expect(phone.getText(/^(Today|Yesterday)$/)).toBeVisible();
  await tapButtons(phone, 'common.edit');
  await phone.fillField('Your story', EDITED_BODY);
  await tapButtons(phone, 'composer.send', 'composer.sendNow', 'common.back');

  await writeStory(phone, `Deleted before it is sent. ${STORY_BODY}`);
  await tapButtons(phone, 'composer.send', 'composer.sendNow');
  await expect(phone.getText('Waiting to send')).toHaveCount(2);
  await phone
    .getText(/^Deleted before/)
    .locator('..')
    .getByRole('button', {name: 'Delete'})
    .click();
  await tapButtons(phone, 'common.delete');
  await expect(phone.getText('Waiting to send')).toHaveCount(1);

  await phone.goOnline();
  await expect(phone.getText('Pending review')).toBeVisible();
  await expect.poll(() => listOwnBodies(account)).toEqual([EDITED_BODY]);
});

test('a rejection shows a dot and its reason, and the story can be edited and sent again', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createMember();
  const phone = await openPhone({account, beforeStart: installClock});
  await writeStory(phone, STORY_BODY);
  await tapButtons(phone, 'composer.send', 'composer.sendNow');
  await expect(phone.getText('Pending review')).toBeVisible();
  await tapButtons(phone, 'common.back');

  const editor = await openPhone({account: backend.editor});
  await openModeration(editor);
  await tapButtons(editor, 'moderation.reject');
  await editor.tapText('Identifying details');
  await expect(editor.getText('Pending · 0')).toBeVisible();

  await returnLater(phone);
  await expect(getUpdateDots(phone)).toHaveCount(1);
  await openFromMore(phone, 'myStories.title');
  await expect(
    getMessage(phone, 'myStories.reasons.identifying'),
  ).toBeVisible();
  await tapButtons(phone, 'myStories.editAndResend');
  await phone.fillField('Your story', EDITED_BODY);
  await tapButtons(phone, 'common.close');
  await expect(getMessage(phone, 'myStories.unsentEdit')).toBeVisible();
  await tapButtons(
    phone,
    'composer.keepEditing',
    'composer.send',
    'composer.sendNow',
  );

  await expect(phone.getText('Pending review')).toBeVisible();
  await expect(getUpdateDots(phone)).toHaveCount(0);
  expect(await listOwnBodies(account)).toEqual([EDITED_BODY]);
});

test('the support reason opens Get help, whose contacts an editor filled, offline', async ({
  backend,
  openPhone,
}) => {
  const editor = await openPhone({account: backend.editor});
  await editor.openTab('Editor');
  await tapButtons(editor, 'desk.fillHelp', 'settings.addContact');
  await editor.fillField('Name (English)', 'Listening line');
  await editor.fillField('Name (Arabic)', 'خط الإصغاء');
  await editor.fillField(editor.t('settings.phone'), '000 000 000');
  await Promise.all([
    editor.page.waitForResponse(
      response => response.request().method() === 'PUT',
    ),
    tapButtons(editor, 'common.save'),
  ]);

  const account = await backend.createMember();
  await decideStory(backend, await submitStory(backend, account), {
    status: 'rejected',
    reason: 'support',
  });
  let helpPrefetch;
  const phone = await openPhone({
    account,
    language: 'ar',
    beforeStart(page) {
      helpPrefetch = page.waitForResponse(/\/pages\/help/);
    },
  });
  await helpPrefetch;
  await openFromMore(phone, 'myStories.title');
  await expect(getMessage(phone, 'myStories.reasons.support')).toBeVisible();
  await phone.goOffline();
  await tapButtons(phone, 'help.title');
  await expect(phone.getButton(/خط الإصغاء.*000 000 000/)).toBeVisible();
});

test('a content note folds the title and text in the feed and in search', async ({
  backend,
  openPhone,
}) => {
  await createApprovedStory(backend, {
    title: 'The corridor',
    contentNote: 'bullying',
  });
  const phone = await openPhone();

  async function expectFoldedUntilOpened() {
    await expect(getMessage(phone, 'stories.mentions.bullying')).toBeVisible();
    await expect(phone.getText('Get help')).toBeVisible();
    await expect(phone.getText('The corridor')).toBeHidden();
    await expect(phone.getText(STORY_BODY)).toBeHidden();
    await tapButtons(phone, 'common.show');
    await expect(phone.getText(STORY_BODY)).toBeVisible();
  }

  await phone.openTab('Stories');
  await expectFoldedUntilOpened();
  await tapButtons(phone, 'search.title');
  await phone.fillField(phone.t('search.placeholder'), 'corridor');
  await expectFoldedUntilOpened();
});

test('approving a story that its author has just edited is refused, and shows the new text', async ({
  backend,
  openPhone,
}) => {
  const author = await backend.createMember();
  const story = await submitStory(backend, author, {title: 'The oldest'});
  // The edit moves the story behind these, beyond the first page of the queue.
  for (let index = 0; index < 20; index += 1) {
    await submitStory(backend, await insertMember(backend));
  }
  const editor = await openPhone({account: backend.editor});
  await openModeration(editor);
  await expect(editor.getText('1 of 21')).toBeVisible();
  await expect(editor.getText('The oldest')).toBeVisible();

  await author.call('updateStory', {
    params: {id: story.id},
    body: {body: EDITED_BODY},
  });
  await tapButtons(editor, 'moderation.approve');

  await expect(getMessage(editor, 'moderation.changedMeanwhile')).toBeVisible();
  await expect(editor.getText(EDITED_BODY)).toBeVisible();
  expect((await backend.guest.call('listStories')).items).toEqual([]);
});

test('approving a story that has just got another report is refused, and shows that report', async ({
  backend,
  openPhone,
}) => {
  const story = await createApprovedStory(backend);
  const reportStory = async reason =>
    (await insertMember(backend)).call('reportStory', {
      params: story,
      body: {reason},
    });
  await reportStory('spam');
  const editor = await openPhone({account: backend.editor});
  await openModeration(editor);
  await editor.tapText('Reported · 1');
  await expect(
    editor.getText('Reported, still visible. Spam: 1'),
  ).toBeVisible();

  await reportStory('harmful');
  await tapButtons(editor, 'moderation.approve');

  await expect(getMessage(editor, 'moderation.changedMeanwhile')).toBeVisible();
  await expect(
    editor.getText('Reported, still visible. Harmful: 1 · Spam: 1'),
  ).toBeVisible();
});

test('approving a highlighted story asks once more, and keeps the chosen content note', async ({
  backend,
  openPhone,
}) => {
  await submitStory(backend, await backend.createMember(), {
    body: `${STORY_BODY} Write to @sample_handle.`,
  });
  const editor = await openPhone({account: backend.editor});
  await openModeration(editor);
  await editor.tapText('Content note');
  await tapButtons(editor, 'moderation.notes.grief', 'moderation.approve');
  await expect(
    getMessage(editor, 'moderation.approveAnywayTitle'),
  ).toBeVisible();
  expect((await backend.guest.call('listStories')).items).toEqual([]);

  await tapButtons(editor, 'moderation.approveAnyway');
  await expect
    .poll(() => backend.guest.call('listStories'))
    .toMatchObject({items: [{contentNote: 'grief'}]});
});

test('an editor takes a published story down from its own screen', async ({
  backend,
  openPhone,
}) => {
  const author = await backend.createMember();
  await createApprovedStory(backend, {author});
  const editor = await openPhone({account: backend.editor});
  await editor.openTab('Stories');
  await editor.tapText(STORY_BODY);
  await expect(editor.getButton('Text size')).toBeVisible();
  await tapButtons(editor, 'stories.options', 'moderation.takeDown');
  await editor.tapText('Harmful');

  await expect(getMessage(editor, 'stories.empty')).toBeVisible();
  expect((await author.call('listMyStories')).items).toMatchObject([
    {status: 'rejected', reason: 'harmful'},
  ]);
});
