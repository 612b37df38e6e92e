import type {NetworkEvent} from '@halqa/contract';
import type {SharedFile} from '../../services/platform';

// RFC 5545 allows 75 bytes a line, and a continuation starts with a space.
const MAX_LINE_BYTES = 74;

function encodeUtf8(text: string): number[] {
  const units = encodeURIComponent(text).match(/%..|./g) ?? [];
  return units.map(unit =>
    unit.length === 1 ? unit.charCodeAt(0) : parseInt(unit.slice(1), 16),
  );
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function formatInstant(instant: string | Date): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

function foldLine(line: string): string {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encodeUtf8(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 0;
    }
    foldedLine += character;
    byteCount += characterBytes;
  }
  return foldedLine;
}

/** Built on the phone, so that it works offline. */
export function createCalendarFile(event: NetworkEvent): SharedFile {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Halqa//Events//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `SEQUENCE:${event.version}`,
    `DTSTAMP:${formatInstant(new Date())}`,
    `DTSTART:${formatInstant(event.startsAt)}`,
    `DTEND:${formatInstant(event.endsAt)}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    `DESCRIPTION:${escapeText(event.description)}`,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ];
  return {
    fileName: 'event.ics',
    mimeType: 'text/calendar',
    content: Uint8Array.from(encodeUtf8(lines.map(foldLine).join('\r\n'))),
  };
}
