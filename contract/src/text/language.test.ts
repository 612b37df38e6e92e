import {expect, test} from 'vitest';
import {
  detectLanguage,
  getDirection,
  getParagraphLanguage,
  isSameText,
  selectText,
} from './language';

const ZOOM_SENTENCE = 'Zoom هو مكان ورشة اليوم (الساعة 5).';

test.each([
  [ZOOM_SENTENCE, 'en', 'ar'],
  [ZOOM_SENTENCE, 'ar', 'ar'],
  ['حلقة is where I found friends', 'ar', 'en'],
  ['١٢٣٤٥٦ ok', 'ar', 'en'],
  ['لَـــــــا yes', 'ar', 'en'],
  ['ﺣﻠﻘﺔ', 'en', 'ar'],
  ['123 😀', 'ar', 'ar'],
  ['123 😀', 'en', 'en'],
])('detectLanguage(%j, %s) is %s', (text, tieLanguage, expected) => {
  expect(detectLanguage(text, tieLanguage)).toBe(expected);
});

test.each([
  [ZOOM_SENTENCE, 'ar', 'rtl'],
  ['Microsoft Teams أو Google Meet', 'ar', 'rtl'],
  ['حلقة means circle.', 'en', 'ltr'],
  ['You are not alone.', 'ar', 'ltr'],
  ['لست وحدك (5).', 'en', 'rtl'],
  ['2027 😀', 'ar', 'rtl'],
])(
  'the paragraph %j of an item in %s runs %s',
  (paragraph, itemLanguage, expected) => {
    expect(getDirection(getParagraphLanguage(paragraph, itemLanguage))).toBe(
      expected,
    );
  },
);

test.each([
  [{ar: 'حلقة', en: 'Circle'}, 'حلقة'],
  [{en: 'Circle'}, 'Circle'],
  [{ar: '', en: 'Circle'}, 'Circle'],
  [{}, ''],
])('selectText(%j) in Arabic is %j', (text, expected) => {
  expect(selectText(text, 'ar')).toBe(expected);
});

test.each([
  [{en: 'Age'}, {en: 'Age', ar: 'العمر'}, true],
  [{en: 'Age', ar: 'السن'}, {en: 'Age', ar: 'العمر'}, false],
  [{en: 'Age'}, {ar: 'العمر'}, false],
])('isSameText(%j, %j) is %s', (first, second, expected) => {
  expect(isSameText(first, second)).toBe(expected);
});
