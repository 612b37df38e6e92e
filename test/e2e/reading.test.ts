import {createApprovedStory, createArticle} from '../support/factories';
import {createPhoto} from '../support/mediaFiles';
import {expect, test} from './support/fixtures';

const CONTENT = {
  en: {
    otherLanguage: 'ar',
    title: 'Sleeping before exams',
    heading: 'Try tonight',
    boldText: 'Put the phone away',
    listItem: 'Write your worries down',
    quote: 'Talk to someone you trust',
    linkLabel: 'The guide',
    chatLines: ['First line', 'Second line'],
    searchedTitle: 'Studying first aid in the neighbourhood',
    searchedStory:
      'I study first aid with my neighbourhood friends, and it made me brave.',
    query: 'neighborhood studies',
  },
  ar: {
    otherLanguage: 'en',
    title: 'النوم قبل الامتحانات',
    heading: 'للتجربة الليلة',
    boldText: 'إبعاد الهاتف',
    listItem: 'كتابة ما يقلقك',
    quote: 'الحديث مع شخص موثوق',
    linkLabel: 'الدليل',
    chatLines: ['السطر الأول', 'السطر الثاني'],
    searchedTitle: 'الإِسْعَافَات الأولية في الحي',
    searchedStory:
      'تعلمت الإسعافات الأولية مع أصدقائي في الحي، وصرت أكثر شجاعة من قبل.',
    query: 'الاسعافات الاولية فى الحى',
  },
};

const getHeading = (phone, name) =>
  phone.page.getByRole('heading', {name, exact: true});
const getTop = async locator => (await locator.boundingBox()).y;
const getFontSize = locator =>
  locator.evaluate(element => parseFloat(getComputedStyle(element).fontSize));

/** Titles count up, so the highest number is the newest post. */
async function createPosts(backend, titlePrefix, count) {
  for (let number = 1; number <= count; number += 1) {
    await createArticle(backend, {title: `${titlePrefix} ${number}`});
  }
}

async function uploadImage(backend) {
  const image = await backend.editor.call('uploadImage', {
    file: new Blob([await createPhoto()]),
  });
  return image.url;
}

function updateArticle(backend, article, overrides) {
  return backend.editor.call('updateArticle', {
    params: {id: article.id},
    body: {...article, ...overrides},
  });
}

/** Scrolls in steps, since the list mounts only the cards near the viewport. */
async function scrollDownTo(phone, text) {
  await phone.page.mouse.move(195, 600);
  await expect
    .poll(
      async () => {
        await phone.page.mouse.wheel(0, 300);
        return phone.getText(text).count();
      },
      {intervals: [100]},
    )
    .toBe(1);
  await phone
    .getText(text)
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await phone.getText(text).hover();
}

async function openSaved(phone) {
  await phone.openTab(phone.t('tabs.MoreTab'));
  await phone.tapButton(phone.t('reading.saved'));
}

