import {
  exportMimeTypes,
  type ExportFormat,
  type Language,
} from '@halqa/contract';
import {stringify} from 'csv-stringify/sync';
import {eq} from 'drizzle-orm';
import type {Database, Transaction} from '../database/connection';
import {requireRow} from '../database/queries';
import {events} from '../events/tables';
import {formatVenueTime} from '../events/venueTime';
import {buildRowBatches} from './exportTable';
import {encodeWorkbook, serializeWorkbookRows} from './workbook';

type ExportRequest = {
  eventId: string;
  format: ExportFormat;
  language: Language;
};

const SHEET_NAMES = {en: 'Applications', ar: 'الطلبات'};
// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = Buffer.from('\uFEFF');

function serializeCsvRows(rows: string[][]): string {
  return stringify(rows, {
    escape_formulas: true,
    quoted: true,
    record_delimiter: 'windows',
  });
}

async function readExportData(
  transaction: Transaction,
  {eventId, format, language}: ExportRequest,
) {
  const event = await transaction
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .then(requireRow);
  const serializeRows =
    format === 'csv' ? serializeCsvRows : serializeWorkbookRows;
  const chunks: Buffer[] = [];
  for await (const rows of buildRowBatches(transaction, event, language)) {
    chunks.push(Buffer.from(serializeRows(rows)));
  }
  return {event, chunks};
}

export async function exportApplications(
  database: Database,
  request: ExportRequest,
) {
  const {format, language} = request;
  // One snapshot, so that an application or a form edit between batches changes nothing.
  const {event, chunks} = await database.transaction(
    transaction => readExportData(transaction, request),
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
  const startTime = formatVenueTime(event.startsAt, event.timeZone)
    .replace('T', '-')
    .replace(':', '');
  return {
    fileName: `applications-${startTime}.${format}`,
    mimeType: exportMimeTypes[format],
    content:
      format === 'csv'
        ? Buffer.concat([BYTE_ORDER_MARK, ...chunks])
        : await encodeWorkbook(Buffer.concat(chunks), {
            name: SHEET_NAMES[language],
            isRightToLeft: language === 'ar',
          }),
  };
}
