import type {SampleArticle} from '../types';

export const sleep: SampleArticle = {
  topic: 'wellbeing',
  daysAgo: 1,
  en: {
    title: 'When your mind will not let you sleep',
    body: `You have been tired all day. Then the light goes off, and your mind decides that this is the moment to go through tomorrow's exam, last week's argument and something embarrassing you said years ago. There is a reason for this, and there are things you can do about it.

## Why it happens

Stress is your body getting ready to act. Your heart beats faster, your muscles tighten and your attention searches for problems. That is useful when you are crossing a busy road, and no use at all in bed. Night is also the first quiet moment of the day, so every worry you put aside finally gets its turn.

A short night then makes the next day harder to handle, and the circle goes round again. The good news is that **you can break it at any point**.

## During the day

- **Get up at about the same time**, even after a bad night. It sets your body clock.
- **Find some morning daylight.** The walk to the bus counts.
- **Keep caffeine for the first half of the day.** Tea, cola and energy drinks contain it too.
- **Keep naps short**, around twenty minutes, and not late in the afternoon.

## In the last hour

Write down what is on your mind, with one small next step beside each thing. You are not solving it now, only putting it somewhere safe until morning. Then dim the lights and leave your phone where you cannot reach it from bed.

If you share a room and cannot control the light or the noise, work with what you have. A soft cloth over your eyes, earplugs and the same few steps every night all tell your body that the day is over.

## If sleep still does not come

Do not watch the clock. Breathe in for a count of four and out for a count of six, and let your jaw and shoulders loosen. If you are still wide awake after a while, sit up or go somewhere else and do something dull in low light until you feel sleepy.

> One bad night will not ruin you. You have got through tired days before.

## When to ask for help

Most teenagers need eight to ten hours, and most young adults seven to nine. If you sleep badly for several weeks, or tiredness is affecting your studies, work or mood, talk to a doctor or counsellor. Sleep problems can be treated. Never take sleeping pills that were not prescribed for you.`,
  },
  ar: {
    title: 'حين لا يتركك التفكير للنوم',
    body: `يرافقنا التعب طوال النهار، فإذا انطفأ الضوء قرر العقل أن هذا هو الوقت المناسب لمراجعة امتحان الغد، وخصام الأسبوع الماضي، وجملة محرجة قلناها قبل سنوات. لهذا الأمر سبب مفهوم، وفي أيدينا أكثر من طريقة للتعامل معه.

## لماذا يحدث ذلك؟

التوتر هو استعداد الجسم للتصرف: يتسارع القلب، وتنشدّ العضلات، ويبحث الانتباه عن أي خطر. وهذا مفيد عند عبور شارع مزدحم، لكنه لا ينفع في الفراش. ثم إن الليل أول لحظة هادئة في اليوم، ففيه يأخذ كل همّ أجّلناه دوره في الكلام.

والليلة القصيرة تجعل اليوم التالي أثقل، فيزيد التوتر وتدور الدائرة من جديد. والخبر الجيد أن **كسر هذه الدائرة ممكن من أي نقطة فيها**.

## في أثناء النهار

- **الاستيقاظ في موعد ثابت تقريبًا**، حتى بعد ليلة سيئة، فهو ما يضبط ساعة الجسم.
- **التعرض لضوء الصباح**، ولو في الطريق إلى موقف الحافلة.
- **حصر الكافيين في النصف الأول من اليوم**، وهو موجود في الشاي والكولا ومشروبات الطاقة أيضًا.
- **تقصير القيلولة** إلى نحو عشرين دقيقة، وتجنبها في آخر النهار.

## في الساعة الأخيرة

نكتب ما يشغل البال على ورقة، ونضع بجانب كل أمر خطوة صغيرة واحدة. ليس المطلوب أن نحلّه الآن، بل أن نتركه في مكان آمن حتى الصباح. بعد ذلك نخفف الإضاءة، ونضع الهاتف حيث لا تصل إليه اليد من الفراش.

وإن كانت الغرفة مشتركة ولا سبيل إلى التحكم في الضوء أو الضجيج، فلنستعن بما هو متاح. قطعة قماش ناعمة على العينين، وسدادات للأذنين، وخطوات قليلة تتكرر كل ليلة بالترتيب نفسه، كلها إشارات يفهم منها الجسم أن اليوم قد انتهى.

## وإن لم يأتِ النوم؟

مراقبة الساعة وحساب ما بقي من الليل يزيدان القلق. الأنفع أن نأخذ شهيقًا مع العدّ إلى 4، ونخرج الزفير مع العدّ إلى 6، ونرخي الفك والكتفين. فإن طال السهر جلسنا أو انتقلنا إلى مكان آخر، وانشغلنا بشيء هادئ في ضوء خافت إلى أن يعود النعاس. فالنوم لا يأتي بالإجبار، وإنما يأتي حين نكفّ عن مطاردته.

> ليلة سيئة واحدة لن تفسد كل شيء. لقد مرت بنا أيام متعبة من قبل وتجاوزناها.

## متى نطلب المساعدة؟

يحتاج معظم المراهقين إلى ما بين 8 و10 ساعات من النوم، ومعظم الشباب الأكبر سنًا إلى ما بين 7 و9. فإذا استمر الأرق عدة أسابيع، أو بدأ التعب يؤثر في دراستك أو عملك أو مزاجك، فقد حان وقت الحديث مع طبيب أو مرشد. مشكلات النوم لها علاج، أما الحبوب المنومة فلا تؤخذ أبدًا من دون وصفة طبية.`,
  },
};
