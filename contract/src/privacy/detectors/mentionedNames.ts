import {type FoldedText, getSourceText, isTitleCase} from '../foldedText';
import {
  createAlternation,
  findMatches,
  getTextAfter,
  getTextBefore,
  LETTER,
  WORD_END,
  WORD_START,
} from '../patterns';
import type {IdentifyingDetail} from '../types';
import {isDistinctName, isFirstName, isNameParticle} from '../vocabulary/names';
import {findNameEnd, isKnownNamePart, type Word} from './personalNames';

// With its digits, so that the Arabizi word "3ali" is not read as "ali".
const WORD = new RegExp(`(?:${LETTER}|\\d)+`, 'g');
// Before a name of three letters, a prefix can spell another word: برشا.
const ATTACHED_PREFIX = /^(?:[ولب]|يا)(?=.{4})/;

const FORM_OF_ADDRESS = createAlternation(`
  ya, dear, mr, mrs, ms, miss, friend, sister, brother, cousin, named
  يا، أستاذ، الأستاذ، أستاذة، الأستاذة، آنسة، دكتور، الدكتور، دكتورة، الدكتورة، اسمه، اسمها
`);
const ENDS_WITH_ADDRESS = new RegExp(`${WORD_START}${FORM_OF_ADDRESS}\\.? $`);

// Beside these words, a name is a public figure's or part of an idiom: «بني آدم», «أحمد الله».
const EXEMPTING_WORD_BEFORE = createAlternation(`
  prophet, surah, surat, saint, st, king, queen, imam, ramadan
  النبي، نبينا، الرسول، رسولنا، سيدنا، سورة، قصة، الإمام، القديس، الملك، الملكة، الشاعر، الكاتب
  بقلم، رواية، أغنية، أغاني، صبر، بني، ابن، غير، أخبار، مفاجأة، أنباء، شجرة، زهرة، ريحة
`);
const EXEMPTING_WORD_AFTER = createAlternation(`
  salah, pbuh, الله، ربي، ربنا، ربك، صلاح، صلى، عليه السلام، عليها السلام
`);
const ENDS_WITH_EXEMPTION = new RegExp(
  `${WORD_START}[ولبك]?(?:ال)?${EXEMPTING_WORD_BEFORE}\\.? $`,
);
const STARTS_WITH_EXEMPTION = new RegExp(
  `^ \\(?${EXEMPTING_WORD_AFTER}${WORD_END}`,
);

function removePrefix(word: Word): Word {
  const text = word.text.replace(ATTACHED_PREFIX, '');
  return isDistinctName(text)
    ? {text, start: word.end - text.length, end: word.end}
    : word;
}

/** A capital or a final ى tells Nada and ليلى from the words that they fold to. */
function isSpelledAsName(folded: FoldedText, word: Word): boolean {
  return isTitleCase(folded, word) || getSourceText(folded, word).endsWith('ى');
}

function isName(folded: FoldedText, word: Word): boolean {
  if (isNameParticle(word.text)) {
    return folded.text.startsWith('عبد ال', word.start);
  }
  return (
    isDistinctName(word.text) ||
    (isFirstName(word.text) &&
      (isSpelledAsName(folded, word) ||
        ENDS_WITH_ADDRESS.test(getTextBefore(folded.text, word.start))))
  );
}

function isExempt({text}: FoldedText, word: Word): boolean {
  return (
    ENDS_WITH_EXEMPTION.test(getTextBefore(text, word.start)) ||
    STARTS_WITH_EXEMPTION.test(getTextAfter(text, word.end))
  );
}

/** Finds anyone's first name, such as the author's own in reported speech. */
export function findMentionedNames(folded: FoldedText): IdentifyingDetail[] {
  return findMatches(folded.text, WORD)
    .map(removePrefix)
    .filter(word => isName(folded, word) && !isExempt(folded, word))
    .map(word => ({
      kind: 'name',
      start: word.start,
      end: findNameEnd(folded, word, isKnownNamePart),
    }));
}
