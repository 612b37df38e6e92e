import {type FoldedText, getSourceText} from '../foldedText';
import {
  createAlternation,
  findMatches,
  getTextBefore,
  LETTER,
  type Match,
  WORD_END,
  WORD_START,
} from '../patterns';
import type {IdentifyingDetail, Span} from '../types';
import {
  isAmbiguousName,
  isFirstName,
  isNameParticle,
} from '../vocabulary/names';
import {isCommonWord, isOrdinaryWord} from '../vocabulary/ordinaryWords';
import {
  findNameEnd,
  isAtClauseEnd,
  isBeforeBiography,
  isBeforePunctuation,
  isProperNoun,
  isSpelledAsAli,
  readNextWord,
  type Word,
} from './personalNames';

/** The less a cue implies a name, the more evidence its isName requires. */
type IntroductionRule = {
  cuePattern: RegExp;
  isName: (folded: FoldedText, word: Word, cue: Match) => boolean;
};

const LATIN_NAME_CUE = [
  "my (?:(?:real|full|first|last|family) |nick|sur)?name(?: is|'?s| ?:)(?: actually| really| just)?",
  "(?<![a-z] )name ?:|the name's|je m'appelle",
  '(?:ana )?(?:[ie]ss?m(?:i|y|ee)|smi+y?t[iy])',
].join('|');
const ARABIC_NAME_CUE = [
  '[وف]?(?:ان[اي] )?(?:اسمي|سميتي|الاسم(?= ?:))(?: (?:الحقيقي|الكامل|الاول|الثلاثي|بالكامل))?(?: (?:هو|هي))?',
  'ان[اي] (?:بنت|بنيه|فتاه|طالبه|شاب|ولد|طالب) اسم(?:ي|ها|ه)',
].join('|');
const NICKNAME_CUE = createAlternation(`
  call me, calls me, i'm called, im called, i am called, i go by, named me
  know me as, knows me as, i'm known as, i am known as, i was named
  أدعى، أنا أدعى، ينادونني، ينادوني، بينادوني، نادوني، يسمونني، يسموني، سموني
  بيقولولي، بيقولوا لي، يقولولي، يصيحولي، كيعيطو ليا، يعيطولي
  بيندهولي، بينادولي، بنادوني، ينادولي، يناديني، تناديني، بتناديني، بيناديني
  سماني، سمتني، أسماني، أسمتني، بيدلعوني، يدلعوني، دلعي، لقبي، كنيتي
  يعرفني باسم، يعرفوني باسم، بيعرفني باسم، بيعرفوني باسم
`);
const SPEAKER_CUE = createAlternation(`
  معكم، معاكم، وياكم، أخوكم، أختكم، خوكم، ختكم، محسوبكم، محسوبتكم، صديقتكم، صديقكم
  أخوكم في الله، أختكم في الله، معكن، محبكم، محبتكم، أعرفكم بنفسي
  ma3kom, ma3akom, m3akom, ma3akum, akhokom, okhtkom
`);
const GREETING_CUE =
  "(?:hi|hey|hello)(?: everyone| all| guys| there)?[,.!]? it'?s";
const PRONOUN_CUE = createAlternation(`
  i am, i'm, im, this is, it's me, ana, أنا، آني، آنه
`);
const OPENER = createAlternation(`
  مرحبا، أهلا، هلا، سلام، عليكم، هاي، الخير، جميعا، جماعة، بالمناسبة، فكرة، المهم
`);
const CLAUSE_START = new RegExp(
  `(?:^|(?!${LETTER})[^ ]|${WORD_START}${OPENER}) ?$`,
);

const NAME_BEFORE_HERE = /\b([a-z]{2,20}) here(?= ?(?:$|[.,!\n]))/g;
const DEMONYM = /(?:an|ese|ish|i|arab)$/;

function isAtClauseStart(text: string, match: Match): boolean {
  return CLAUSE_START.test(getTextBefore(text, match.start));
}

