// Every pattern here applies to a folded word (see foldText), where ة is ه.
type Rewrite = [pattern: RegExp, replacement: string];

// The forms of "parent" and "adult" only look as if they start with an article.
const ARTICLE_EXCEPTIONS =
  /والد(?:[تي]?(?:[هيك]|ها|هم|نا)|ين|ان)|بالغ(?:ه|ين|ون|ات)/;
const DEFINITE_ARTICLE = new RegExp(
  `^(?!(?:${ARTICLE_EXCEPTIONS.source})$)[وف]?(?:[بك]?ال|لل)(?=..)`,
);
// A stem of three letters or more, a plural or adjective ending, a pronoun.
const STEM_AND_SUFFIXES =
  /^(.{3,}?)(?:اءات|ا[ءوي]?|ي?(?:ات|ون|ين|ا)|ي|ء)?(?:ها|هم|هن|كم|نا|ه|ي)?$/;

/** Letters that may be an affix (وقلق، صحتي) or part of the word (ورشه، بيتي). */
const QUERY_REWRITES: Rewrite[] = [
  [DEFINITE_ARTICLE, ''],
  [/^و(?!ال)(?=...)/, ''],
  [/^ل(?=ل..)/, ''],
  [/^[بل](?!ال)(?=....)/, ''],
  [/^(..+)ت(?:ها|هم|هن|كم|نا|[هيك])$/, '$1ه'],
  [/^شي$/, 'شيء'],
];

/** In a query these would join unrelated words, such as لقاء and بقاء. */
const DOCUMENT_REWRITES: Rewrite[] = [
  ...QUERY_REWRITES,
  [/^[بفكل](?=...)/, ''],
  [/^(..+)[كي]$/, '$1'],
];

function removeAffixes(word: string): string {
  // A word that itself starts with ال (التزام) loses it too, and so has the
  // same stem with the article (الالتزام) as without it.
  return word.replace(/^(?:ال(?=..))+/, '').replace(STEM_AND_SUFFIXES, '$1');
}

function listStems(word: string, rewrites: Rewrite[]): string[] {
  const forms = new Set([word]);
  for (const [pattern, replacement] of rewrites) {
    for (const form of [...forms]) {
      forms.add(form.replace(pattern, replacement));
    }
  }
  return [...new Set([...forms].map(removeAffixes))];
}

/** The likeliest stem. It is always a substring of word. */
export function getArabicStem(word: string): string {
  return removeAffixes(word.replace(DEFINITE_ARTICLE, ''));
}

export function listQueryStems(word: string): string[] {
  return listStems(word, QUERY_REWRITES);
}

export function listDocumentStems(word: string): string[] {
  return listStems(word, DOCUMENT_REWRITES);
}
