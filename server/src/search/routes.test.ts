import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildStory,
  createApprovedStory,
  createArticle,
  decideStory,
  STORY_BODY,
  updateArticle,
} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {searchDocuments} from './tables';

const backend = await setUpBackend();
const {guest} = backend;
const author = await backend.createMember();
beforeEach(async () => {
  await backend.context.database.delete(searchDocuments);
});

const sendSearch = (q, query) => guest.call('search', {query: {q, ...query}});
const findIds = async q => (await sendSearch(q)).items.map(item => item.id);

describe('word forms (model-labelled)', () => {
  async function isFound(query, body) {
    const {id} = await createArticle(backend, {title: '…', body});
    return (await findIds(query)).includes(id);
  }

  test.each([
    ['الاسعافات الاولية فى الحى', 'الإِسْعَافَات الأولية في الحي'],
    ['مدرسه', 'المدرسة'],
    ['مستشفي', 'مستشفى'],
    ['امن', 'آمن'],
    ['شكرا', 'شُكْـــراً'],
    ['مسئولية', 'المسؤولية'],
    ['شئون', 'شؤون'],
    ['شئ', 'شيء'],
    ['قرائة', 'القراءة'],
    ['عايلة', 'عائلتي'],
    ['اصدقا', 'الأصدقاء'],
    ['أصدقاء', 'أصدقائي'],
    ['أصدقاء', 'أصدقاؤك'],
    ['کتابی', 'كتابي'],
    ['حلقة', 'ﺣﻠﻘﺔ'],
    ['2027', '٢٠٢٧'],
    ['امتحان', 'الامتحانات'],
    ['حلقات', 'حلقتنا'],
    ['ورشة', 'ورشات'],
    ['اعتداء', 'الاعتداءات'],
    ['متطوعون', 'للمتطوعات'],
    ['مشارك', 'المشاركة'],
    ['الصحة النفسية', 'صحتك النفسيه'],
    ['صحتي', 'الصحة'],
    ['صديق', 'لصديقتي'],
    ['بيت', 'ببيتي'],
    ['حق', 'حقك'],
    ['أم', 'أمي'],
    ['توتر وقلق', 'القلق والتوتر'],
    ['دعم', 'ولدعم'],
    ['بمدرسة', 'مدرستي'],
    ['التزام', 'بالالتزام'],
    ['الألعاب', 'ألعاب'],
    ['لغة', 'للغة'],
    ['للاجئين', 'اللاجئين'],
    ['والدي', 'الوالد'],
    ['البالغين', 'بالغين'],
    ['القلق من الامتحان', 'قلق الامتحانات'],
    ['صديق', 'أصدقائي'],
    ['الأصدقاء', 'صديقتي'],
    ['مشاكل', 'مشكلتي'],
    ['قصتي', 'القصص'],
    ['المدارس', 'بالمدرسة'],
    ['اسئلة', 'سؤال'],
    ['children', 'a child'],
    ['the quiz', 'Quizzes'],
    ['felt anxious', 'feeling anxiety'],
    ['zoom', 'عبر الـZoom'],
    ['stories', 'story'],
    ['bullied', 'Bullying'],
    ['volunteer', 'volunteering'],
    ['apply', 'applied'],
    ['friend', 'friend’s'],
    ['stress', 'stressful'],
    ['CAFE', 'café'],
    ['self harm', 'self-harm'],
    ['the exams', 'an exam'],
    ['behavior', 'behaviours'],
    ['organize', 'organising'],
    ['center', 'centres'],
    ['program', 'programme'],
    ['exercise', 'exercising'],
  ])('%s finds %s', async (query, body) => {
    expect(await isFound(query, body)).toBe(true);
  });

  test.each([
    ['لقاء', 'بقاء'],
    ['والدي', 'لديك'],
    ['عمل', 'علم'],
    ['بحر', 'حر'],
    ['انتهاك', 'انتهى'],
    ['صحة', 'صحيفة'],
    ['وقت', 'وقف'],
    ['art', 'party'],
    ['sleep exams', 'sleep'],
    ['sleep امتحان', 'sleep'],
    ['example', '[link](https://example.org)'],
  ])('%s does not find %s', async (query, body) => {
    expect(await isFound(query, body)).toBe(false);
  });
});

