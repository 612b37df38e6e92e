export const languages = ['ar', 'en'] as const;
export type Language = (typeof languages)[number];
export type Direction = 'ltr' | 'rtl';

/** One text in either language or both. */
export type LocalizedText = {ar?: string; en?: string};

const ARABIC_LETTERS =
  /[\u0621-\u063F\u0641-\u064A\u066E-\u06D3\u0750-\u077F\uFB50-\uFDFB\uFE80-\uFEFC]/g;
const LATIN_LETTERS = /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/g;

export function getOtherLanguage(language: Language): Language {
  return language === 'ar' ? 'en' : 'ar';
}

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

function countLetters(text: string): Record<Language, number> {
  return {
    ar: text.match(ARABIC_LETTERS)?.length ?? 0,
    en: text.match(LATIN_LETTERS)?.length ?? 0,
  };
}

/** The language of the script that most letters are in; tieLanguage on a tie. */
export function detectLanguage(text: string, tieLanguage: Language): Language {
  const counts = countLetters(text);
  const otherLanguage = getOtherLanguage(tieLanguage);
  return counts[otherLanguage] > counts[tieLanguage]
    ? otherLanguage
    : tieLanguage;
}

/** A paragraph follows its item, unless it is wholly in the other script. */
export function getParagraphLanguage(
  paragraph: string,
  itemLanguage: Language,
): Language {
  const hasLetters = {
    ar: paragraph.search(ARABIC_LETTERS) >= 0,
    en: paragraph.search(LATIN_LETTERS) >= 0,
  };
  const otherLanguage = getOtherLanguage(itemLanguage);
  return hasLetters[otherLanguage] && !hasLetters[itemLanguage]
    ? otherLanguage
    : itemLanguage;
}

export function selectTextLanguage(
  text: LocalizedText,
  preferredLanguage: Language,
): Language {
  return text[preferredLanguage]
    ? preferredLanguage
    : getOtherLanguage(preferredLanguage);
}

export function selectText(
  text: LocalizedText,
  preferredLanguage: Language,
): string {
  return text[selectTextLanguage(text, preferredLanguage)] ?? '';
}

/** Adding or removing a translation leaves a text the same. */
export function isSameText(
  first: LocalizedText,
  second: LocalizedText,
): boolean {
  const sharedLanguages = languages.filter(
    language => first[language] && second[language],
  );
  return (
    sharedLanguages.length > 0 &&
    sharedLanguages.every(language => first[language] === second[language])
  );
}
