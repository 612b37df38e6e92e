import type {FoldedText} from '../foldedText';
import {
  createAlternation,
  findMatches,
  getTextAfter,
  getTextBefore,
  type Match,
  WORD_START,
} from '../patterns';
import type {IdentifyingDetail} from '../types';
import {
  hasOrdinaryFormat,
  hasQuantityContext,
  removeCalendarValues,
} from './ordinaryNumbers';

type NumberKind = 'phone' | 'idNumber';

const MIN_DIGITS_AFTER_CUE = 5;
const MIN_DIGITS_WITH_LETTERS = 6;
const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 13;

const PREFIX = /\b[a-z]{1,2}(?=\d{5})|\((?=\+?\d{1,5}\))\+?|\+ ?/;
const SEPARATOR = /[ ()/_*-]{1,3}|[.,،٫]| \. |[a-wyz](?=\d{4})/;
// Without the leading zero, "079, 000, 0000" would be a list or three clauses.
const PUNCTUATED_PHONE = /0\d{2,3}(?:[.,،] \d{3,4}){2,3}(?!\d)/;
const NUMBER = new RegExp(
  `${PUNCTUATED_PHONE.source}|(?:${PREFIX.source})?\\d(?:(?:${SEPARATOR.source})?\\d){3,200}`,
  'g',
);
const DIGITS_WITH_LETTER_O = /\b(?=o{0,2}\d)[o\d](?:[ -]?[o\d]){6,14}\b/g;
const DIALING_PREFIX = /^\(?(?:\+|0(?![.٫]\d+$))/;

const CONNECTOR = createAlternation(`
  is, was, number, no, card, me, on, at
  هو، هي، كان، الجديد، رقم، على، ع، تبعي، بتاعي، حقي، مالي، ديالي، الخاص، بي، الوطنية، الشخصية
`);

function createCuePattern(cues: string): RegExp {
  return new RegExp(
    `${WORD_START}[وف]?ب?(?:ال)?${createAlternation(cues)}(?: ${CONNECTOR}){0,3}(?:(?<=no)\\.)?[ :#=-]{0,3}$`,
  );
}

const ID_CUE = createCuePattern(`
  id, passport, iqama, cin, iban, licence, license, national number
  identity number, student number, seat number, card number, account number
  case number, file number, registration number, employee number
  هوية، هويتي، جواز، جوازي، جواز السفر، جواز سفري، إقامة، إقامتي، بطاقة، بطاقتي
  رقم الوطني، رقمي الوطني، رقم القومي، رقمي القومي، رقم المدني، رقمي المدني
  رقم الجامعي، رقمي الجامعي، رقمي الوظيفي، رقم الجلوس، رقم جلوسي، رقم القيد
  رقم الملف، رقم ملفي، رقم الحساب، رقم حسابي، سجل المدني
`);
const PHONE_CUE = createCuePattern(`
  my number, his number, her number, this number, phone number, mobile number
  tel, call, text, whatsapp, reach, contact, ra2mi, ra9mi, raqmi, nemrti
  رقمي، رقمه، رقمها، نمرتي، نمرة، هاتفي، جوالي، موبايلي، تلفوني، تليفوني
  رقم الهاتف، رقم الجوال، هذا الرقم، واتس، واتساب، اتصل، اتصلوا، كلمني، للتواصل
  كلموني، دق، دقوا، رنوا، راسلوني، تواصلوا معي، عيطو ليا
`);

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function getKindFromCue(before: string): NumberKind | null {
  if (ID_CUE.test(before)) {
    return 'idNumber';
  }
  return PHONE_CUE.test(before) ? 'phone' : null;
}

function getKindFromFormat(number: string): NumberKind | null {
  const digitCount = countDigits(number);
  if (/[a-z]/.test(number) && digitCount >= MIN_DIGITS_WITH_LETTERS) {
    return 'idNumber';
  }
  if (digitCount < MIN_PHONE_DIGITS || hasOrdinaryFormat(number)) {
    return null;
  }
  return digitCount <= MAX_PHONE_DIGITS || DIALING_PREFIX.test(number)
    ? 'phone'
    : 'idNumber';
}

function classifyNumber(text: string, match: Match): NumberKind | null {
  if (match.text.includes('+') && countDigits(match.text) > MIN_PHONE_DIGITS) {
    return 'phone';
  }
  if (countDigits(removeCalendarValues(match.text)) < MIN_DIGITS_AFTER_CUE) {
    return null;
  }
  const before = getTextBefore(text, match.start);
  const after = getTextAfter(text, match.end);
  if (
    !DIALING_PREFIX.test(match.text) &&
    hasQuantityContext(match.text, before, after)
  ) {
    return null;
  }
  return getKindFromCue(before) ?? getKindFromFormat(match.text);
}

/** Finds phone and id numbers, which differ mainly by the words before them. */
export function findNumbers({text}: FoldedText): IdentifyingDetail[] {
  const textWithZeros = text.replace(DIGITS_WITH_LETTER_O, digits =>
    digits.replace(/o/g, '0'),
  );
  return findMatches(textWithZeros, NUMBER).flatMap(match => {
    const kind = classifyNumber(text, match);
    return kind ? [{kind, start: match.start, end: match.end}] : [];
  });
}
