import {selectText, type AppNotification, type Language} from '@halqa/contract';
import type {EventRow} from '../events/tables';
import type {NotificationDetails} from './notificationQueries';
import {describeEvent, MESSAGES} from './messages';

type Content = Pick<AppNotification, 'id' | 'title' | 'body' | 'detail'>;

export function renderEventAlert(
  type: 'event' | 'reminder',
  event: EventRow,
  language: Language,
) {
  const {newEvent, reminder} = MESSAGES[language];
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
  const messages = MESSAGES[language];
  const {type, storyCount, decision, eventId, eventTitle} = notification;
  const quiz =
    quizzes?.find(candidate => candidate.language === language) ?? quizzes?.[0];
  if (quiz) {
    return {id: quiz.id, title: messages.newQuiz, body: quiz.title};
  }
  if (type === 'moderation') {
    return storyCount === null
      ? {
          id: 'reported',
          title: messages.moderation,
          body: messages.urgentReport,
        }
      : {
          id: 'pending',
          title: messages.moderation,
          body: `${messages.waitingStories} ${storyCount}`,
        };
  }
  if (event && (type === 'event' || type === 'reminder')) {
    return renderEventAlert(type, event, language);
  }
  const update = type === 'changed' || type === 'cancelled' ? type : decision;
  if (!update || !eventId || !eventTitle) {
    throw new Error(`A notification of type ${type} has no target`);
  }
  // title and body appear on the lock screen, so only detail reveals the application.
  return {
    id: eventId,
    title: messages.updateTitle,
    body: messages.updateBody,
    detail: {
      title: messages.updates[update],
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
