import {parseTerms} from '../patterns';
import {distinctNames} from './distinctNames';

// First names that are also a word, but rarely one that follows a cue.
const wordLikeNames = new Set(
  parseTerms(`
  يحيى، إلياس، عمر، عمرو، زيد، يزن، قيس، أنس، رامي، سامي، هاني، تامر، ياسر، سعد، حمد
  مهدي، معاذ، عمار، وسيم، قصي، وليد، مراد، مينا، كريم، حسن، فارس، سيف، بدر، أبو، عبد
  فلان، فلانة، ليلى، سلمى، لينا، لين، لانا، لمى، رنا، رقية، هبة، هدى، هالة، هاجر، نور
  نورة، ندى، نادية، جنى، جود، شهد، أسماء، إيمان، بشرى، مي، سمر، سمية، دعاء، سامح
  حازم، معتز، مؤيد، مجدي، حمدي، فتحي، صبحي، لطفي، فوزي، رمزي، رائد، أنور، براء، مشعل
  غيث، رضوان، رياض، قاسم، همام، سجاد، سجى، سهى، سهام، سامية، شذى، رحاب، ديما، دلال
  لبنى، ميس، وئام، يمنى، أروى، حليمة، لولو، توتة، نونو، مشاعل، تهاني، تبارك، ضحى
  عهود، وجدان، وصال، وداد، غدير، تغريد، تيم، بشير، جواد، عفاف، تسابيح، منة، نغم
  الجوهرة، رؤى، ربى، نهى، جوري، خلود، شوق، أثير، غفران، إكرام، إخلاص، طه، ريان، أنيس
  خليل، منير، رشيد، وسام، ماجد، سلطان، جودي، بشاير، دينا، دانا، دانة، مدحت، نورا، عوني، إيلي
  فيروز، رندة
  amr, hasan, hani, yasser, kareem, abu, lina, lana, lama, rana, hind, hala
  hajar, nour, noor, nada, asma, iman, amal, aya, farah, hana, malak, sameh, dima
  tom, sam, jack, anna, sultan, jana, menna, leen
`),
);

// First names that are an ordinary word even after a cue: «أنا سعيد».
const ambiguousNames = new Set(
  parseTerms(`
  علي، سعيد، أمين، أمينة، عادل، صالح، سالم، ماهر، باسم، أمير، أميرة، جمال، كمال، رضا
  مالك، مؤمن، شريف، نبيل، ناصر، هادي، تركي، أشرف، أكرم، أمل، آية، منى، فرح، ملك، ملاك
  حنان، حنين، حياة، وفاء، صفاء، هناء، ولاء، وعد، سلام، إسلام، أحلام، بسمة، سحر، عائشة
  مجد، جهاد، نادر، راشد، عامر، باسل، زينة، هيا، رحمة، شروق، أماني، ابتسام، إلهام، بيان
  حصة، شاكر، منتظر، أصيل، كريمة، فايزة، حبيبة، جميلة، فريدة، لطيفة، سليم، توفيق، محسن
  will, may, hope, mark, grace, faith, joy, rose, bill, said
`),
);

// Words that join the next word into one name.
const nameParticles = new Set(
  parseTerms(`
  عبد، أبو، أم، بن، ابن، آل، ولد، آيت
  abd, abdul, abdel, abu, abou, al, el, bin, ben, bint, ibn
`),
);

const ABD_COMPOUND = /^(?:عبدال|abd[aeou])../;

function convertArabiziDigits(word: string): string {
  return word.replace(/7/g, 'h').replace(/5/g, 'kh').replace(/[23]/g, '');
}

export function isDistinctName(foldedWord: string): boolean {
  return distinctNames.has(foldedWord) || ABD_COMPOUND.test(foldedWord);
}

export function isFirstName(foldedWord: string): boolean {
  const word = convertArabiziDigits(foldedWord);
  return isDistinctName(word) || wordLikeNames.has(word);
}

export function isAmbiguousName(foldedWord: string): boolean {
  return ambiguousNames.has(foldedWord);
}

export function isNameParticle(foldedWord: string): boolean {
  return nameParticles.has(foldedWord);
}
