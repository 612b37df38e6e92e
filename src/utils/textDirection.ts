import {
  detectLanguage,
  getOtherLanguage,
  getParagraphLanguage,
  type Language,
} from '@halqa/contract';

const DIRECTION_MARKS = {ar: '\u200F', en: '\u200E'};
const ISOLATE_STARTS = {ar: '\u2067', en: '\u2066'};
const ISOLATE_END = '\u2069';
const ISOLATED_TEXT = /[\u2066\u2067][^\u2069]*\u2069/g;
const FIRST_LETTER = /[A-Za-z\u00C0-\u024F\u0621-\u064A\u066E-\u06D3]/;
// One number, score or phone number, which reads left to right in both languages.
const NUMBER = /^[\d\s+().,:/%-]*$/;

export function hasLetters(text: string, language: Language): boolean {
  return (
    FIRST_LETTER.test(text) && getParagraphLanguage(text, language) === language
  );
}

/** The bidirectional algorithm's choice: the first letter outside an isolate, else left to right. */
function getImplicitLanguage(paragraph: string): Language {
  const firstLetter = FIRST_LETTER.exec(paragraph.replace(ISOLATED_TEXT, ''));
  return detectLanguage(firstLetter?.[0] ?? '', 'en');
}

/** The mark that gives paragraph its direction, or an empty string when it needs none. */
export function getDirectionPrefix(
  paragraph: string,
  itemLanguage: Language,
): string {
  const language = getParagraphLanguage(paragraph, itemLanguage);
  return getImplicitLanguage(paragraph) === language || NUMBER.test(paragraph)
    ? ''
    : DIRECTION_MARKS[language];
}

export function addDirectionMarks(
  text: string,
  itemLanguage: Language,
): string {
  return text.replace(
    /^.+$/gm,
    paragraph => getDirectionPrefix(paragraph, itemLanguage) + paragraph,
  );
}

/** Lays text out in its own direction, without reordering the text around it. */
export function isolateText(text: string): string {
  return ISOLATE_STARTS[detectLanguage(text, 'en')] + text + ISOLATE_END;
}

/** Isolates a value that has letters of the script that its sentence is not in. */
export function isolateOtherScript(
  value: string,
  sentenceLanguage: Language,
): string {
  return hasLetters(value, getOtherLanguage(sentenceLanguage))
    ? isolateText(value)
    : value;
}

/** Keeps groups of digits, as in a phone number, in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return ISOLATE_STARTS.en + text + ISOLATE_END;
}
