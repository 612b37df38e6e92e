import type {eventRoutes, RouteRequest} from '@halqa/contract';
import {and, eq, not, sql} from 'drizzle-orm';
import {containsTerms, hasLanguage, requireRow} from '../database/queries';
import type {Handlers} from '../http/handlers';
import {loadLocalizedPage, loadPage} from '../http/pagination';
import type {Context} from '../runtime/context';
import {cancelEvent, createEvent, deleteEvent, updateEvent} from './editing';
import {
  getEventCursor,
  isEventPublic,
  isEventUpcoming,
  loadTimeline,
  selectEditorEvents,
  selectPublicEvents,
  toEditorEvent,
  toPublicEvent,
} from './eventQueries';
import {events} from './tables';
import {listTimeZones} from './timeZones';

function buildStatusCondition(
  status: RouteRequest<'listEditorEvents'>['query']['status'],
) {
  if (status === 'withApplications') {
    return sql`exists (select from applications where event_id = events.id)`;
  }
  return status && eq(events.status, status);
}

export function createEventHandlers(
  context: Context,
): Handlers<typeof eventRoutes> {
  const {database, clock} = context;

  async function getEditorEvent(id: string) {
    return toEditorEvent(
      await selectEditorEvents(database)
        .where(eq(events.id, id))
        .then(requireRow),
      clock.now(),
    );
  }

  return {
    async listEvents({query}) {
      const now = clock.now();
      const page = await loadLocalizedPage(query, {
        loadRows: window =>
          loadTimeline(window, now, (condition, orderBy, rowLimit) =>
            selectPublicEvents(database)
              .where(
                and(
                  isEventPublic,
                  hasLanguage(events.title, window.language),
                  condition,
                ),
              )
              .orderBy(...orderBy)
              .limit(rowLimit),
          ),
        getCursor: row => getEventCursor(row, now),
        toItem: row => toPublicEvent(row, query.locale),
      });
      const otherLanguageCount = page.fallback
        ? 0
        : await database.$count(
            events,
            and(
              isEventUpcoming(now),
              not(hasLanguage(events.title, query.locale)),
            ),
          );
      return {...page, otherLanguageCount};
    },

    async getEvent({params, query}) {
      const row = await selectPublicEvents(database)
        .where(and(isEventPublic, eq(events.id, params.id)))
        .then(requireRow);
      return toPublicEvent(row, query.locale);
    },

    listEditorEvents({query}) {
      const now = clock.now();
      const filters = and(
        containsTerms(events.searchText, query.q),
        buildStatusCondition(query.status),
      );
      return loadPage(query, {
        loadRows: window =>
          loadTimeline(window, now, (condition, orderBy, rowLimit) =>
            selectEditorEvents(database)
              .where(and(filters, condition))
              .orderBy(...orderBy)
              .limit(rowLimit),
          ),
        getCursor: row => getEventCursor(row, now),
        toItem: row => toEditorEvent(row, now),
      });
    },

    getEditorEvent: ({params}) => getEditorEvent(params.id),

    createEvent: ({body}) => createEvent(context, body).then(getEditorEvent),

    async updateEvent({params, body}) {
      await updateEvent(context, params.id, body);
      return getEditorEvent(params.id);
    },

    async cancelEvent({params}) {
      await cancelEvent(context, params.id);
      return getEditorEvent(params.id);
    },

    async deleteEvent({params}) {
      await deleteEvent(context, params.id);
      return {};
    },

    listTimeZones: async ({query}) => ({
      items: listTimeZones(query.locale, clock.now()),
      nextCursor: null,
    }),
  };
}
