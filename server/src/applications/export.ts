import {
  exportMimeTypes,
  formatAnswer,
  localizeFields,
  selectText,
  type ExportFormat,
  type Language,
} from '@halqa/contract';
import {stringify} from 'csv-stringify/sync';
import {desc, eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Database} from '../database/connection';
import {requireRow} from '../database/queries';
import {eventForms, events, type EventRow} from '../events/tables';
import {getTimeZoneName} from '../events/timeZones';
import {formatVenueTime} from '../events/venueTime';
import {collectQuestions, isSameQuestion} from './exportColumns';
import {applications} from './tables';
import {encodeWorkbook} from './workbook';

const MESSAGES = {
  en: {
    sheet: 'Applications',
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
    sheet: 'الطلبات',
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

async function buildTable(
  database: Database,
  event: EventRow,
  language: Language,
): Promise<string[][]> {
  const messages = MESSAGES[language];
  const rows = await database
    .select({
      application: applications,
      displayName: users.displayName,
      email: users.email,
    })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.userId))
    .where(eq(applications.eventId, event.id))
    .orderBy(applications.createdAt, applications.id);
  const usedFormIds = new Set([
    event.formId,
    ...rows.map(row => row.application.formId),
  ]);
  const allForms = await database
    .select()
    .from(eventForms)
    .where(eq(eventForms.eventId, event.id))
    .orderBy(desc(eventForms.eventVersion));
  const forms = allForms.filter(form => usedFormIds.has(form.id));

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

  return [
    [
      ...messages.headings,
      `${messages.appliedAt} (${getTimeZoneName(event.timeZone, language)})`,
      ...questions.map(question => selectText(question.label, language)),
    ],
    ...rows.map(
      ({
        application: {status, createdAt, formId, answers},
        displayName,
        email,
      }) => [
        displayName,
        email,
        messages.statuses[status],
        formatVenueTime(createdAt, event.timeZone).replace('T', ' '),
        ...(columnFieldsByForm.get(formId) ?? []).map(field =>
          field ? formatAnswer(field, answers[field.id], messages) : '',
        ),
      ],
    ),
  ];
}

function encodeCsv(table: string[][]) {
  return Buffer.from(
    stringify(table, {
      bom: true,
      escape_formulas: true,
      quoted: true,
      record_delimiter: 'windows',
    }),
  );
}

type ExportRequest = {
  eventId: string;
  format: ExportFormat;
  language: Language;
};

export async function exportApplications(
  database: Database,
  {eventId, format, language}: ExportRequest,
) {
  const event = await database
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .then(requireRow);
  const table = await buildTable(database, event, language);
  const startTime = formatVenueTime(event.startsAt, event.timeZone)
    .replace('T', '-')
    .replace(':', '');
  return {
    fileName: `applications-${startTime}.${format}`,
    mimeType: exportMimeTypes[format],
    content:
      format === 'csv'
        ? encodeCsv(table)
        : await encodeWorkbook({
            name: MESSAGES[language].sheet,
            isRightToLeft: language === 'ar',
            table,
          }),
  };
}
