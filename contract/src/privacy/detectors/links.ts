import {type FoldedText, isTitleCase} from '../foldedText';
import {
  createAlternation,
  findMatches,
  type Match,
  parseTerms,
} from '../patterns';
import type {IdentifyingDetail} from '../types';

const UNAMBIGUOUS_SUFFIXES = `
  com, org, edu, gov, io, xyz, biz, ae, bh, dz, fr, iq, jo, kw, lb, ly, qa, sa
  sd, sy, tn, tr, uk
`;
// These can start a sentence after a full stop with no space: "tax.Net pay".
const LOWER_CASE_SUFFIXES =
  'net, info, app, blog, site, shop, dev, co, eg, ps, ma, om, ye';
// These often do, even in lower case: "home.me and my sister".
const PATH_ONLY_SUFFIXES =
  'me, be, to, ee, gg, gl, tv, bio, link, page, live, online, store';
const unambiguousSuffixes = new Set(parseTerms(UNAMBIGUOUS_SUFFIXES));
const lowerCaseSuffixes = new Set(parseTerms(LOWER_CASE_SUFFIXES));

const SUFFIX = createAlternation(
  [UNAMBIGUOUS_SUFFIXES, LOWER_CASE_SUFFIXES, PATH_ONLY_SUFFIXES].join(),
);
// The last character excludes the punctuation of the surrounding sentence.
const URL_TAIL = `[^\\s<>"«»“”،؛]{0,500}[^\\s<>"«»“”،؛؟.,;:!?')\\]]`;
const EXPLICIT_URL = new RegExp(
  `(?:https?://|\\bwww\\.|\\b(?:t|wa) ?\\. ?me ?/ ?)${URL_TAIL}`,
  'g',
);
const BARE_DOMAIN = new RegExp(
  `(?<![\\w-])(?:[\\w-]{1,63}\\.){1,4}(${SUFFIX})\\b(/${URL_TAIL})?`,
  'g',
);
const SPELLED_DOMAIN =
  /\b(?!(?:the|an?) )[a-z0-9-]{2,63}(?: dot | دوت | \. | ?[([](?:dot|\.)[)\]] ?)(?:(?:com|org|net)\b|كوم)/g;

function isDomain(folded: FoldedText, {groups, end}: Match): boolean {
  const [suffix = '', path] = groups;
  if (path || unambiguousSuffixes.has(suffix)) {
    return true;
  }
  return (
    lowerCaseSuffixes.has(suffix) &&
    !isTitleCase(folded, {start: end - suffix.length, end})
  );
}

export function findLinks(folded: FoldedText): IdentifyingDetail[] {
  return [
    ...findMatches(folded.text, EXPLICIT_URL),
    ...findMatches(folded.text, SPELLED_DOMAIN),
    ...findMatches(folded.text, BARE_DOMAIN).filter(match =>
      isDomain(folded, match),
    ),
  ].map(({start, end}) => ({kind: 'link', start, end}));
}
