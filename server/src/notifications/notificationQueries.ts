import type {Language} from '@halqa/contract';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {isExpectingUpdates} from '../applications/applicantUpdates';
import type {Database} from '../database/connection';
import {events} from '../events/tables';
import {notifications} from './tables';

/** Whether the joined row of users receives the joined row of notifications. */
export const isRecipient = sql`case ${notifications.type}
  when 'quiz' then ${users.notifyQuizzes}
  when 'event' then ${users.notifyEvents}
  when 'reminder' then ${users.notifyEvents}
  when 'moderation' then ${users.role} = 'editor'
  when 'application' then ${notifications.userId} = ${users.id}
  else exists (
    select from applications
    where applications.event_id = ${notifications.eventId} and applications.user_id = ${users.id}
      and applications.created_at <= ${notifications.createdAt} and ${isExpectingUpdates})
  end`;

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
