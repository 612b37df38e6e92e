import type {FoldedText} from '../foldedText';
import {
  ARABIC_LETTER,
  createAlternation,
  findMatches,
  getTextAfter,
  getTextBefore,
  getTrailingGroupSpan,
  type Match,
  WORD_END,
  WORD_START,
} from '../patterns';
import type {IdentifyingDetail, Span} from '../types';
import {isFirstName} from '../vocabulary/names';
import {isOrdinaryWord} from '../vocabulary/ordinaryWords';
import {ARABIC_PLATFORM, LATIN_PLATFORM} from '../vocabulary/platforms';
import {findNameEnd, readNextWord} from './personalNames';

const CONNECTOR = createAlternation(`
  is, it's, its, 's, at, as, under, name, account, handle, id, page, channel, i'm
  هو، هي، اسمه، اسمها، باسم، تبعي، بتاعي، حقي، مالي، مالتي، ديالي، الخاص بي
`);
const PLATFORM = `(?:${LATIN_PLATFORM}|و?(?:[بعف]?ال|لل|[بف])?${ARABIC_PLATFORM}ي?)`;
// The surrogate range admits an emoji between the platform and the username.
const SEPARATOR = '[\\s,،:="«“(>\\uD800-\\uDFFF-]{1,6}';
const USERNAME = '\\w(?:[\\w.-]{0,30}\\w)?(?:#\\d{4})?';

const MENTION = new RegExp(
  `(?<!\\w)@(?:${USERNAME}|${ARABIC_LETTER}(?:${ARABIC_LETTER}|\\w){1,30})`,
  'g',
);
const REDDIT_USERNAME = new RegExp(`(?<![\\w/])u/(?=\\w{3})${USERNAME}`, 'g');
const PLATFORM_USERNAME = new RegExp(
  `${WORD_START}(${PLATFORM}${WORD_END}(?:,? ?${CONNECTOR}${WORD_END}){0,3}${SEPARATOR})(?!${LATIN_PLATFORM}\\b)(${USERNAME})`,
  'g',
);
const USERNAME_BEFORE_PLATFORM = new RegExp(
  `(?<![\\w.-])${USERNAME}(?= (?:on|علي|ع|في) ${PLATFORM}${WORD_END})`,
  'g',
);
const PROFILE_NAME_CUE = new RegExp(
  `${WORD_START}و?(?:اسمي (?:(?:علي|ع|في) )?${PLATFORM}(?: هو)?|${PLATFORM} (?:باسم|اسمه|اسمها))${WORD_END}`,
  'g',
);
// "@" also abbreviates "at".
const AT_ABBREVIATION =
  /^@(?:home|work|school|uni|night|least|all|everyone|[a-z]|[\d.-]{1,5}(?:[ap]m)?)$/;
const QUANTITY = /^[\d.-]+(?:[ap]m|[kmhpsx]|hrs?|mins?|st|nd|rd|th)?$/;
const CLAUSE_END =
  /^ ?(?:$|[^a-z0-9 '-]|(?:if|and my|add me|follow me|dm me)\b)/;
const OWNER = /\b(?:my|his|her|our) $/;
const ENDS_WITH_COPULA = /(?:\bis|'s|\bas)\W+$/;
const ARABIC_OWNER = new RegExp(
  `${ARABIC_PLATFORM}ي|${createAlternation(`
    حسابي، يوزر، معرفي، قناتي، صفحتي، اسم المستخدم، تبعي، بتاعي، حقي، مالي، مالتي
    ديالي، ضيفوني، أضيفوني، ضيفني، تابعوني، راسلوني، كلموني
  `)}`,
);

function hasUsernameSyntax(word: string): boolean {
  // An ordinary word beside a single dot is a sentence boundary with no space.
  return (
    /[\d_]|\w\.\w{2,}\.\w/.test(word) ||
    (word.includes('.') && !word.split('.').some(isOrdinaryWord))
  );
}

function isUsername(text: string, {groups, start, end}: Match): boolean {
  const [cue = '', word = ''] = groups;
  if (word.length < 3 || QUANTITY.test(word)) {
    return false;
  }
  if (hasUsernameSyntax(word)) {
    return true;
  }
  const before = getTextBefore(text, start);
  const isDeclared =
    ARABIC_OWNER.test(before + cue) ||
    /[:=]/.test(cue) ||
    (OWNER.test(before) && ENDS_WITH_COPULA.test(cue));
  return (
    isDeclared &&
    !word.split(/[.-]/).some(isOrdinaryWord) &&
    CLAUSE_END.test(getTextAfter(text, end))
  );
}

/** A profile can be named in ordinary words: «اسمي على الفيس سارة». */
function findProfileNames(folded: FoldedText): Span[] {
  return findMatches(folded.text, PROFILE_NAME_CUE).flatMap(cue => {
    const word = readNextWord(folded.text, cue.end);
    return word && (isFirstName(word.text) || !isOrdinaryWord(word.text))
      ? [{start: word.start, end: findNameEnd(folded, word)}]
      : [];
  });
}

export function findHandles(folded: FoldedText): IdentifyingDetail[] {
  const {text} = folded;
  return [
    ...findMatches(text, MENTION).filter(
      match => !AT_ABBREVIATION.test(match.text),
    ),
    ...findMatches(text, REDDIT_USERNAME),
    ...findMatches(text, PLATFORM_USERNAME)
      .filter(match => isUsername(text, match))
      .map(getTrailingGroupSpan),
    ...findMatches(text, USERNAME_BEFORE_PLATFORM).filter(
      match => hasUsernameSyntax(match.text) && !QUANTITY.test(match.text),
    ),
    ...findProfileNames(folded),
  ].map(({start, end}) => ({kind: 'handle', start, end}));
}
