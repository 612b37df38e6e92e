import {eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {events} from '../events/tables';
import type {JobPayloads} from '../jobs/queue';
import {renderMailBody} from '../mail/layout';
import {describeEvent, WORDING} from '../notifications/wording';
import type {Context} from '../runtime/context';
import {applications} from './tables';

export async function mailApplicant(
  {database, mailer}: Context,
  {applicationId, update}: JobPayloads['mailApplicant'],
) {
  const [row] = await database
    .select({
      status: applications.status,
      event: events,
      email: users.email,
      language: users.locale,
    })
    .from(applications)
    .innerJoin(events, eq(events.id, applications.eventId))
    .innerJoin(users, eq(users.id, applications.userId))
    .where(eq(applications.id, applicationId));
  if (!row) {
    return;
  }
  // Retries can reorder jobs, so an update that no longer holds is dropped.
  const {event, language} = row;
  const isCurrent =
    event.status === 'cancelled'
      ? update === 'cancelled'
      : update === 'changed' || update === row.status;
  if (!isCurrent) {
    return;
  }

  const wording = WORDING[language];
  const {title, time, location} = describeEvent(event, language);
  const isAttending = update === 'accepted' || update === 'changed';
  await mailer.send({
    to: row.email,
    subject: wording.updateTitle,
    ...renderMailBody([
      {
        language,
        heading: wording.updates[update],
        paragraphs: [
          title,
          ...(isAttending ? [time, location] : []),
          wording.updateBody,
        ],
      },
    ]),
  });
}
