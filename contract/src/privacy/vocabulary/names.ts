import {parseTerms} from '../patterns';

const firstNames = new Set(
  parseTerms(`
  محمد، أحمد، محمود، مصطفى، إبراهيم، إسماعيل، يوسف، يونس، يحيى، يعقوب، موسى، عيسى
  سليمان، داود، زكريا، إلياس، إدريس، أيوب، آدم، خالد، عمر، عمرو، عثمان، حسين، حمزة
  بلال، طارق، زياد، زيد، يزن، ليث، قيس، أنس، أسامة، هشام، هيثم، وائل، مروان، مازن
  رامي، سامي، سامر، فادي، شادي، هاني، تامر، ياسر، ياسين، فيصل، فهد، سعود، سعد، نواف
  بندر، سلمان، حمد، جاسم، حيدر، كرار، عباس، جعفر، كاظم، مرتضى، مهدي، مهند، معاذ، عمار
  إياد، أيمن، إيهاب، حسام، عصام، عماد، غسان، بسام، وسيم، سفيان، نزار، لؤي، قصي، علاء
  وليد، سمير، مراد، جورج، مينا، شربل، كريم، حسن، فارس، سيف، بدر، أبو، عبد، فلان، فلانة
  فاطمة، مريم، خديجة، زينب، سارة، سارا، ليلى، سلمى، لينا، لين، ليان، لانا، لارا، لمى
  دانا، دانة، دينا، رنا، رانيا، رشا، ريم، ريما، رهف، رغد، روان، رزان، رقية، هبة، هدى
  هند، هالة، هاجر، هديل، نور، نورة، نورا، نورهان، ندى، نادية، نسرين، ياسمين، يارا، تالا
  تسنيم، جنى، جود، جمانة، شهد، شيماء، إسراء، آلاء، أسماء، أميمة، إيمان، بتول، بشرى
  غادة، عبير، مها، مي، ميار، مروة، منار، منال، سناء، سمر، سلوى، سمية، زهراء، كوثر، دعاء
  سامح، حازم، حاتم، معتز، معتصم، مؤيد، مجدي، حمدي، فتحي، صبحي، لطفي، فوزي، رمزي، رائد
  أنور، أمجد، أدهم، أوس، براء، صهيب، عبيدة، قتيبة، طلال، مشعل، نايف، راكان، بشار، غيث
  عدنان، رضوان، رياض، زهير، فراس، فؤاد، قاسم، هاشم، همام، سجاد، حمادة، حمادي، حمودي، ميدو
  سندس، سجى، سهى، سهام، سوسن، سعاد، سميرة، سامية، شذى، شيرين، رنيم، ريتاج، ريهام، رحاب
  ديما، دلال، داليا، لبنى، لجين، لمياء، ميساء، ميس، مرام، مايا، نجلاء، نجوى، نرمين، نوال
  هيفاء، وئام، يمنى، أروى، أريج، أفنان، إيناس، تمارا، حفصة، حليمة، خولة
  سوسو، ميمي، لولو، زوزو، دودو، توتة، نونو، فوفو
  mohammed, mohammad, mohamed, mohamad, muhammad, ahmed, ahmad, mahmoud, mustafa
  mostafa, ibrahim, ismail, yousef, youssef, yusuf, younes, yahya, musa, ayoub
  adam, khaled, khalid, omar, amr, ali, hassan, hasan, hussein, hamza, bilal
  tariq, tarek, ziad, zaid, yazan, laith, anas, osama, hisham, marwan, rami, sami
  samir, fadi, hani, tamer, yasser, yassine, faisal, fahad, saad, salman, haider
  mehdi, ammar, ayman, karim, kareem, walid, amir, amine, faris, nabil, adel, abu
  fatima, fatma, maryam, mariam, meryem, khadija, zainab, zeinab, aisha, sara
  sarah, layla, laila, leila, salma, lina, leen, lana, lara, lama, dana, dina
  rana, rania, rasha, reem, rima, rahaf, rawan, hiba, heba, huda, hind, hala
  hajar, nour, noor, nora, noura, nada, nadia, yasmin, yasmine, yara, tala, jana
  shahd, israa, alaa, asma, iman, imane, amal, amina, amira, aya, farah, hana
  maha, maya, malak, marwa, mona, samar, zahra
  sameh, hazem, hatem, moaz, muath, adham, amjad, anwar, bashar, firas, fouad
  ghaith, hashem, jamal, kamal, majd, murad, nasser, qasim, rakan, saif, sufyan
  talal, wael, wassim, zakaria, mido, arwa, areej, batool, bushra, dalia, dima
  doaa, ghada, hadeel, hanan, haneen, jood, khawla, layan, lubna, lujain, manal
  maram, nisreen, raghad, raneem, razan, ruba, saja, shaima, sundus, tasneem
  john, james, david, daniel, michael, george, peter, paul, joseph, thomas, tom
  sam, alex, chris, jack, ryan, mary, maria, anna, emma, emily, sophie, sofia
  hannah, laura, lucy, olivia, julia
`),
);

// First names that are also ordinary words, or fold to one.
const ambiguousNames = new Set(
  parseTerms(`
  علي، سعيد، أمين، أمينة، عادل، صالح، سالم، ماهر، باسم، أمير، أميرة، جمال، كمال، رضا
  مالك، مؤمن، شريف، نبيل، ناصر، هادي، تركي، أشرف، أكرم، أمل، آية، منى، فرح، ملك، ملاك
  حنان، حنين، حياة، وفاء، صفاء، هناء، ولاء، وعد، سلام، إسلام، أحلام، بسمة، سحر، عائشة
  مجد، جهاد، نادر، راشد، عامر، باسل، زينة، هيا، رحمة، شروق، أماني، ابتسام، إلهام، بيان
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

export function isFirstName(foldedWord: string): boolean {
  return (
    firstNames.has(convertArabiziDigits(foldedWord)) ||
    ABD_COMPOUND.test(foldedWord)
  );
}

export function isAmbiguousName(foldedWord: string): boolean {
  return ambiguousNames.has(foldedWord);
}

export function isNameParticle(foldedWord: string): boolean {
  return nameParticles.has(foldedWord);
}
