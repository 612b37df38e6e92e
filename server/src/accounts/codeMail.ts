import {getOtherLanguage, limits, type Language} from '@halqa/contract';
import {renderMailBody} from '../mail/layout';

// The subject is shown on lock screens, so it holds neither the code nor our name.
const MESSAGES = {
  en: {
    subject: 'Your sign-in code',
    paragraphs: [
      `Type this code in Halqa. It works once, for ${limits.codeLifetimeMinutes} minutes.`,
      "Never share it, not even with our team. If you didn't ask for it, you can ignore this message.",
    ],
  },
  ar: {
    subject: 'رمز تسجيل الدخول',
    paragraphs: [
      `يُكتب هذا الرمز في تطبيق حلقة، وهو صالح لمرة واحدة خلال ${limits.codeLifetimeMinutes} دقائق.`,
      'هذا الرمز لك وحدك، ولن يطلبه منك أحد من فريقنا. إن لم يكن الطلب منك فيمكن تجاهل هذه الرسالة.',
    ],
  },
};

export function createCodeMail(code: string, locale: Language) {
  const createSection = (language: Language) => ({
    language,
    heading: MESSAGES[language].subject,
    paragraphs: MESSAGES[language].paragraphs,
  });
  return {
    subject: MESSAGES[locale].subject,
    ...renderMailBody([
      {...createSection(locale), highlight: code},
      createSection(getOtherLanguage(locale)),
    ]),
  };
}
