import {apiErrors} from '@halqa/contract';
import {createI18n} from '../createI18n';
import {describeErrorCode} from '../errorText';
import {ar, en} from '.';

const PLURAL_FORMS = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

/** Each key with its placeholders, but count, which a plural form may spell out. */
function listSignatures(messages) {
  const signatures = listMessages(messages).map(([key, text]) => {
    const placeholders = new Set(text.match(/{{(?!count})\w+}}/g));
    return [key.replace(PLURAL_SUFFIX, '_'), ...[...placeholders].sort()].join(
      ' ',
    );
  });
  return [...new Set(signatures)].sort();
}

test('English and Arabic have the same keys and placeholders', () => {
  expect(listSignatures(ar)).toEqual(listSignatures(en));
});

describe.each([
  ['en', en],
  ['ar', ar],
])('%s', (language, messages) => {
  test('every plural message has every form', () => {
    const keys = listMessages(messages).map(([key]) => key);
    const missingKeys = keys
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key =>
        PLURAL_FORMS[language].map(form =>
          key.replace(PLURAL_SUFFIX, `_${form}`),
        ),
      )
      .filter(key => !keys.includes(key));
    expect(missingKeys).toEqual([]);
  });

  test('every error code of the contract has a message', () => {
    expect(
      Object.keys(apiErrors).filter(code => !messages.errors[code]),
    ).toEqual([]);
  });

  test('every placeholder of an error message is a limit', () => {
    const t = createI18n().getFixedT(language);
    const texts = Object.keys(messages.errors).map(code =>
      describeErrorCode(t, code),
    );
    expect(texts.filter(text => text.includes('{{'))).toEqual([]);
  });
});
