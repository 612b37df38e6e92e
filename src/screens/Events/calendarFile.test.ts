import {createCalendarFile} from './calendarFile';

function createCalendarText(overrides) {
  const {content} = createCalendarFile({
    id: 'event-id',
    version: 1,
    title: 'Training',
    location: 'Hall',
    description: 'Practice',
    startsAt: '2027-01-20T15:00:00.000Z',
    endsAt: '2027-01-20T17:00:00.000Z',
    ...overrides,
  });
  return Buffer.from(content).toString();
}

it('escapes separators and line breaks', () => {
  expect(createCalendarText({location: 'Hall, A;B\\C\nEND:VEVENT'})).toContain(
    String.raw`LOCATION:Hall\, A\;B\\C\nEND:VEVENT`,
  );
});

it('folds lines at 75 bytes without splitting a character', () => {
  const description = 'ورشة المسرح 🎭 '.repeat(30);
  const text = createCalendarText({description});
  const byteCounts = text.split('\r\n').map(line => Buffer.byteLength(line));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
  expect(text.replaceAll('\r\n ', '')).toContain(`DESCRIPTION:${description}`);
});
