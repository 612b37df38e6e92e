import {expect, test} from 'vitest';
import {setUpBackend} from '../../../test/support/setUpBackend';

const backend = await setUpBackend();
const {guest, editor} = backend;

const params = {name: 'help'};

async function saveHelpPage(overrides) {
  const {version} = await editor.call('getEditorPage', {params});
  return editor.send('updatePage', {
    params,
    body: {body: {}, version, ...overrides},
  });
}
const savePhone = phone =>
  saveHelpPage({contacts: [{name: {en: 'Helpline'}, details: {}, phone}]});

test('serves an empty page before an editor has written it', async () => {
  expect(
    await guest.call('getPage', {
      params: {name: 'about'},
      query: {locale: 'ar'},
    }),
  ).toEqual({
    name: 'about',
    body: '',
    language: 'ar',
    contacts: [],
  });
});

test('falls back to the other language for each text separately', async () => {
  await saveHelpPage({
    body: {en: 'Call us'},
    contacts: [
      {
        name: {en: 'Helpline', ar: 'خط المساعدة'},
        details: {en: 'All day'},
        phone: '110',
      },
    ],
  });
  expect(
    await guest.call('getPage', {params, query: {locale: 'ar'}}),
  ).toMatchObject({
    body: 'Call us',
    language: 'en',
    contacts: [{name: 'خط المساعدة', details: 'All day', phone: '110'}],
  });
});

test.each([
  ['١١٠', '110'],
  ['\u202A+962 6 500\u20110000\u202C', '+962 6 500-0000'],
  ['*123#', '*123#'],
  ['*123*1#', '*123*1#'],
  ['19', '19'],
  ['(06) 500 0000', '(06) 500 0000'],
])('stores the phone number %j as %j', async (phone, expected) => {
  expect((await savePhone(phone)).body).toMatchObject({
    contacts: [{phone: expected}],
  });
});

test.each(['', '1', 'call us', '110;ext=1', 'https://example.org'])(
  'refuses the phone number %j',
  async phone => {
    expect((await savePhone(phone)).body.error.fields).toEqual({
      'contacts.0.phone': {code: 'invalidPhone'},
    });
  },
);

test('refuses a stale version and keeps the first save', async () => {
  const {body: saved} = await saveHelpPage({body: {en: 'First'}});
  const {status} = await saveHelpPage({
    body: {en: 'Second'},
    version: saved.version - 1,
  });
  expect(status).toBe(409);
  expect(await editor.call('getEditorPage', {params})).toEqual(saved);
});
