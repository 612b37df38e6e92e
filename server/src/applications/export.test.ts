import {beforeAll, describe, expect, it} from 'vitest';
import {
  buildField,
  createApplicant,
  createEvent,
  updateEvent,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {startTestBackend} from '../../../test/support/testBackend';
import {readWorkbook} from '../../../test/support/workbook';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
  return backend.close;
});

const FIRST_ANSWER_COLUMN = 4;
const ARABIC_ANSWER = 'أحب الرسم, و"المسرح"\nوالموسيقى';

const sendExport = (params, query) =>
  backend.editor.send('exportApplications', {params, query});
const exportWorkbook = async (event, query) =>
  readWorkbook((await sendExport(event, query)).body);

async function exportAnswerColumns(event) {
  const {rows} = await exportWorkbook(event);
  return rows.map(row => row.slice(FIRST_ANSWER_COLUMN));
}

async function createEventWithAnswer(answer, fieldOverrides = {}) {
  const event = await createEvent(backend, {
    fields: [buildField('answer', fieldOverrides)],
  });
  await createApplicant(backend, event, {answers: {answer}});
  return event;
}

describe('the workbook', () => {
  it.each([
    ARABIC_ANSWER,
    '0000012345',
    '=1+1',
    '+962 7 0000 0000',
    '_x0041_',
    '_x0041_x0042_',
    '_x005F_x000a_',
    '<b>&amp;</b> $& 🙂',
    '__proto__',
  ])('holds %j in one text cell, exactly as typed', async answer => {
    const {rows, sheetXml} = await exportWorkbook(
      await createEventWithAnswer(answer),
    );
    expect(rows[1].slice(FIRST_ANSWER_COLUMN)).toEqual([answer]);
    expect(sheetXml).not.toContain('<f>');
  });

  it.each([
    ['number', 0, '0'],
    ['yesNo', false, 'No'],
    ['single', 'b', 'Option b'],
    ['multi', ['a', 'b'], 'Option a\nOption b'],
    ['yesNo', null, ''],
  ])('writes the %s answer %j as %j', async (type, answer, expected) => {
    const event = await createEventWithAnswer(answer, {
      type,
      required: false,
      options: ['a', 'b'],
    });
    expect(await exportAnswerColumns(event)).toEqual([['answer'], [expected]]);
  });

  it.each([
    ['ar', 'الاسم', true],
    ['en', 'Name', false],
  ])(
    'has headings and direction for locale %s, even with no applications',
    async (locale, heading, isRightToLeft) => {
      const {rows, sheetXml} = await exportWorkbook(
        await createEvent(backend),
        {locale},
      );
      expect(rows.map(row => row[0])).toEqual([heading]);
      expect(sheetXml.includes('rightToLeft="1"')).toBe(isRightToLeft);
    },
  );

  it('keeps earlier answers under their own headings after the form is edited', async () => {
    const buildDayField = options =>
      buildField('day', {type: 'single', options});
    const event = await createEvent(backend, {
      fields: [
        buildDayField(['a', 'b']),
        buildField('city'),
        buildField('school'),
      ],
    });
    await createApplicant(backend, event, {
      answers: {day: 'b', city: 'Irbid', school: 'North'},
    });
    await updateEvent(backend, event, {
      fields: [
        buildField('age'),
        buildField('city', {label: {en: 'birthplace'}}),
        buildDayField(['a']),
      ],
    });
    await createApplicant(backend, event, {
      answers: {age: '19', city: 'Salt', day: 'a'},
    });
    expect(await exportAnswerColumns(event)).toEqual([
      ['age', 'birthplace', 'day', 'city', 'school'],
      ['', '', 'Option b', 'Irbid', 'North'],
      ['19', 'Salt', 'Option a', '', ''],
    ]);
  });

  it('keeps one column for a question that was only translated', async () => {
    const event = await createEventWithAnswer('Irbid');
    await updateEvent(backend, event, {
      fields: [buildField('answer', {label: {en: 'answer', ar: 'الجواب'}})],
    });
    expect(await exportAnswerColumns(event)).toEqual([['answer'], ['Irbid']]);
  });

  it('uses venue time in its rows and its file name', async ({
    onTestFinished,
  }) => {
    backend.clock.setTime('2026-01-10T22:30:00Z');
    onTestFinished(backend.clock.reset);
    const event = await createEvent(backend, {
      startsAt: '2027-01-20T18:00',
      endsAt: '2027-01-20T20:00',
    });
    const {user} = await createApplicant(backend, event);
    const {headers, body} = await sendExport(event, {locale: 'ar'});
    expect(headers.get('content-disposition')).toContain(
      'applications-2027-01-20-1800.xlsx',
    );
    expect(readWorkbook(body).rows[1]).toEqual([
      user.displayName,
      user.email,
      'تم التقديم',
      '2026-01-11 01:30',
    ]);
  });

  it('is refused to a member', async () => {
    const member = await insertMember(backend);
    const {status} = await member.send('exportApplications', {
      params: await createEvent(backend),
    });
    expect(status).toBe(403);
  });
});

describe('the CSV file', () => {
  const exportCsv = async event =>
    (await sendExport(event, {format: 'csv'})).body.toString();

  it('starts with a byte order mark', async () => {
    expect(await exportCsv(await createEvent(backend))).toBe(
      '\uFEFF"Name","Email","Status","Applied (Amman time)"\r\n',
    );
  });

  it.each([
    [ARABIC_ANSWER, '"أحب الرسم, و""المسرح""\nوالموسيقى"'],
    ['0000012345', '"0000012345"'],
    ['=1+1', `"'=1+1"`],
    ['@SUM(1)', `"'@SUM(1)"`],
    ['-1+1', `"'-1+1"`],
  ])(
    'writes %j as one cell that is no formula',
    async (answer, expectedCell) => {
      expect(await exportCsv(await createEventWithAnswer(answer))).toContain(
        `,${expectedCell}\r\n`,
      );
    },
  );
});
