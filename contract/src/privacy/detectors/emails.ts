import type {FoldedText} from '../foldedText';
import {
  createAlternation,
  findMatches,
  getTrailingGroupSpan,
  WORD_END,
} from '../patterns';
import type {IdentifyingDetail} from '../types';

const PROVIDER = createAlternation(`
  gmail, hotmail, outlook, yahoo, icloud, protonmail
  جيميل، جميل، هوتميل، ياهو، أوتلوك
`);
const COMMON_SUFFIX = createAlternation(`
  com, org, net, edu, gov, fr
  كوم، أورغ، أورج، نت
`);
const AT_SIGN = '(?: ?@ ?| ?[([{] ?(?:at|@) ?[)\\]}] ?)';
const AT_WORD = ' (?:at|ات) ';
const DOT_WORD = '(?: (?:dot|دوت|نقطه) | ?[([{] ?(?:dot|\\.) ?[)\\]}] ?)';
const ANY_DOT = `(?:${DOT_WORD}| ?\\. ?)`;
const LABEL = '[a-z0-9-]{1,63}';
const LOCAL_PART = `(?<![\\w%+-])\\w[\\w.%+-]{0,63}(?:(?:${DOT_WORD}| underscore )\\w{1,30}){0,2}`;

const DOMAIN_FORMS = [
  `@${LABEL}(?:\\.${LABEL}){0,3}\\.[a-z]{2,24}`,
  `(?:${AT_SIGN}|${AT_WORD})${PROVIDER}(?:${ANY_DOT}|[ ,])${COMMON_SUFFIX}`,
  `${AT_SIGN}(?:${LABEL}${ANY_DOT}){1,3}${COMMON_SUFFIX}`,
  // With a literal dot, "I looked at example.org" would be an address.
  `${AT_WORD}(?:${LABEL}${DOT_WORD}){1,3}${COMMON_SUFFIX}`,
  `${AT_SIGN}${PROVIDER}`,
];
const EMAIL = new RegExp(
  `${LOCAL_PART}(?:${DOMAIN_FORMS.join('|')})${WORD_END}`,
  'g',
);

// After "my email is", "at" is enough even with a literal dot.
const ANNOUNCED_EMAIL = new RegExp(
  `(?:mail(?: is| me)?|ايميلي|بريدي)[ :]{1,3}(?!me )(${LOCAL_PART}${AT_WORD}(?:${LABEL}${ANY_DOT}){1,3}${COMMON_SUFFIX})${WORD_END}`,
  'g',
);

// "My gmail is sample.name" gives the whole address; "my gmail is full" does not.
const PROVIDER_ACCOUNT = new RegExp(
  `${PROVIDER}(?: is|ي| تبعي| بتاعي| حقي)?[ :]{1,3}([a-z]{1,30}(?:[\\d_]|\\.\\w)(?:\\.?\\w){0,30})`,
  'g',
);

export function findEmails({text}: FoldedText): IdentifyingDetail[] {
  return [
    ...findMatches(text, EMAIL),
    ...findMatches(text, ANNOUNCED_EMAIL).map(getTrailingGroupSpan),
    ...findMatches(text, PROVIDER_ACCOUNT).map(getTrailingGroupSpan),
  ].map(({start, end}) => ({kind: 'email', start, end}));
}
