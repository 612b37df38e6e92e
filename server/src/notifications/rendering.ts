import {selectText, type AppNotification, type Language} from '@halqa/contract';
import type {EventRow} from '../events/tables';
import type {NotificationDetails} from './notificationQueries';
import {describeEvent, WORDING} from './wording';

type Content = Pick<AppNotification, 'id' | 'title' | 'body' | 'detail'>;

export function renderEventAlert(
  type: 'event' | 'reminder',
  event: EventRow,
  language: Language,
) {
  const {newEvent, reminder} = WORDING[language];
  const {title, time} = describeEvent(event, language);
  return {
    id: event.id,
    title: type === 'event' ? newEvent : reminder,
    body: `${title}\n${time}`,
  };
}

function renderContent(
  {notification, event, quizzes}: NotificationDetails,
  language: Language,
): Content {
  const wording = WORDING[language];
  const {type, storyCount, decision, eventId, eventTitle} = notification;
  const quiz =
    quizzes?.find(candidate => candidate.language === language) ?? quizzes?.[0];
  if (quiz) {
    return {id: quiz.id, title: wording.newQuiz, body: quiz.title};
  }
  if (type === 'moderation') {
    return storyCount === null
      ? {id: 'reported', title: wording.moderation, body: wording.urgentReport}
      : {
          id: 'pending',
          title: wording.moderation,
          body: `${wording.waitingStories} ${storyCount}`,
        };
  }
  if (event && (type === 'event' || type === 'reminder')) {
    return renderEventAlert(type, event, language);
  }
  const update = type === 'changed' || type === 'cancelled' ? type : decision;
  if (!update || !eventId || !eventTitle) {
    throw new Error(`A notification of type ${type} has no target`);
  }
  // Phones are shared, so the lock screen does not show that a member applied.
  return {
    id: eventId,
    title: wording.updateTitle,
    body: wording.updateBody,
    detail: {
      title: wording.updates[update],
      body: selectText(event?.title ?? eventTitle, language),
    },
  };
}

export function renderNotification(
  details: NotificationDetails,
  language: Language,
): AppNotification {
  const {key, type, sequence, createdAt} = details.notification;
  return {
    key,
    type,
    sequence,
    createdAt: createdAt.toISOString(),
    ...renderContent(details, language),
  };
}
