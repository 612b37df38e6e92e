import {
  extractDocumentTerms,
  extractQueryTerms,
  foldText,
  type SearchResult,
} from '@halqa/contract';

type SearchableItem = {title: string | null; body: string};
type StemMatcher = (stem: string, queryStem: string) => boolean;

// The server leaves English to PostgreSQL. These approximate its stop words and stemmer.
const ENGLISH_STOP_WORDS = new Set(
  'a about an and are at be can do for from how i in is it me my of on or the to what when why with you your'.split(
    ' ',
  ),
);
const ENGLISH_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^(..+[^s])s$/, '$1'],
  [/^(...+)(?:ing|ed|ly|ful|ness|ment)$/, '$1'],
  [/^(...+)e$/, '$1'],
  [/^(..+)y$/, '$1i'],
  [/([a-z])\1$/, '$1'],
];
const LINK_TARGETS = /\]\([^)\s]*\)/g;

const foldedWordsByItem = new WeakMap<SearchableItem, string[]>();

function listEnglishStems(words: string[]): string[] {
  return words
    .filter(word => !ENGLISH_STOP_WORDS.has(word))
    .map(word =>
      ENGLISH_REWRITES.reduce(
        (stem, [pattern, replacement]) => stem.replace(pattern, replacement),
        word,
      ),
    );
}

function getFoldedWords(item: SearchableItem): string[] {
  let words = foldedWordsByItem.get(item);
  if (!words) {
    const text = `${item.title ?? ''} ${item.body.replace(LINK_TARGETS, ' ')}`;
    words = [...new Set(foldText(text).split(/\s+/))];
    foldedWordsByItem.set(item, words);
  }
  return words;
}

/** Stemming is slow, so it is limited to words that hold the first two letters of queryStem. */
function listCandidateStems(item: SearchableItem, queryStem: string): string[] {
  const prefix = queryStem.slice(0, 2);
  const words = getFoldedWords(item).filter(word => word.includes(prefix));
  const {english, arabic} = extractDocumentTerms(words.join(' '));
  return [...listEnglishStems(english), ...arabic];
}

/** Matches whole words as the server does. If none match, matches the start of words. */
export function searchCachedResults(
  results: SearchResult[],
  query: string,
): SearchResult[] {
  const {english, arabic} = extractQueryTerms(query);
  const stemsOfEachWord = [
    ...english.map(listEnglishStems).filter(stems => stems.length > 0),
    ...arabic,
  ];
  if (stemsOfEachWord.length === 0) {
    return [];
  }

  function filterResults(isMatch: StemMatcher) {
    return results.filter(({article, story}) => {
      const item = article ?? story;
      const hasStem = (queryStem: string) =>
        item &&
        listCandidateStems(item, queryStem).some(stem =>
          isMatch(stem, queryStem),
        );
      return stemsOfEachWord.every(stems => stems.some(hasStem));
    });
  }

  const wordMatches = filterResults((stem, queryStem) => stem === queryStem);
  return wordMatches.length > 0
    ? wordMatches
    : filterResults((stem, queryStem) => stem.startsWith(queryStem));
}
