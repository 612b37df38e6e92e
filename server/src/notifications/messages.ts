import {selectText, type Language} from '@halqa/contract';
import type {EventRow} from '../events/tables';
import {describeVenueTime} from '../events/venueTime';

export const MESSAGES = {
  en: {
    newQuiz: 'New quiz',
    newEvent: 'New event',
    reminder: 'Starting soon',
    updateTitle: 'You have an update',
    updateBody: 'Open the app to see the details.',
    updates: {
      accepted: 'Your application was accepted',
      declined: "We couldn't offer you a place this time",
      changed: 'The time or place has changed',
      cancelled: 'This event was cancelled',
    },
    moderation: 'Moderation',
    urgentReport: 'A report needs your attention now.',
    waitingStories: 'Stories waiting for review:',
  },
  ar: {
    newQuiz: 'اختبار جديد',
    newEvent: 'فعالية جديدة',
    reminder: 'تبدأ قريبًا',
    updateTitle: 'لديك تحديث',
    updateBody: 'التفاصيل داخل التطبيق.',
    updates: {
      accepted: 'تم قبول طلبك',
      declined: 'لم نتمكن من توفير مقعد لك هذه المرة',
      changed: 'تغيّر الموعد أو المكان',
      cancelled: 'أُلغيت هذه الفعالية',
    },
    moderation: 'مراجعة القصص',
    urgentReport: 'هناك بلاغ يحتاج إلى مراجعة عاجلة.',
    waitingStories: 'قصص بانتظار المراجعة:',
  },
};

export function describeEvent(event: EventRow, language: Language) {
  return {
    title: selectText(event.title, language),
    location: selectText(event.location, language),
    time: describeVenueTime(event.startsAt, event.timeZone, language),
  };
}
