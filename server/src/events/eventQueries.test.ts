import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildEventTimes,
  buildField,
  createEvent,
} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {events} from './tables';

const backend = await setUpBackend();
beforeEach(async () => {
  await backend.context.database.delete(events);
});

const ARABIC_ONLY = {title: {ar: 'لقاء الشباب'}};
const listEvents = query => backend.guest.call('listEvents', {query});

describe('the event list', () => {
  test.each([1, 2, 3, 20])(
    'pages by %i through upcoming events, then past ones',
    async limit => {
      for (const hours of [-200, 100, -1, -100, 200]) {
        await createEvent(backend, {
          title: {en: `${hours} h`},
          ...buildEventTimes(backend, hours),
        });
      }
      const titles = [];
      let cursor;
      do {
        const page = await listEvents({limit, cursor});
        titles.push(...page.items.map(event => event.title));
        cursor = page.nextCursor;
      } while (cursor);
      expect(titles).toEqual(['-1 h', '100 h', '200 h', '-100 h', '-200 h']);
    },
  );

  test('hides a draft', async () => {
    const params = await createEvent(backend, {status: 'draft'});
    expect((await listEvents()).items).toEqual([]);
    expect((await backend.guest.send('getEvent', {params})).status).toBe(404);
  });

  test('filters by status and search text for editors', async () => {
    const {id} = await createEvent(backend, {...ARABIC_ONLY, status: 'draft'});
    await createEvent(backend, ARABIC_ONLY);
    await createEvent(backend, {status: 'draft'});
    const {items} = await backend.editor.call('listEditorEvents', {
      query: {q: 'لقاء', status: 'draft'},
    });
    expect(items).toMatchObject([{id}]);
  });
});

describe('the language of events', () => {
  test.each([
    ['ar', 'تدريب الأقران', 'العمر'],
    ['en', 'Peer training', 'Age'],
  ])(
    'serves a bilingual event and its form in %s',
    async (locale, title, label) => {
      const {id} = await createEvent(backend, {
        fields: [buildField('age', {label: {ar: 'العمر', en: 'Age'}})],
      });
      expect((await listEvents({locale})).items).toMatchObject([
        {id, title, language: locale, fields: [{label}]},
      ]);
    },
  );

  test('falls back when no event has the language', async () => {
    await createEvent(backend, ARABIC_ONLY);
    expect(await listEvents({locale: 'en'})).toMatchObject({
      items: [{language: 'ar'}],
      fallback: true,
      otherLanguageCount: 0,
    });
  });

  test('counts the upcoming events that exist only in the other language', async () => {
    const {id} = await createEvent(backend);
    await createEvent(backend, ARABIC_ONLY);
    await createEvent(backend, {...ARABIC_ONLY, status: 'draft'});
    await createEvent(backend, {
      ...ARABIC_ONLY,
      ...buildEventTimes(backend, -48),
    });
    expect(await listEvents({locale: 'en'})).toMatchObject({
      items: [{id}],
      fallback: false,
      otherLanguageCount: 1,
    });
  });

  test('opens an event by id in the language that it has', async () => {
    const params = await createEvent(backend, ARABIC_ONLY);
    const event = await backend.guest.call('getEvent', {
      params,
      query: {locale: 'en'},
    });
    expect(event).toMatchObject({language: 'ar', location: 'مركز الشباب'});
  });
});