test.each(['', '؟!', 'the', 'في', "' & | ! ( :* \\", '\u0000', '#0'])(
  'finds nothing for %j',
  async q => {
    await createArticle(backend, {
      body: 'the في',
      publishedAt: '1970-01-02T00:00:00Z',
    });
    expect(await findIds(q)).toEqual([]);
  },
);

test.each([
  ['one Latin word', 'a'.repeat(50_000)],
  ['one Arabic word', 'ب'.repeat(50_000)],
  ['ligatures', 'ﷺ'.repeat(50_000)],
])(
  'indexes the title of an article whose body is %s at the size limit',
  async (_name, body) => {
    const {id} = await createArticle(backend, {title: 'Kite', body});
    expect(await findIds('kite')).toEqual([id]);
  },
);

test('pages newest first across years and equal times', async () => {
  const days = [
    '2024-06-02',
    '2024-06-01',
    '2024-06-01',
    '2024-06-01',
    '2023-01-01',
    '2015-01-01',
    '1969-01-01',
  ];
  for (const day of days) {
    await createArticle(backend, {
      title: 'Kite',
      publishedAt: `${day}T00:00:00.123Z`,
    });
  }
  const results = [];
  let cursor;
  do {
    const {items, nextCursor} = await sendSearch('kite', {limit: 2, cursor});
    results.push(...items);
    cursor = nextCursor;
  } while (cursor);
  expect(results.map(({article}) => article.publishedAt.slice(0, 10))).toEqual(
    days,
  );
  expect(new Set(results.map(({id}) => id)).size).toBe(days.length);
});

test('does not let a scheduled post or a draft show through the cursor', async () => {
  await createArticle(backend, {
    title: 'Kite',
    publishedAt: new Date(Date.now() + 600_000).toISOString(),
  });
  await createArticle(backend, {title: 'Kite', status: 'draft'});
  const {id} = await createArticle(backend, {title: 'Kite'});
  expect(await sendSearch('kite', {limit: 1})).toMatchObject({
    items: [{id}],
    nextCursor: null,
  });
});

test('follows an edit of an article', async () => {
  const article = await createArticle(backend, {title: 'Kite'});
  await updateArticle(backend, article, {title: 'Boat'});
  expect([await findIds('kite'), await findIds('boat')]).toEqual([
    [],
    [article.id],
  ]);
});

describe('stories', () => {
  const createKiteStory = overrides =>
    createApprovedStory(backend, {author, title: 'Kite', ...overrides});

  test('are found beside posts', async () => {
    await createArticle(backend, {
      title: 'Kite',
      publishedAt: '2024-01-01T00:00:00Z',
    });
    await createKiteStory();
    expect((await sendSearch('kite')).items).toMatchObject([
      {
        type: 'story',
        title: 'Kite',
        excerpt: STORY_BODY,
        story: {body: STORY_BODY},
      },
      {type: 'post'},
    ]);
  });

  test('show no preview behind a content note', async () => {
    await createKiteStory({contentNote: 'grief'});
    expect((await sendSearch('kite')).items).toMatchObject([
      {title: null, excerpt: ''},
    ]);
  });

  test('are not found while pending', async () => {
    await author.call('createStory', {
      body: buildStory(backend, {title: 'Kite'}),
    });
    expect(await findIds('kite')).toEqual([]);
  });

  test.each([
    [
      'edited',
      story =>
        author.call('updateStory', {
          params: story,
          body: {body: `${STORY_BODY} More.`},
        }),
    ],
    ['deleted', story => author.call('deleteStory', {params: story})],
    [
      'rejected',
      story =>
        decideStory(backend, story, {
          status: 'rejected',
          reason: 'identifying',
        }),
    ],
  ])('leave the index when %s', async (_name, withdrawStory) => {
    await withdrawStory(await createKiteStory());
    expect(await findIds('kite')).toEqual([]);
    expect(await backend.context.database.$count(searchDocuments)).toBe(0);
  });

  test('cannot remove an article from the index by taking its id', async () => {
    const {id} = await createArticle(backend, {title: 'Kite'});
    await author.send('createStory', {body: buildStory(backend, {id})});
    await author.send('deleteStory', {params: {id}});
    expect(await findIds('kite')).toEqual([id]);
  });
});
