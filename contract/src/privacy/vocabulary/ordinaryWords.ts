import {parseTerms} from '../patterns';

// Function words, and what people say about a name or an account.
const commonWords = new Set(
  parseTerms(`
  a, an, the, this, that, these, those, i, im, me, my, mine, you, your, he, him
  his, she, her, it, its, we, us, our, they, them, their, who, what, when, where
  why, how, which, and, or, but, so, if, because, as, than, then, not, no, none
  of, on, in, at, to, by, for, from, with, without, about, after, before, under
  over, up, down, out, off, near, next, like, is, am, are, was, were, be, been
  has, have, had, do, does, did, can, could, would, should, will, may, hope, mark
  said, all, any, some, one, each, every, both, more, most, less, very, too, also
  just, only, even, still, always, never, often, sometimes, now, today, yesterday
  again, already, anymore, here, there, everywhere, everyone, someone, nobody
  really, actually, usually, mostly, rarely, finally, probably, daily, quite
  first, last, new, old, long, short, good, bad, fine, ok, okay, great, nice
  hard, easy, difficult, simple, common, rare, unusual, unique, strange, weird
  foreign, different, similar, wrong, right, real, fake, secret, private, public
  anonymous, unknown, hidden, written, forgotten, stolen, taken, gone, spelt
  important, unimportant, irrelevant, empty, full, dead, quiet, safe, open, toxic
  fun, funny, ugly, pretty, stupid, lazy, fat, crazy, loser, slow, broken, blank
  arabic, english, french, muslim, christian, online, offline, story, stories
  reels, live, block, post, posts, group, mum, mom, dad, miss, sir, please, grade
  monday, tuesday, wednesday, thursday, friday, saturday, sunday
  ana, mesh, mish, msh, mech, machi, mu, ma, fi, men, min, 3ala, kan, howa
  في، من، إلى، على، عن، مع، عند، بين، أمام، قدام، خلف، وراء، فوق، تحت، ضمن، بعد، قبل
  دون، بدون، بلا، حتى، منذ، مثل، زي، فيه، فيها، به، بها، له، لها، لي، مني، عليه، عليها
  لا، لم، لن، ما، ليس، غير، مش، مو، مب، ماشي، موش، قد، لقد، سوف، رح، عم، أن، لأن، لأنه
  أو، ثم، لكن، لكنه، بل، بس، إذا، لو، كما، حين، عندما، لما، كي، إلا، هل، كيف، لماذا، يا
  أنا، هو، هي، هم، نحن، هذا، هذه، ذلك، ده، دا، هاد، الذي، التي، اللي، كل، كله، نفسه
  هنا، هناك، الآن، اليوم، أمس، أيضا، فقط، جدا، دائما، أبدا، أصلا، أخيرا، كثيرا، مرة
  مرتين، وحده، أول، آخر، كان، صار، أصبح، ظل، بقي، ظهر، طلع، نزل، جاء، سقط، اختفى، ضاع
  حذف، شطب، ذكر، كتب، انكتب، انتشر، ارتبط، تغير، يعني، معناه، اسم، سبب، جزء، شيء، سر
  مهم، غريب، صعب، سهل، طويل، قصير، قديم، جديد، نادر، شائع، عادي، حلو، جميل، مميز، مختلف
  مضحك، خطأ، غلط، صحيح، كامل، كاملا، مجهول، مستعار، مجرد، موجود، مكتوب، معروف، مسجل
  وهمي، مزيف، ثاني، تاني
  مدرج، عربي، أجنبي، الحقيقي، الأول، الأخير، الله، عمري، عندي، طالب، طالبة، بنت، شاب
  فتاة، أدرس، أعيش، أسكن، أعمل، أريد، أحب، بدي، عايز، عايزة، ساكن، ساكنة
`),
);

const ENGLISH_INFLECTION =
  /^[a-z]{2,}(?:[^e]ed|ing|ful|less|ous|able|ible|ive|tion)$/;
// Verb prefixes, including those of the dialects, and passive participles.
const ARABIC_INFLECTION = /^(?:(?:[بسكح]?ي|ا?ت|ان).{3,}|م..و.)$/;

export function isCommonWord(foldedWord: string): boolean {
  return (
    commonWords.has(foldedWord) ||
    (foldedWord.startsWith('و') && commonWords.has(foldedWord.slice(1)))
  );
}

/** True for a common word, or one inflected like a verb or an adjective. */
export function isOrdinaryWord(foldedWord: string): boolean {
  return (
    isCommonWord(foldedWord) ||
    ENGLISH_INFLECTION.test(foldedWord) ||
    ARABIC_INFLECTION.test(foldedWord)
  );
}
