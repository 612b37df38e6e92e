import {parseTerms} from '../patterns';

/**
 * First names that, once folded, are not an everyday word of English, standard
 * Arabic, a dialect or Arabizi. They are reported with no cue before them.
 */
export const distinctNames = new Set(
  parseTerms(`
  محمد، أحمد، محمود، مصطفى، إبراهيم، إسماعيل، يوسف، يونس، يعقوب، موسى، عيسى، سليمان
  داود، زكريا، إدريس، أيوب، آدم، خالد، عثمان، حسين، حمزة، بلال، طارق، زياد، ليث
  أسامة، هشام، هيثم، وائل، مروان، مازن، سامر، فادي، شادي، ياسين، فيصل، فهد، سعود
  نواف، بندر، سلمان، جاسم، حيدر، كرار، عباس، جعفر، كاظم، مرتضى، مهند، إياد، أيمن
  إيهاب، حسام، عصام، عماد، غسان، بسام، سفيان، نزار، لؤي، علاء، سمير، جورج، شربل، حاتم
  معتصم، أمجد، أدهم، أوس، صهيب، عبيدة، قتيبة، طلال، نايف، راكان، بشار، عدنان، زهير
  فراس، فؤاد، هاشم، حمادة، حمادي، حمودي، ميدو، مشاري، ثامر، مزمل، مدثر، مصعب، حذيفة
  طلحة، عاصم، منذر، مؤنس، رأفت، عاطف، رامز، نديم، نوفل، هارون، إسحاق، لقمان، خلدون
  ضرغام، كنان، مجتبى، حسنين، باقر، كيرلس، جرجس، بيشوي، أنطوان، مارون، طوني، ميشال
  ميشيل، بوبكر، بوشعيب، فاطمة، مريم، خديجة، زينب، سارة، سارا، ليان، لارا، دانية
  دانيا، رانيا، رشا، ريم، ريما، رهف، رغد، رغدة، روان، رزان، هند، هديل، نورهان، نسرين
  ياسمين، يارا، تالا، تسنيم، جمانة، شيماء، إسراء، آلاء، أميمة، بتول، غادة، مها، ميار
  مروة، منار، منال، سناء، سلوى، زهراء، كوثر، سندس، سوسن، سعاد، سميرة، شيرين، رنيم
  ريتاج، ريهام، داليا، لجين، لمياء، ميساء، مرام، مايا، نجلاء، نجوى، نرمين، نوال
  هيفاء، أريج، أفنان، إيناس، تمارا، حفصة، خولة، غيداء، العنود، الهنوف، أسيل، ريناد
  ريماس، رتاج، لميس، لمار، تالين، سيرين، سيلين، كارين، كارمن، نادين، نيفين، نانسي
  ناهد، نهاد، نهال، نهلة، ناريمان، جيهان، سوزان، سلسبيل، شهرزاد، صابرين، ميسون، ميرا
  ميرنا، مارينا، مادلين، ريتا، جويل، رولا، راندا، رانية، رودينا، ريحانة، هنادي، هايدي
  هويدا، بثينة، بسنت، بلقيس، فدوى، فاتن، فوزية، فتيحة، حوراء، نرجس، تماضر، خنساء
  رفيف، رفيدة، سهيلة، شهيناز، يسرا، عبير، سوسو، ميمي، زوزو، دودو، فوفو، سيمو، حمودة
  فطوم، فطومة، علاوي، ميادة، عطيات
  mohammed, mohammad, mohamed, mohamad, muhammad, muhammed, ahmed, ahmad, mahmoud
  mahmood, mustafa, mostafa, moustafa, ibrahim, ismail, yousef, youssef, yousif
  yusuf, younes, younis, yahya, musa, moussa, ayoub, adam, khaled, khalid, omar
  ali, hassan, hussein, hussain, hamza, hamzah, hamzeh, bilal, belal, tariq
  tarek, tarik, tareq, ziad, ziyad, zaid, zayd, yazan, laith, anas, osama
  oussama, hisham, hesham, hicham, marwan, marouane, rami, ramy, sami, samy
  samir, samer, fadi, fady, tamer, yassine, yassin, yasin, yacine, faisal, fahad
  fahd, saad, salman, haider, haidar, mehdi, mahdi, ammar, ayman, aymen, karim
  walid, waleed, amir, amine, faris, nabil, adel, adil, hazem, hatem, moaz, muath
  adham, amjad, anwar, anouar, bashar, firas, fouad, ghaith, hashem, jamal, kamal
  majd, majed, murad, mourad, nasser, qasim, rakan, saif, sufyan, soufiane
  sofiane, talal, wael, wassim, waseem, zakaria, mido, bassam, bassem, basem
  bassel, ehab, ihab, emad, imad, essam, eyad, iyad, ghassan, haitham, hossam
  hussam, idris, ilyas, elias, jaafar, jassim, jawad, karrar, khalil, louay
  mazen, meshari, mohannad, muhannad, moataz, musab, nawaf, nayef, nizar, obada
  othman, osman, qais, qusai, raed, rashid, rachid, rayan, reda, shadi, sherif
  sharif, suleiman, taha, thamer, fatima, fatimah, fatma, fatema, maryam, mariam
  meryem, meriem, khadija, zainab, zeinab, zineb, aisha, aicha, sara, sarah
  layla, laila, leila, salma, lara, dana, dania, dina, rania, rasha, reem, rima
  reema, rahaf, rawan, hiba, heba, huda, hoda, houda, nora, noura, nourhan, nadia
  nadine, yasmin, yasmine, yasmeen, yara, tala, shahd, shahad, israa, esraa, alaa
  asmaa, imane, amina, amira, maha, maya, marwa, mona, samar, zahra, zahraa, arwa
  areej, batool, batoul, bushra, bouchra, dalia, doaa, ghada, hadeel, hadil
  hanan, hanane, haneen, jood, joud, khawla, khaoula, layan, lubna, loubna
  lujain, manal, manar, maram, nisreen, nesrine, raghad, raneem, razan, ruba
  saja, shaima, shaimaa, chaima, chaimae, sundus, sondos, tasneem, tasnim, abeer
  afnan, aseel, dalal, farida, habiba, hafsa, ikram, ines, jumana, kawthar, kenza
  lamia, lamis, mayar, mirna, nagham, najla, nawal, nermeen, omaima, oumaima
  randa, reham, rola, sahar, salwa, samia, samira, sanaa, sawsan, shereen, sirine
  soumaya, sumaya, tamara, wafaa, walaa, wijdan, yousra, yusra, zeina, john
  james, david, daniel, michael, george, peter, paul, joseph, thomas, alex, chris
  ryan, mary, maria, emma, emily, sophie, sofia, hannah, laura, lucy, joelle, wiam, olivia
  julia
`),
);
