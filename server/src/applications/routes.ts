import type {applicationRoutes, Language, PageQuery} from '@halqa/contract';
import {and, eq, type SQL} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {containsTerms, equalsAny, requireRow} from '../database/queries';
import {events} from '../events/tables';
import type {Handlers} from '../http/handlers';
import {createCursor, createOrdering, loadPage} from '../http/pagination';
import type {Context} from '../runtime/context';
import {
  attachEvents,
  selectApplications,
  toApplication,
} from './applicationQueries';
import {createApplication, withdrawApplication} from './applying';
import {decideApplications} from './decisions';
import {exportApplications} from './export';
import {applications} from './tables';

export function createApplicationHandlers(
  context: Context,
): Handlers<typeof applicationRoutes> {
  const {database} = context;

  function listApplications(
    condition: SQL | undefined,
    query: PageQuery,
    direction: 'asc' | 'desc',
  ) {
    const ordering = createOrdering(
      applications.createdAt,
      applications.id,
      direction,
    );
    return loadPage(query, {
      loadRows: ({cursor, rowLimit}) =>
        selectApplications(database)
          .where(and(condition, ordering.isAfter(cursor)))
          .orderBy(...ordering.columns)
          .limit(rowLimit),
      getCursor: ({application}) =>
        createCursor(application.createdAt, application.id),
      toItem: row => toApplication(row, query.locale),
    });
  }

  async function findApplications(ids: string[], locale: Language) {
    const rows = await selectApplications(database).where(
      equalsAny(applications.id, ids),
    );
    return rows.map(row => toApplication(row, locale));
  }

  async function getOwnApplication(id: string, locale: Language) {
    return attachEvents(
      database,
      await findApplications([id], locale),
      locale,
    ).then(requireRow);
  }

  return {
    async createApplication(input) {
      await createApplication(context, input.session.user.id, input);
      return getOwnApplication(input.body.id, input.query.locale);
    },

    async listMyApplications({query, session}) {
      const page = await listApplications(
        eq(applications.userId, session.user.id),
        query,
        'desc',
      );
      return {
        ...page,
        items: await attachEvents(database, page.items, query.locale),
      };
    },

    async withdrawApplication({params, query, session}) {
      await withdrawApplication(context, session.user.id, params.id);
      return getOwnApplication(params.id, query.locale);
    },

    async listEventApplications({params, query}) {
      requireRow(
        await database
          .select({id: events.id})
          .from(events)
          .where(eq(events.id, params.id)),
      );
      const filters = and(
        eq(applications.eventId, params.id),
        query.status && eq(applications.status, query.status),
        containsTerms(users.searchText, query.q),
      );
      return listApplications(filters, query, 'asc');
    },

    async decideApplication({params: {id}, query, body}) {
      const {eventId} = await findApplications([id], query.locale).then(
        requireRow,
      );
      await decideApplications(context, {
        eventId,
        ids: [id],
        status: body.status,
      });
      return findApplications([id], query.locale).then(requireRow);
    },

    async decideApplications({params, query, body}) {
      await decideApplications(context, {eventId: params.id, ...body});
      return {
        items: await findApplications(body.ids, query.locale),
        nextCursor: null,
      };
    },

    exportApplications: ({params, query, session}) =>
      exportApplications(database, {
        eventId: params.id,
        format: query.format,
        language: query.locale ?? session.user.locale,
      }),
  };
}
