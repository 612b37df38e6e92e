import {
  formatAnswer,
  localizeFields,
  selectText,
  type Language,
} from '@halqa/contract';
import {and, desc, eq, exists, or} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Transaction} from '../database/connection';
import {eventForms, type EventRow} from '../events/tables';
import {getTimeZoneName} from '../events/timeZones';
import {formatVenueTime} from '../events/venueTime';
import {createCursor, createOrdering, type Cursor} from '../http/pagination';
import {collectQuestions, isSameQuestion} from './exportColumns';
import {applications} from './tables';

// Other requests are served between batches, so this bounds how long they wait.
export const EXPORT_BATCH_SIZE = 250;

const MESSAGES = {
  en: {
    headings: ['Name', 'Email', 'Status'],
    appliedAt: 'Applied',
    statuses: {
      submitted: 'Submitted',
      accepted: 'Accepted',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
    },
    yes: 'Yes',
    no: 'No',
  },
  ar: {
    headings: ['الاسم', 'البريد الإلكتروني', 'الحالة'],
    appliedAt: 'وقت التقديم',
    statuses: {
      submitted: 'تم التقديم',
      accepted: 'مقبول',
      declined: 'غير مقبول',
      withdrawn: 'مسحوب',
    },
    yes: 'نعم',
    no: 'لا',
  },
};

const ordering = createOrdering(applications.createdAt, applications.id, 'asc');

/** The current form and each earlier one that has an application, newest first. */
function loadUsedForms(transaction: Transaction, event: EventRow) {
  const hasApplication = exists(
    transaction
      .select()
      .from(applications)
      .where(eq(applications.formId, eventForms.id)),
  );
  return transaction
    .select()
    .from(eventForms)
    .where(
      and(
        eq(eventForms.eventId, event.id),
        or(eq(eventForms.id, event.formId), hasApplication),
      ),
    )
    .orderBy(desc(eventForms.eventVersion));
}

async function* loadApplicationBatches(
  transaction: Transaction,
  eventId: string,
) {
  let cursor: Cursor | undefined;
  do {
    const rows = await transaction
      .select({
        id: applications.id,
        formId: applications.formId,
        answers: applications.answers,
        status: applications.status,
        createdAt: applications.createdAt,
        displayName: users.displayName,
        email: users.email,
      })
      .from(applications)
      .innerJoin(users, eq(users.id, applications.userId))
      .where(and(eq(applications.eventId, eventId), ordering.isAfter(cursor)))
      .orderBy(...ordering.columns)
      .limit(EXPORT_BATCH_SIZE);
    yield rows;
    const lastRow = rows[EXPORT_BATCH_SIZE - 1];
    cursor = lastRow && createCursor(lastRow.createdAt, lastRow.id);
  } while (cursor);
}

/** Yields the row of headings, then batches with one row for each application. */
export async function* buildRowBatches(
  transaction: Transaction,
  event: EventRow,
  language: Language,
): AsyncGenerator<string[][]> {
  const messages = MESSAGES[language];
  const forms = await loadUsedForms(transaction, event);
  const questions = collectQuestions(forms.map(form => form.fields));
  const columnFieldsByForm = new Map(
    forms.map(form => [
      form.id,
      questions.map(
        question =>
          localizeFields(
            form.fields.filter(field => isSameQuestion(question, field)),
            language,
          )[0],
      ),
    ]),
  );

  yield [
    [
      ...messages.headings,
      `${messages.appliedAt} (${getTimeZoneName(event.timeZone, language)})`,
      ...questions.map(question => selectText(question.label, language)),
    ],
  ];
  for await (const rows of loadApplicationBatches(transaction, event.id)) {
    yield rows.map(row => [
      row.displayName,
      row.email,
      messages.statuses[row.status],
      formatVenueTime(row.createdAt, event.timeZone).replace('T', ' '),
      ...(columnFieldsByForm.get(row.formId) ?? []).map(field =>
        field ? formatAnswer(field, row.answers[field.id], messages) : '',
      ),
    ]);
  }
}
