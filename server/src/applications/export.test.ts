import {sql} from 'drizzle-orm';
import {beforeAll, describe, expect, test} from 'vitest';
import {
  buildField,
  createApplicant,
  createEvent,
  updateEvent,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {readWorkbook} from '../../../test/support/workbook';
import {EXPORT_BATCH_SIZE} from './exportTable';

const backend = await setUpBackend();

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

/** An event with one optional field for each entry, and one application. */
async function createEventWithAnswers(entries) {
  const fields = [];
  const answers = {};
  for (const [index, {answer, ...overrides}] of entries.entries()) {
    const id = `field${index}`;
    fields.push(buildField(id, {required: false, ...overrides}));
    answers[id] = answer;
  }
  const event = await createEvent(backend, {fields});
  await createApplicant(backend, event, {answers});
  return event;
}

/** They all have the same creation time, so only their ids order them. */
function insertApplications(event, applicationCount) {
  return backend.context.database.execute(sql`
    with applicants as (
      insert into users (email, display_name, search_text, locale, created_on)
      select gen_random_uuid() || '@example.org', 'Member', '', 'en', current_date
      from generate_series(1, ${applicationCount}::integer)
      returning id
    )
    insert into applications (id, event_id, user_id, form_id, answers, status, created_at, updated_at)
    select gen_random_uuid(), events.id, applicants.id, events.form_id, '{}', 'submitted', now(), now()
    from events, applicants where events.id = ${event.id}`);
}

describe('text answers in a workbook', () => {
  const answers = [
    ARABIC_ANSWER,
    '0000012345',
    '=1+1',
    '+962 7 0000 0000',
    '_x0041_',
    '_x0041_x0042_',
    '_x005F_x000a_',
    '<b>&amp;</b> $& 🙂',
    '__proto__',
  ];
  let workbook;

  // One export for all cases, because each export starts a process.
  beforeAll(async () => {
    workbook = await exportWorkbook(
      await createEventWithAnswers(answers.map(answer => ({answer}))),
    );
  });

  test.each(answers)('%j is one text cell, exactly as typed', answer => {
    expect(
      workbook.rows[1][FIRST_ANSWER_COLUMN + answers.indexOf(answer)],
    ).toBe(answer);
  });

  test('each has one column', () => {
    expect(workbook.rows[1]).toHaveLength(FIRST_ANSWER_COLUMN + answers.length);
  });

  test('none is a formula', () => {
    expect(workbook.sheetXml).not.toContain('<f>');
  });
});

describe('the workbook', () => {
  test('writes every other type of answer as text', async () => {
    const options = ['a', 'b'];
    const event = await createEventWithAnswers([
      {type: 'number', answer: 0},
      {type: 'yesNo', answer: false},
      {type: 'single', options, answer: 'b'},
      {type: 'multi', options, answer: ['a', 'b']},
      {type: 'yesNo', answer: null},
    ]);

    const [, cells] = await exportAnswerColumns(event);
    expect(cells).toEqual(['0', 'No', 'Option b', 'Option a\nOption b', '']);
  });

  test.each([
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

  test('keeps earlier answers under their own headings after the form is edited', async () => {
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

  test('keeps one column for a question that was only translated', async () => {
    const event = await createEventWithAnswers([{answer: 'Irbid'}]);
    await updateEvent(backend, event, {
      fields: [buildField('field0', {label: {en: 'field0', ar: 'الجواب'}})],
    });
    expect(await exportAnswerColumns(event)).toEqual([['field0'], ['Irbid']]);
  });

  test('uses venue time in its rows and its file name', async ({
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

  test('is refused to a member', async () => {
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

  test('starts with a byte order mark', async () => {
    expect(await exportCsv(await createEvent(backend))).toBe(
      '\uFEFF"Name","Email","Status","Applied (Amman time)"\r\n',
    );
  });

  test.each([EXPORT_BATCH_SIZE, 2 * EXPORT_BATCH_SIZE + 1])(
    'lists each of %i applications once',
    async applicationCount => {
      const event = await createEvent(backend);
      await insertApplications(event, applicationCount);

      const [, ...rows] = (await exportCsv(event)).trimEnd().split('\r\n');
      expect(rows).toHaveLength(applicationCount);
      expect(new Set(rows).size).toBe(applicationCount);
    },
  );

  test.each([
    [ARABIC_ANSWER, '"أحب الرسم, و""المسرح""\nوالموسيقى"'],
    ['0000012345', '"0000012345"'],
    ['=1+1', `"'=1+1"`],
    ['@SUM(1)', `"'@SUM(1)"`],
    ['-1+1', `"'-1+1"`],
  ])(
    'writes %j as one cell that is no formula',
    async (answer, expectedCell) => {
      expect(
        await exportCsv(await createEventWithAnswers([{answer}])),
      ).toContain(`,${expectedCell}\r\n`);
    },
  );
});
