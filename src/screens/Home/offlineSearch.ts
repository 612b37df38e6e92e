import {extractSearchTerms, type SearchResult} from '@halqa/contract';

const ENGLISH_SUFFIX = /^([a-z]{3,}?)(ing|ies|ed|es|s|e|y)$/;

const foldedTexts = new WeakMap<object, string>();

function getFoldedText(item: {title: string | null; body: string}): string {
  const text =
    foldedTexts.get(item) ??
    extractSearchTerms(`${item.title ?? ''} ${item.body}`).join(' ');
  foldedTexts.set(item, text);
  return text;
}

/** Matches parts of words, which stands in for the server's stemming. */
export function searchCachedResults(
  results: SearchResult[],
  query: string,
): SearchResult[] {
  const stems = extractSearchTerms(query).map(term =>
    term.replace(ENGLISH_SUFFIX, '$1'),
  );
  return results.filter(({article, story}) => {
    const item = article ?? story;
    return (
      item &&
      stems.length > 0 &&
      stems.every(stem => getFoldedText(item).includes(stem))
    );
  });
}
