import type {FoldedText} from '../foldedText';
import {
  ARABIC_LETTER,
  createAlternation,
  findMatches,
  getTextAfter,
  getTextBefore,
  type Match,
  WORD_END,
  WORD_START,
} from '../patterns';
import type {IdentifyingDetail, Span} from '../types';
import {isOrdinaryWord} from '../vocabulary/ordinaryWords';

const LATIN_PLATFORM = createAlternation(`
  instagram, insta, ig, snapchat, snap, sc, tiktok, tik tok, telegram, twitter
  facebook, fb, messenger, discord, whatsapp, youtube, reddit, on x
  username, user name, my handle, gamertag
`);
const ARABIC_PLATFORM = createAlternation(`
  إنستا، إنستغرام، إنستجرام، إنستقرام، إنستاغرام، إنستاجرام، إنسطا
  سناب، سناب شات، سنابشات، تيك توك، تيكتوك، تويتر، ديسكورد، يوتيوب
  تلغرام، تلجرام، تلقرام، تليغرام، تليجرام، تيليغرام، تيليجرام، تيليقرام، تلي
  فيس، فيسبوك، فيس بوك، فايسبوك، ماسنجر، واتس، واتساب
  يوزر، حسابي، أكونت، معرفي، قناتي، صفحتي، اسم المستخدم
`);
const CONNECTOR = createAlternation(`
  is, it's, its, 's, at, as, under, name, account, handle, id, page, channel, i'm
  هو، هي، اسمه، اسمها، باسم، تبعي، بتاعي، حقي، مالي، مالتي، ديالي، الخاص بي
`);
const PLATFORM = `(?:${LATIN_PLATFORM}|و?(?:[بع]?ال|لل|ب)?${ARABIC_PLATFORM}ي?)`;
const USERNAME = '\\w(?:[\\w.-]{0,30}\\w)?(?:#\\d{4})?';

const MENTION = new RegExp(
  `(?<!\\w)@(?:${USERNAME}|${ARABIC_LETTER}(?:${ARABIC_LETTER}|\\w){1,30})`,
  'g',
);
const PLATFORM_USERNAME = new RegExp(
  `${WORD_START}(${PLATFORM}${WORD_END}(?:,? ?${CONNECTOR}${WORD_END}){0,3}[\\s:="«“(>-]{1,4})(?!${LATIN_PLATFORM}\\b)(${USERNAME})`,
  'g',
);
// "@" also abbreviates "at".
const AT_ABBREVIATION =
  /^@(?:home|work|school|uni|night|least|all|everyone|[a-z]|[\d.-]{1,5}(?:[ap]m)?)$/;
const QUANTITY = /^[\d.-]+(?:[ap]m|k|m|h|x|hrs?|mins?|st|nd|rd|th)?$/;
const CLAUSE_END =
  /^ ?(?:$|[^a-z0-9 '-]|(?:if|and my|add me|follow me|dm me)\b)/;
const OWNER = /\b(?:my|his|her|our) $/;
const ENDS_WITH_COPULA = /(?:\bis|'s|\bas)\W+$/;
const HAS_ARABIC = new RegExp(ARABIC_LETTER);

function hasUsernameSyntax(word: string): boolean {
  // An ordinary word beside a dot is a sentence boundary with no space.
  return (
    /[\d_]/.test(word) ||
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
  const isDeclared =
    HAS_ARABIC.test(cue) ||
    /[:=]/.test(cue) ||
    (OWNER.test(getTextBefore(text, start)) && ENDS_WITH_COPULA.test(cue));
  return (
    isDeclared &&
    !word.split(/[.-]/).some(isOrdinaryWord) &&
    CLAUSE_END.test(getTextAfter(text, end))
  );
}

function getUsernameSpan({groups: [, username = ''], end}: Match): Span {
  return {start: end - username.length, end};
}

export function findHandles({text}: FoldedText): IdentifyingDetail[] {
  return [
    ...findMatches(text, MENTION).filter(
      match => !AT_ABBREVIATION.test(match.text),
    ),
    ...findMatches(text, PLATFORM_USERNAME)
      .filter(match => isUsername(text, match))
      .map(getUsernameSpan),
  ].map(({start, end}) => ({kind: 'handle', start, end}));
}
