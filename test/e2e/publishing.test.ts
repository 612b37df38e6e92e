import moment from 'moment-timezone';
import {createArticle} from '../support/factories';
import {createPhoto} from '../support/mediaFiles';
import {expect, test} from './support/fixtures';

const CONTENT = {
  en: {
    otherLanguage: 'ar',
    title: 'A new circle opens',
    body: 'Come and listen',
    topic: 'Network',
  },
  ar: {
    otherLanguage: 'en',
    title: 'حلقة جديدة تفتح أبوابها',
    body: 'الحضور متاح للجميع',
    topic: 'الشبكة',
  },
};

async function openDesk({backend, openPhone}, options = {}) {
  const phone = await openPhone({account: backend.editor, ...options});
  await phone.openTab(phone.t('tabs.EditorTab'));
  return phone;
}

async function fillPost(phone, {title, body, topic}) {
  await phone.fillField(phone.t('editor.title'), title);
  await phone.fillField(phone.t('articleEditor.body'), body);
  await phone.tapButton(topic);
}

function tapInSheet(phone, name) {
  return phone.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

function getDays(phone, state) {
  return phone.getButton(
    new RegExp(`: ${phone.t(`desk.dayStates.${state}`)}$`),
  );
}

/** mode is "date" or "time". */
async function pickSchedule(phone, mode, value) {
  await phone.tapButton(new RegExp(`\\(${phone.t(`editor.${mode}`)}\\)`));
  await phone.page.locator(`input[type=${mode}]`).fill(value);
  await phone.tapButton(phone.t('common.done'));
}

async function listStoredArticles(backend) {
  return (await backend.editor.call('listEditorArticles')).items;
}

for (const [language, content] of Object.entries(CONTENT)) {
  test.describe(`in ${language}`, () => {
    test('acceptance check 1: a published post is first on Home for a member', async ({
      backend,
      openPhone,
    }) => {
      const reader = await openPhone({
        language,
        account: await backend.createMember(),
      });
      await expect(reader.getText(reader.t('reading.noPosts'))).toBeVisible();
      const editor = await openDesk({backend, openPhone}, {language});

      for (const number of [1, 2]) {
        await editor.tapButton(editor.t('articleEditor.newPost'));
        await fillPost(editor, {
          ...content,
          title: `${content.title} ${number}`,
        });
        await editor.tapButton(editor.t('editor.publish'));
        await expect(editor.getField(editor.t('editor.title'))).toBeHidden();
      }

      await reader.openTab(reader.t('tabs.HomeTab'));
      await expect(reader.getText(new RegExp(content.title))).toHaveText([
        `${content.title} 2`,
        `${content.title} 1`,
      ]);
    });

    test('an editor formats a post, adds a cover and previews it', async ({
      backend,
      openPhone,
    }) => {
      const phone = await openDesk({backend, openPhone}, {language});
      const {page, t} = phone;
      await phone.tapButton(t('articleEditor.newPost'));
      await fillPost(phone, content);

      await phone.getField(t('articleEditor.body')).press('ControlOrMeta+a');
      await phone.tapButton(t('editor.tools.link'));
      await phone.fillField(t('editor.linkAddress'), 'example.org');
      await phone.tapButton(t('editor.addLink'));
      await phone.tapButton(t('editor.tools.heading'));

      const fileChooser = page.waitForEvent('filechooser');
      await phone.tapButton(t('editor.addPhoto'));
      await (
        await fileChooser
      ).setFiles({
        name: 'cover.jpg',
        mimeType: 'image/jpeg',
        buffer: await createPhoto(),
      });
      await expect(phone.getButton(t('editor.changePhoto'))).toBeVisible();

      await phone.tapButton(t('editor.preview'));
      await expect(page.getByRole('heading').getByRole('link')).toHaveText(
        content.body,
      );
      await expect(page.locator('img[data-url$="120x80.webp"]')).toBeVisible();

      await phone.tapButton(t('common.back'));
      await phone.tapButton(t('editor.publish'));
      await expect(phone.getText(t('editor.publishedToast'))).toBeVisible();
      expect(await listStoredArticles(backend)).toMatchObject([
        {
          body: `## [${content.body}](https://example.org)`,
          coverUrl: expect.stringContaining('120x80.webp'),
        },
      ]);
    });

    test('the week card schedules a day in both languages, and the post appears on time', async ({
      backend,
      openPhone,
    }) => {
      const editor = await openDesk({backend, openPhone}, {language});
      const {t} = editor;
      await expect(
        editor.getText(t('desk.daysNeedPost', {count: 7})),
      ).toBeVisible();

      await getDays(editor, 'empty').nth(2).click();
      await tapInSheet(editor, t(`desk.writeIn.${language}`));
      await fillPost(editor, content);
      await editor.tapButton(t('articleEditor.schedule'));

      await getDays(editor, 'partial').click();
      await tapInSheet(
        editor,
        t(`desk.translateInto.${content.otherLanguage}`),
      );
      await editor.fillField(
        t('editor.title'),
        CONTENT[content.otherLanguage].title,
      );
      await editor.tapButton(t('articleEditor.schedule'));
      await expect(getDays(editor, 'scheduled')).toHaveCount(1);
      await expect(
        editor.getText(t('desk.daysNeedPost', {count: 6})),
      ).toBeVisible();

      const [{publishedAt}] = await listStoredArticles(backend);
      expect(moment.tz(publishedAt, 'Asia/Amman').format('HH:mm')).toBe(
        '09:00',
      );
      const reader = await openPhone({language});
      await expect(reader.getText(t('reading.noPosts'))).toBeVisible();
      backend.clock.setTime(publishedAt);
      // A write clears the server's response cache, which ignores the test clock.
      await createArticle(backend, {status: 'draft'});
      await reader.openTab(t('tabs.HomeTab'));
      await expect(reader.getText(content.title)).toBeVisible();
    });
  });
}

test('a translation cannot be scheduled in the past or in a skipped hour, and links to its original', async ({
  backend,
  openPhone,
}) => {
  await createArticle(backend, {title: CONTENT.en.title});
  const phone = await openDesk(
    {backend, openPhone},
    {timezoneId: 'Europe/Berlin'},
  );
  const {t} = phone;
  await phone.tapText(t('articleEditor.listTitle'));
  await phone.tapText(CONTENT.en.title);
  await phone.tapText(t('editor.addTranslation'));
  await phone.tapButton(t('articleEditor.timings.later'));
  await expect(phone.getField(t('editor.title'))).toHaveCount(1);
  await phone.fillField(t('editor.title'), CONTENT.ar.title);

  await pickSchedule(phone, 'date', '2020-01-01');
  await phone.tapButton(t('articleEditor.schedule'));
  await expect(phone.getText(t('fieldErrors.timeInPast'))).toBeVisible();
  await pickSchedule(phone, 'date', '2040-03-25');
  await pickSchedule(phone, 'time', '02:30');
  await expect(phone.getText(t('fieldErrors.skippedTime'))).toBeVisible();

  await phone.tapButton(t('articleEditor.timings.now'));
  await phone.tapButton(t('editor.publish'));
  await phone.openTab(t('tabs.HomeTab'));
  await phone.tapText(CONTENT.en.title);
  await phone.tapButton(t('language.readIn.ar'));
  await expect(phone.getText(CONTENT.ar.title)).toBeVisible();
});

test('a draft survives a restart, and is found by filter and search, then deleted', async ({
  backend,
  openPhone,
}) => {
  await createArticle(backend, {title: 'A published circle'});
  await createArticle(backend, {title: 'Another draft', status: 'draft'});
  const phone = await openDesk({backend, openPhone});
  const {t} = phone;
  await phone.tapButton(t('articleEditor.newPost'));
  await fillPost(phone, CONTENT.en);
  await phone.tapButton(t('common.close'));
  await expect(phone.getField(t('editor.title'))).toBeHidden();

  await phone.restartApp();
  await phone.openTab(t('tabs.EditorTab'));
  await phone.tapButton(t('common.continue'));
  await expect(phone.getField(t('articleEditor.body'))).toHaveValue(
    CONTENT.en.body,
  );
  await phone.tapButton(t('editor.saveDraft'));

  await phone.tapText(t('articleEditor.listTitle'));
  await expect(phone.getText('A published circle')).toBeVisible();
  await phone.tapButton(t('editor.states.draft'));
  await phone.fillField(t('search.title'), 'circles');
  await expect(phone.getText(/circle|Another/)).toHaveText([CONTENT.en.title]);

  await phone.tapText(CONTENT.en.title);
  await phone.tapButton(t('common.moreOptions'));
  await tapInSheet(phone, t('common.delete'));
  await expect(phone.getText(t('articleEditor.deleteMessage'))).toBeVisible();
  await tapInSheet(phone, t('common.delete'));
  await expect(phone.getText(t('search.noResults'))).toBeVisible();
});

test('when another editor saved first, the draft is kept and can replace theirs', async ({
  backend,
  openPhone,
}) => {
  const article = await createArticle(backend, {title: 'Original'});
  const otherEditor = await backend.createMember({isEditor: true});
  const phone = await openDesk({backend, openPhone});
  const {t} = phone;
  await phone.tapText(t('articleEditor.listTitle'));
  await phone.tapText('Original');
  await phone.fillField(t('editor.title'), 'Mine');
  await otherEditor.call('updateArticle', {
    params: {id: article.id},
    body: {...article, title: 'Theirs'},
  });

  await phone.tapButton(t('common.save'));
  await expect(phone.getText(t('editor.conflicts.staleVersion'))).toBeVisible();
  await expect(phone.getField(t('editor.title'))).toHaveValue('Mine');
  expect(await listStoredArticles(backend)).toMatchObject([{title: 'Theirs'}]);

  await phone.tapButton(t('editor.saveMine'));
  await tapInSheet(phone, t('editor.overwrite'));
  await expect(phone.getText(t('common.saved'))).toBeVisible();
  expect(await listStoredArticles(backend)).toMatchObject([{title: 'Mine'}]);
});

test('a new topic and the About page reach readers of the other language', async ({
  backend,
  openPhone,
}) => {
  const editor = await openDesk({backend, openPhone});
  const {t} = editor;
  const fillLocalized = (key, language, text) =>
    editor.fillField(`${t(key)} (${t(`language.names.${language}`)})`, text);
  await editor.tapButton(t('settings.title'));

  await editor.tapText(t('about.title'));
  await fillLocalized('articleEditor.body', 'ar', 'نحن شبكة يقودها الشباب.');
  await editor.tapButton(t('common.save'));

  await editor.tapText(t('reading.topics'));
  await editor.tapButton(t('settings.newTopic'));
  await fillLocalized('settings.name', 'en', 'Climate');
  await fillLocalized('settings.name', 'ar', 'المناخ');
  await editor.tapButton(t('common.save'));
  await expect(editor.getButton(/^Climate/)).toBeVisible();

  const reader = await openPhone({language: 'ar'});
  await expect(reader.getButton('المناخ')).toBeVisible();
  await reader.openTab(reader.t('tabs.MoreTab'));
  await reader.tapText(reader.t('about.title'));
  await expect(reader.getText('نحن شبكة يقودها الشباب.')).toBeVisible();
});

test('an editor is added and removed by address', async ({
  backend,
  openPhone,
}) => {
  const email = 'colleague@example.org';
  const colleague = await openPhone({
    account: await backend.createMember({email}),
  });
  const editorTab = colleague.page.getByRole('tab', {
    name: colleague.t('tabs.EditorTab'),
  });
  const editor = await openDesk({backend, openPhone}, {language: 'ar'});
  const {t} = editor;
  await editor.tapButton(t('settings.title'));
  await editor.tapText(t('settings.editors'));
  const removeButton = editor.getButton(`${t('common.remove')}: ${email}`);

  await editor.fillField(t('settings.newEditorEmail'), 'Colleague@Example.org');
  await editor.tapButton(t('settings.addEditor'));
  await tapInSheet(editor, t('settings.addEditor'));
  await expect(removeButton).toBeVisible();
  await colleague.restartApp();
  await expect(editorTab).toBeVisible();

  await removeButton.click();
  await tapInSheet(editor, t('common.remove'));
  await expect(
    editor.getButton(new RegExp(`^${t('common.remove')}: `)),
  ).toHaveCount(1);
  await colleague.restartApp();
  await expect(editorTab).toBeHidden();
});
