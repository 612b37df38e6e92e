import type {Overview, overviewRoutes} from '@halqa/contract';
import {and, eq, gte, inArray, lt} from 'drizzle-orm';
import {albums} from '../albums/tables';
import {applications} from '../applications/tables';
import {articles} from '../articles/tables';
import {requireRow} from '../database/queries';
import {isEventUpcoming} from '../events/eventQueries';
import {events} from '../events/tables';
import type {Handlers} from '../http/handlers';
import {pages} from '../pages/tables';
import {quizzes} from '../quizzes/tables';
import {addMilliseconds, DAY_MS, formatDay, MINUTE_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {queueConditions} from '../stories/moderation';
import {stories} from '../stories/tables';

const DAYS_PER_WEEK = 7;

async function loadWeek(
  {database}: Context,
  now: Date,
  utcOffset: number,
): Promise<Overview['week']> {
  const getLocalDay = (instant: Date) =>
    formatDay(addMilliseconds(instant, utcOffset * MINUTE_MS));
  const weekStart = addMilliseconds(
    new Date(getLocalDay(now)),
    -utcOffset * MINUTE_MS,
  );
  const {id, title, language, publishedAt} = articles;
  const rows = await database
    .select({id, title, language, publishedAt})
    .from(articles)
    .where(
      and(
        eq(articles.kind, 'post'),
        eq(articles.status, 'published'),
        gte(publishedAt, weekStart),
        lt(publishedAt, addMilliseconds(weekStart, DAYS_PER_WEEK * DAY_MS)),
      ),
    )
    .orderBy(publishedAt);
  return Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) => {
    const day = getLocalDay(addMilliseconds(weekStart, dayIndex * DAY_MS));
    const posts = rows.flatMap(row =>
      row.publishedAt && getLocalDay(row.publishedAt) === day
        ? {...row, isScheduled: row.publishedAt > now}
        : [],
    );
    return {day, posts};
  });
}

function loadCounts({database}: Context, now: Date) {
  const upcomingEventIds = database
    .select({id: events.id})
    .from(events)
    .where(isEventUpcoming(now));
  return database
    .select({
      helpContacts: pages.contacts,
      pendingStoryCount: database.$count(stories, queueConditions.pending),
      reportedStoryCount: database.$count(stories, queueConditions.reported),
      submittedApplicationCount: database.$count(
        applications,
        and(
          eq(applications.status, 'submitted'),
          inArray(applications.eventId, upcomingEventIds),
        ),
      ),
      draftArticleCount: database.$count(
        articles,
        eq(articles.status, 'draft'),
      ),
      upcomingEventCount: database.$count(events, isEventUpcoming(now)),
      publishedQuizCount: database.$count(
        quizzes,
        eq(quizzes.status, 'published'),
      ),
      albumCount: database.$count(albums),
    })
    .from(pages)
    .where(eq(pages.name, 'help'))
    .then(requireRow);
}

export function createOverviewHandlers(
  context: Context,
): Handlers<typeof overviewRoutes> {
  return {
    async getOverview({query}) {
      const now = context.clock.now();
      const [week, {helpContacts, ...counts}] = await Promise.all([
        loadWeek(context, now, query.utcOffset),
        loadCounts(context, now),
      ]);
      return {week, ...counts, hasHelpContacts: helpContacts.length > 0};
    },
  };
}