function isNameAfterLatinCue(folded: FoldedText, word: Word): boolean {
  const nextWord = readNextWord(folded.text, word.end)?.text ?? '';
  return (
    isProperNoun(folded, word) ||
    ((isAtClauseEnd(folded.text, word) || isNameParticle(nextWord)) &&
      (isAmbiguousName(word.text) || !isOrdinaryWord(word.text)))
  );
}

/** Inside a clause, اسمي is usually an object: «نادى المعلم اسمي أمام الصف». */
function isNameAfterArabicCue(
  folded: FoldedText,
  word: Word,
  cue: Match,
): boolean {
  const {text} = folded;
  // The superlative أسمى ("noblest") folds to the same text as the cue.
  if (/^[وف]?أسمى/.test(getSourceText(folded, cue))) {
    return false;
  }
  const isSubject =
    /^[وف]?ان[اي] /.test(cue.text) || isAtClauseStart(text, cue);
  if (isAmbiguousName(word.text)) {
    return (
      isAtClauseEnd(text, word) ||
      (isSubject && (!isCommonWord(word.text) || isSpelledAsAli(folded, word)))
    );
  }
  if (
    isBeforeBiography(text, word) ||
    (isSubject && isBeforePunctuation(text, word))
  ) {
    return !isCommonWord(word.text);
  }
  return (
    isSubject &&
    !isOrdinaryWord(word.text) &&
    (!word.text.startsWith('ال') || isAtClauseEnd(text, word))
  );
}

function isNameAfterNicknameCue(folded: FoldedText, word: Word): boolean {
  return (
    isProperNoun(folded, word) ||
    (isAmbiguousName(word.text) && isAtClauseEnd(folded.text, word))
  );
}

function isNameAfterSpeakerCue(folded: FoldedText, word: Word): boolean {
  return (
    isNameAfterNicknameCue(folded, word) ||
    (!isOrdinaryWord(word.text) && isBeforeBiography(folded.text, word))
  );
}

/** "I am Jordanian" and «أنا سعيد» are not introductions. */
function isNameAfterPronoun(folded: FoldedText, word: Word): boolean {
  return (
    isBeforeBiography(folded.text, word) &&
    (isAmbiguousName(word.text) ||
      (isProperNoun(folded, word) && !DEMONYM.test(word.text)))
  );
}

function createCuePattern(cue: string): RegExp {
  return new RegExp(`${WORD_START}(?:${cue})${WORD_END}`, 'g');
}

const RULES: IntroductionRule[] = [
  {cuePattern: createCuePattern(LATIN_NAME_CUE), isName: isNameAfterLatinCue},
  {cuePattern: createCuePattern(ARABIC_NAME_CUE), isName: isNameAfterArabicCue},
  {
    cuePattern: createCuePattern(`و?${NICKNAME_CUE}|my name,`),
    isName: isNameAfterNicknameCue,
  },
  {
    cuePattern: createCuePattern(`و?${SPEAKER_CUE}`),
    isName: isNameAfterSpeakerCue,
  },
  {
    cuePattern: createCuePattern(`و?${PRONOUN_CUE}|${GREETING_CUE}`),
    isName: isNameAfterPronoun,
  },
];

function findNamesAfterCue(
  folded: FoldedText,
  {cuePattern, isName}: IntroductionRule,
): Span[] {
  return findMatches(folded.text, cuePattern).flatMap(cue => {
    const word = readNextWord(folded.text, cue.end);
    return word && (isFirstName(word.text) || isName(folded, word, cue))
      ? [{start: cue.start, end: findNameEnd(folded, word)}]
      : [];
  });
}

function findNamesBeforeCue({text}: FoldedText): Span[] {
  return findMatches(text, NAME_BEFORE_HERE).filter(
    match => isFirstName(match.groups[0] ?? '') && isAtClauseStart(text, match),
  );
}

/** Each span covers the cue and the name, so removing it leaves no fragment. */
export function findIntroductions(folded: FoldedText): IdentifyingDetail[] {
  return [
    ...RULES.flatMap(rule => findNamesAfterCue(folded, rule)),
    ...findNamesBeforeCue(folded),
  ].map(({start, end}) => ({kind: 'introduction', start, end}));
}
