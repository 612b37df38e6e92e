import {
  detectLanguage,
  getParagraphLanguage,
  type Language,
} from '@halqa/contract';

const DIRECTION_MARKS = {ar: '\u200F', en: '\u200E'};
const FIRST_LETTER = /[A-Za-z\u00C0-\u024F\u0621-\u064A\u066E-\u06D3]/;

/**
 * Phones take a paragraph's direction from its first letter. Returns the mark
 * that overrides this, or an empty string when no override is needed.
 */
export function getDirectionPrefix(
  paragraph: string,
  itemLanguage: Language,
): string {
  const language = getParagraphLanguage(paragraph, itemLanguage);
  const firstLetter = FIRST_LETTER.exec(paragraph)?.[0];
  return firstLetter && detectLanguage(firstLetter, language) !== language
    ? DIRECTION_MARKS[language]
    : '';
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

/** Keeps groups of digits, as in a phone number, in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u202A${text}\u202C`;
}