for (const [language, content] of Object.entries(CONTENT)) {
  test.describe(`in ${language}`, () => {
    test('an article shows its formatting', async ({backend, openPhone}) => {
      const imageUrl = await uploadImage(backend);
      const body = [
        `## ${content.heading}`,
        `**${content.boldText}**`,
        `- ${content.listItem}`,
        `> ${content.quote}`,
        content.chatLines.join('\n'),
        `[${content.linkLabel}](https://example.org) [file](ftp://example.org)`,
        '<b>HTML</b>',
        `![](${imageUrl}) ![](https://example.invalid/photo.png)`,
      ].join('\n\n');
      await createArticle(backend, {
        kind: 'article',
        language,
        title: content.title,
        body,
      });
      const phone = await openPhone({language});

      await phone.tapText(content.title);

      await expect(getHeading(phone, content.heading)).toBeVisible();
      await expect(phone.getText(content.boldText)).toHaveCSS(
        'font-family',
        /-Bold/,
      );
      await expect(phone.getText(/•/)).toBeVisible();
      await expect(phone.getText(content.listItem)).toBeVisible();
      await expect(phone.getText(content.quote)).toBeVisible();
      await expect(phone.getText(content.chatLines[1])).toBeVisible();
      await expect(phone.getText('<b>HTML</b>')).toBeVisible();
      await expect(phone.page.getByRole('link')).toHaveText([
        content.linkLabel,
      ]);
      await expect(phone.page.locator('img')).toHaveAttribute(
        'data-url',
        new RegExp(`${imageUrl}$`),
      );
    });

    test('a reader enlarges an article, shares it and opens its translation', async ({
      backend,
      openPhone,
    }) => {
      const translated = CONTENT[content.otherLanguage];
      const original = await createArticle(backend, {
        kind: 'article',
        language,
        title: content.title,
        body: `**${content.quote}**`,
      });
      await createArticle(backend, {
        kind: 'article',
        language: content.otherLanguage,
        title: translated.title,
        body: translated.quote,
        translationOf: original.id,
      });
      const phone = await openPhone({language});
      await phone.tapText(content.title);
      const paragraph = phone.getText(content.quote);
      const defaultFontSize = await getFontSize(paragraph);

      await phone.tapButton(phone.t('reading.textSize'));
      await phone.tapText(phone.t('reading.textSizes.largest'));
      await expect
        .poll(() => getFontSize(paragraph))
        .toBeGreaterThan(defaultFontSize);

      await phone.tapButton(phone.t('common.share'));
      await expect(phone.page.locator('#alerts')).toHaveText(
        `${content.title} ${content.quote}`,
      );

      await phone.tapButton(
        phone.t(`language.readIn.${content.otherLanguage}`),
      );
      await expect(getHeading(phone, translated.title)).toBeVisible();
    });

    test('search forgives spelling and word forms, online and offline', async ({
      backend,
      openPhone,
    }) => {
      await createArticle(backend, {language, title: content.searchedTitle});
      await createArticle(backend, {language, title: content.title});
      await createApprovedStory(backend, {body: content.searchedStory});
      const phone = await openPhone({language});

      async function expectSearchResults() {
        await phone.fillField(phone.t('search.placeholder'), content.query);
        await expect(phone.getText(content.searchedTitle)).toBeVisible();
        await expect(phone.getText(content.searchedStory)).toBeVisible();
        await expect(phone.getText(content.title)).toBeHidden();
      }

      await phone.tapButton(phone.t('search.title'));
      const serverResponse = phone.page.waitForResponse(/\/v1\/search/);
      await expectSearchResults();
      expect((await (await serverResponse).json()).items).toHaveLength(2);

      await phone.tapButton(phone.t('common.clear'));
      await expect(phone.getText(phone.t('search.introTitle'))).toBeVisible();
      await phone.goOffline();
      await expectSearchResults();
      await expect(phone.getText(phone.t('search.cachedOnly'))).toBeVisible();
    });
  });
}

test('Back returns to the same position on the second page of the feed', async ({
  backend,
  openPhone,
}) => {
  await createPosts(backend, 'Post', 26);
  const phone = await openPhone();
  await scrollDownTo(phone, 'Post 5');
  const expectedTop = await getTop(phone.getText('Post 5'));

  await phone.tapText('Post 5');
  await expect(getHeading(phone, 'Post 5')).toBeVisible();
  await phone.tapButton(phone.t('common.back'));

  await expect
    .poll(() => getTop(phone.getText('Post 5')))
    .toBeCloseTo(expectedTop, 0);
});

test('more than a page of new posts waits behind the pill', async ({
  backend,
  openPhone,
}) => {
  await createPosts(backend, 'Old', 8);
  const phone = await openPhone({beforeStart: page => page.clock.install()});
  await scrollDownTo(phone, 'Old 4');
  const expectedTop = await getTop(phone.getText('Old 4'));

  await createPosts(backend, 'New', 25);
  await phone.page.clock.fastForward('06:00');

  const pill = phone.getButton(phone.t('reading.newPosts', {count: 25}));
  await expect(pill).toBeVisible();
  expect(await getTop(phone.getText('Old 4'))).toBeCloseTo(expectedTop, 0);
  await pill.click();
  await expect(phone.getText('New 25')).toBeInViewport();
  await expect(pill).toBeHidden();
});

test('the bars slide away and back, and the active tab returns to the top', async ({
  backend,
  openPhone,
}) => {
  await createPosts(backend, 'Post', 10);
  const phone = await openPhone();
  const searchButton = phone.getButton(phone.t('search.title'));
  const homeTab = phone.page.getByRole('tab', {name: phone.t('tabs.HomeTab')});

  await scrollDownTo(phone, 'Post 5');
  await phone.page.mouse.wheel(0, 200);
  await expect(searchButton).not.toBeInViewport();
  await expect(homeTab).not.toBeInViewport();

  await phone.page.mouse.wheel(0, -100);
  await expect(searchButton).toBeInViewport({ratio: 1});

  await homeTab.click();
  await expect(phone.getText('Post 10')).toBeInViewport();
});

