import {selectText} from '@halqa/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Database} from '../database/connection';
import {events} from '../events/tables';
import type {JobPayloads} from '../jobs/queue';
import {renderMailBody} from '../mail/layout';
import {notifications} from '../notifications/tables';
import {describeEvent, MESSAGES} from '../notifications/messages';
import type {Context} from '../runtime/context';
import {getCancellationKey, NOTIFIED_STATUSES} from './applicantUpdates';
import {applications} from './tables';

type MailJob = JobPayloads['mailApplicant'];

/** Reads the notification, which remains if the event has been deleted since. */
async function findCancellation(database: Database, applicationId: string) {
  const [row] = await database
    .select({user: users, title: notifications.eventTitle})
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(eq(notifications.key, getCancellationKey(applicationId)));
  if (!row?.title) {
    return undefined;
  }
  return {user: row.user, paragraphs: [selectText(row.title, row.user.locale)]};
}

/** Retries can reorder jobs, so an update that no longer holds is not returned. */
async function findCurrentUpdate(
  database: Database,
  applicationId: string,
  update: Exclude<MailJob['update'], 'cancelled'>,
) {
  const [row] = await database
    .select({user: users, event: events})
    .from(applications)
    .innerJoin(events, eq(events.id, applications.eventId))
    .innerJoin(users, eq(users.id, applications.userId))
    .where(
      and(
        eq(applications.id, applicationId),
        inArray(
          applications.status,
          update === 'changed' ? NOTIFIED_STATUSES : [update],
        ),
        eq(events.status, 'published'),
      ),
    );
  if (!row) {
    return undefined;
  }
  const {title, time, location} = describeEvent(row.event, row.user.locale);
  return {
    user: row.user,
    paragraphs: update === 'declined' ? [title] : [title, time, location],
  };
}

export async function mailApplicant(
  {database, mailer}: Context,
  {applicationId, update}: MailJob,
) {
  const content =
    update === 'cancelled'
      ? await findCancellation(database, applicationId)
      : await findCurrentUpdate(database, applicationId, update);
  if (!content) {
    return;
  }
  const {email, locale} = content.user;
  const messages = MESSAGES[locale];
  await mailer.send({
    to: email,
    subject: messages.updateTitle,
    ...renderMailBody([
      {
        language: locale,
        heading: messages.updates[update],
        paragraphs: [...content.paragraphs, messages.updateBody],
      },
    ]),
  });
}
