import {
  localizeFields,
  type EditorApplication,
  type Language,
  type OwnApplication,
} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Executor} from '../database/connection';
import {equalsAny} from '../database/queries';
import {selectPublicEvents, toPublicEvent} from '../events/eventQueries';
import {eventForms, events} from '../events/tables';
import {applications} from './tables';

export function selectApplications(executor: Executor) {
  return executor
    .select({
      application: applications,
      fields: eventForms.fields,
      displayName: users.displayName,
      email: users.email,
    })
    .from(applications)
    .innerJoin(eventForms, eq(eventForms.id, applications.formId))
    .innerJoin(users, eq(users.id, applications.userId));
}
type ApplicationDetails = Awaited<
  ReturnType<typeof selectApplications>
>[number];

export function toApplication(
  {application, fields, ...applicant}: ApplicationDetails,
  locale: Language,
): EditorApplication {
  return {
    ...application,
    ...applicant,
    fields: localizeFields(fields, locale),
    createdAt: application.createdAt.toISOString(),
    updatedAt: application.updatedAt.toISOString(),
  };
}

export async function attachEvents(
  executor: Executor,
  items: EditorApplication[],
  locale: Language,
): Promise<OwnApplication[]> {
  const eventRows = await selectPublicEvents(executor).where(
    equalsAny(
      events.id,
      items.map(item => item.eventId),
    ),
  );
  return items.flatMap(item =>
    eventRows
      .filter(row => row.event.id === item.eventId)
      .map(row => ({...item, event: toPublicEvent(row, locale)})),
  );
}
