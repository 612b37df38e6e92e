import {
  toggledTypes,
  type Language,
  type NotificationType,
} from '@halqa/contract';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {UserRow} from '../accounts/tables';
import type {Database} from '../database/connection';
import {events} from '../events/tables';
import {notifications} from './tables';

/** The types of broadcast that user receives. */
export function getSubscribedTypes(
  user: Pick<UserRow, 'role' | 'notifyEvents' | 'notifyQuizzes'>,
): NotificationType[] {
  const types: NotificationType[] = [];
  if (user.notifyQuizzes) {
    types.push(...toggledTypes.notifyQuizzes);
  }
  if (user.notifyEvents) {
    types.push(...toggledTypes.notifyEvents);
  }
  if (user.role === 'editor') {
    types.push('moderation');
  }
  return types;
}

const publishedQuizzes = sql`quizzes where translation_group = ${notifications.quizGroup} and quizzes.status = 'published'`;

function isStillValid(now: Date) {
  return sql`case ${notifications.type}
    when 'quiz' then exists (select from ${publishedQuizzes})
    when 'event' then ${events.status} = 'published'
    when 'reminder' then ${events.status} = 'published'
      and ${events.startsAt} = ${notifications.eventStartsAt} and ${events.startsAt} > ${now}
    when 'moderation' then ${notifications.storyCount} is distinct from 0
    else true end`;
}

export function selectValidNotifications(
  database: Database,
  now: Date,
  condition: SQL | undefined,
) {
  return database
    .select({
      notification: notifications,
      event: events,
      quizzes: sql<{id: string; title: string; language: Language}[] | null>`(
        select json_agg(json_build_object('id', quizzes.id, 'title', quizzes.title, 'language', quizzes.language))
        from ${publishedQuizzes})`,
    })
    .from(notifications)
    .leftJoin(events, eq(events.id, notifications.eventId))
    .where(and(condition, isStillValid(now)));
}
export type NotificationDetails = Awaited<
  ReturnType<typeof selectValidNotifications>
>[number];
