import type {Language} from '@halqa/contract';

export const sampleAboutPage: Record<Language, string> = {
  en: `Halqa means "circle". We are a network of people aged 15 to 25 who learn from each other and look out for each other.

## What we are here for

Some questions are easier to ask someone your own age. We work so that every young person has:

- **reliable information** about health, wellbeing and rights
- **practical skills** for school, work and life at home
- **a place to be heard** without being judged

## How circles work

A circle is a small group that meets once a week, hosted by two trained peer educators. Each meeting has one topic, an activity and time to talk. Three agreements hold it together:

1. What is said in the circle stays there. If someone is in danger, the hosts work with them to find help.
2. Anyone may pass. Listening is taking part.
3. We speak about our own lives and respect other people's.

> Peer educators are not doctors, counsellors or lawyers. When you need one, they help you find one.

## How to join

Open **Events**, choose a meeting that suits you and fill in its short form. Joining is free, and you need no experience. If you would like to host a circle one day, look for the peer educator training.

Not ready to meet anyone yet? Reading along here counts too.`,
  ar: `«حلقة» شبكة من الشابات والشباب بين 15 و25 عامًا، نتعلم فيها معًا ويسند بعضنا بعضًا.

## رسالتنا

بعض الأسئلة يسهل طرحه على من هم في مثل عمرنا. لذلك نعمل ليجد كل واحد منا:

- **معلومات موثوقة** عن صحة الجسد والنفس وعن الحقوق
- **مهارات عملية** للدراسة والعمل والحياة في البيت
- **مكانًا يُسمع فيه صوته** بلا أحكام

## كيف تعمل الحلقات؟

الحلقة مجموعة صغيرة تلتقي مرة في الأسبوع، ويديرها اثنان من مثقفي الأقران المدرَّبين. لكل لقاء موضوع ونشاط ووقت للحديث، وبيننا ثلاثة اتفاقات:

1. ما يقال في الحلقة يبقى فيها. وإن كان أحد في خطر، بحثنا معه عن المساعدة.
2. الكلام اختياري، والإصغاء مشاركة.
3. نتحدث عن تجاربنا ونحترم تجارب غيرنا.

> مثقفو الأقران ليسوا أطباء ولا معالجين ولا محامين، لكنهم يساعدونك في الوصول إلى المختص عند الحاجة.

## كيف أنضم؟

يكفي فتح صفحة **الفعاليات** واختيار لقاء يناسبك وتعبئة استمارته القصيرة. الانضمام مجاني ولا يحتاج إلى خبرة. وإن كانت لديك رغبة في إدارة حلقة يومًا ما، فتدريب مثقفي الأقران هو البداية.

لم يحن وقت اللقاء بعد؟ قراءتك معنا هنا مشاركة أيضًا.`,
};