test('a topic chip filters the strip and leads to the topic page', async ({
  backend,
  openPhone,
}) => {
  const {items: topics} = await backend.guest.call('listTopics', {
    query: {locale: 'ar'},
  });
  const [otherTopic, topic] = topics;
  const createInTopic = ({id}, kind, title) =>
    createArticle(backend, {language: 'ar', topic: id, kind, title});
  await createInTopic(topic, 'article', 'مقال عن الغذاء');
  await createInTopic(topic, 'post', 'منشور عن الماء');
  await createInTopic(otherTopic, 'article', 'مقال عن القلق');
  const phone = await openPhone({language: 'ar'});
  await expect(phone.getText('مقال عن القلق')).toBeVisible();

  await phone.tapButton(topic.name);
  await expect(phone.getText('مقال عن القلق')).toBeHidden();
  await phone.tapButton(phone.t('reading.seeAll'));

  await expect(phone.getText(topic.description)).toBeVisible();
  await expect(phone.getText('مقال عن الغذاء')).toBeVisible();
  await expect(phone.getText('منشور عن الماء')).toBeVisible();
});

test('Home falls back to the other language, with a label, until it has a post of its own', async ({
  backend,
  openPhone,
}) => {
  await createArticle(backend, {title: CONTENT.en.title});
  const phone = await openPhone({language: 'ar'});
  await expect(phone.getText(phone.t('language.fallback'))).toBeVisible();
  await expect(phone.getText(CONTENT.en.title)).toBeVisible();

  await createArticle(backend, {language: 'ar', title: CONTENT.ar.title});
  await phone.openTab(phone.t('tabs.HomeTab'));

  await expect(phone.getText(CONTENT.ar.title)).toBeVisible();
  await expect(phone.getText(CONTENT.en.title)).toBeHidden();
  await expect(phone.getText(phone.t('language.fallback'))).toBeHidden();
});

test('a guest reads a saved post and its images after an offline restart', async ({
  backend,
  openPhone,
}) => {
  const coverUrl = await uploadImage(backend);
  const imageUrl = await uploadImage(backend);
  await createArticle(backend, {
    title: 'Keep this',
    coverUrl,
    body: `## Steps\n\n![](${imageUrl})`,
  });
  const phone = await openPhone();
  await phone.tapButton(phone.t('reading.save'));
  // The cover in both sizes, and the image in the body.
  await expect
    .poll(() =>
      phone.page.evaluate(
        async () => (await (await caches.open('pinned')).keys()).length,
      ),
    )
    .toBe(3);
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('Keep this')),
  );

  await phone.goOffline();
  await phone.restartApp();
  await openSaved(phone);
  await phone.tapText('Keep this');

  await expect(getHeading(phone, 'Steps')).toBeVisible();
  for (const url of [coverUrl, imageUrl]) {
    await expect(
      phone.page.locator(`img[data-url$="${url}"]`),
    ).toHaveJSProperty('naturalWidth', 120);
  }
});

test('Saved follows withdrawals, edits and new translations', async ({
  backend,
  openPhone,
}) => {
  const withdrawn = await createArticle(backend, {title: 'Withdrawn'});
  const edited = await createArticle(backend, {title: 'Before the edit'});
  const translated = await createArticle(backend, {title: 'Translated'});
  const phone = await openPhone();
  for (const title of ['Translated', 'Before the edit', 'Withdrawn']) {
    await scrollDownTo(phone, title);
    await phone.tapText(title);
    await expect(getHeading(phone, title)).toBeVisible();
    await phone.tapButton(phone.t('reading.save'));
    await phone.tapButton(phone.t('common.back'));
  }
  await openSaved(phone);
  await expect(phone.getText('Withdrawn')).toBeVisible();

  await phone.goOffline();
  await updateArticle(backend, withdrawn, {status: 'draft'});
  await updateArticle(backend, edited, {title: 'After the edit'});
  await createArticle(backend, {language: 'ar', translationOf: translated.id});
  await phone.goOnline();

  await expect(phone.getText('After the edit')).toBeVisible();
  await expect(phone.getText('Withdrawn')).toBeHidden();
  await phone.tapText('Translated');
  await expect(phone.getButton(phone.t('language.readIn.ar'))).toBeVisible();
});
