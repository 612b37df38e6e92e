import {randomUUID} from 'node:crypto';
import {verify} from '@node-rs/argon2';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {dumpDatabase, runQuery} from '../../../test/support/databaseInspection';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {HOUR_MS, MINUTE_MS} from '../runtime/clock';

const PASSWORD = 'a long password 123';
const backend = await setUpBackend();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.org`;
});
afterEach(() => {
  backend.clock.reset();
  vi.restoreAllMocks();
});

const sendCodeRequest = (body = {}) =>
  backend.guest.send('requestCode', {body: {email, ...body}});
const verifyCode = (code, body = {}) =>
  backend.guest.send('verifyCode', {
    body: {email, code, displayName: 'Lina', ...body},
  });
const signIn = (password, body = {}) =>
  backend.guest.send('signInWithPassword', {body: {email, password, ...body}});
const createWrongCode = code => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

async function requestCode() {
  expect(await getOutcome(sendCodeRequest())).toBe('202');
  return backend.mail.findLatestCode(email);
}

describe('sign-in by code', () => {
  test('registers a member with both notification toggles on', async () => {
    const {body} = await verifyCode(await requestCode(), {
      locale: 'ar',
      role: 'editor',
    });
    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      role: 'member',
      displayName: 'Lina',
      locale: 'ar',
      notifyEvents: true,
      notifyQuizzes: true,
      hasPassword: false,
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    });
  });

  test('leaves the profile of an existing account unchanged', async () => {
    const member = await backend.createMember({email});
    const {body} = await verifyCode(await requestCode(), {locale: 'ar'});
    expect(body.user).toEqual(member.user);
  });

  test('keeps the code valid when a new account has no display name', async () => {
    const code = await requestCode();
    expect(await getOutcome(verifyCode(code, {displayName: undefined}))).toBe(
      '400 displayNameRequired',
    );
    expect(await getOutcome(verifyCode(code))).toBe('200');
  });

  describe('the mail', () => {
    let mail;

    beforeEach(async () => {
      await sendCodeRequest({locale: 'ar'});
      mail = backend.mail.messages.at(-1);
    });

    test('has no code in its subject', () => {
      expect(mail.subject).toBe('رمز تسجيل الدخول');
    });

    test.each(['text', 'html'])(
      'has neither the code nor the name Halqa in a preview of its %s',
      part => {
        const preview = mail[part].replace(/<[^>]*>/g, '').slice(0, 400);
        expect(preview).not.toMatch(/\d|Halqa|حلقة/);
      },
    );

    test('has both languages, the requested one first', () => {
      expect(mail.html).toMatch(
        /lang="ar" dir="rtl".*\d{8}.*lang="en" dir="ltr"/s,
      );
    });

    test('references no remote resource', () => {
      expect(mail.html).not.toMatch(/https?:|src=/);
    });
  });

  test('reports an address that the SMTP server does not know as a field error', async () => {
    vi.spyOn(backend.context.mailer, 'send').mockRejectedValueOnce({
      command: 'RCPT TO',
      response: '550 5.1.1 No such user',
    });
    const {body} = await sendCodeRequest();
    expect(body.error.fields).toEqual({email: {code: 'invalidEmail'}});
  });

  test('accepts a code once, even from concurrent requests', async () => {
    const code = await requestCode();
    expect(await countOutcomes(4, () => verifyCode(code))).toEqual({
      200: 1,
      '400 wrongCode': 3,
    });
  });

  test("refuses another address's code", async () => {
    const code = await requestCode();
    expect(await getOutcome(verifyCode(code, {email: `other-${email}`}))).toBe(
      '400 wrongCode',
    );
  });

  test('accepts an earlier code whose mail arrived late', async () => {
    const firstCode = await requestCode();
    await requestCode();
    expect(await getOutcome(verifyCode(firstCode))).toBe('200');
  });

  test.each([
    [9, '200'],
    [10, '400 wrongCode'],
  ])('after %i minutes a code returns %s', async (minutes, expected) => {
    const code = await requestCode();
    backend.clock.advanceBy(minutes * MINUTE_MS);
    expect(await getOutcome(verifyCode(code))).toBe(expected);
  });

  test.each([
    [4, '200'],
    [5, '400 wrongCode'],
  ])(
    'after %i failed attempts a code returns %s',
    async (tryCount, expected) => {
      const code = await requestCode();
      await countOutcomes(tryCount, () => verifyCode(createWrongCode(code)));
      expect(await getOutcome(verifyCode(code))).toBe(expected);
    },
  );

  test('sends five codes an hour to one address', async () => {
    expect(await countOutcomes(8, () => sendCodeRequest())).toEqual({
      202: 5,
      '429 tooManyCodes': 3,
    });
    backend.clock.advanceBy(HOUR_MS);
    expect(await getOutcome(sendCodeRequest())).toBe('202');
  });

  test('never accepts a code whose mail fails, since it is not counted', async () => {
    let outcome;
    vi.spyOn(backend.context.mailer, 'send').mockImplementation(
      async ({text}) => {
        outcome = await getOutcome(verifyCode(text.match(/\d{8}/)[0]));
        throw new Error('Timeout');
      },
    );
    await sendCodeRequest();
    expect(outcome).toBe('400 wrongCode');
  });

  test.each([
    ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
    ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ])(
    'accepts %s digits with spaces and direction marks',
    async (_name, digits) => {
      const typedCode = (await requestCode()).replace(
        /\d/g,
        digit => digits[digit],
      );
      expect(await getOutcome(verifyCode(` \u200F${typedCode}\u200E `))).toBe(
        '200',
      );
    },
  );

  test('finds one account whatever the case, spaces and direction marks', async () => {
    const member = await backend.createMember({email});
    await sendCodeRequest({email: `\u200F${email.toUpperCase()} `});
    const {body} = await verifyCode(backend.mail.findLatestCode(email), {
      email: ` \u202B${email}\u202C`,
    });
    expect(body.user.id).toBe(member.user.id);
  });
});

describe('sign-in by password', () => {
  let member;
  beforeEach(async () => {
    member = await backend.createMember({email, password: PASSWORD});
  });

  test('accepts the password with its digits in either script', async () => {
    const {body} = await signIn('a long password ١٢٣');
    expect(body.user).toMatchObject({id: member.user.id, hasPassword: true});
  });

  test('sets no password without a valid code', async () => {
    const password = 'another password';
    await verifyCode(createWrongCode(await requestCode()), {password});
    await member.call('updateMe', {body: {password}});
    expect(await getOutcome(signIn(password))).toBe('400 wrongPassword');
  });

  test('a new password replaces the old one', async () => {
    await backend.createMember({email, password: 'another password'});

    expect(await getOutcome(signIn(PASSWORD))).toBe('400 wrongPassword');
    expect(await getOutcome(signIn('another password'))).toBe('200');
  });

  test('a new password ends the other sessions', async () => {
    await backend.createMember({email, password: 'another password'});

    expect(await getOutcome(member.send('getMe'))).toBe('401 unauthenticated');
  });

  test('a code without a password keeps the password and the other sessions', async () => {
    await verifyCode(await requestCode());
    expect(await member.call('getMe')).toMatchObject({hasPassword: true});
  });

  test('refuses the old password when a reset commits during the check', async () => {
    const reset = await backend.context.database.$client.connect();
    await reset.query('begin');
    await reset.query(
      "update users set password_hash = 'new' where email = $1",
      [email],
    );
    const outcome = getOutcome(signIn(PASSWORD));
    try {
      await expect
        .poll(() =>
          runQuery(
            backend.databaseUrl,
            'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
            [reset.processID],
          ),
        )
        .toHaveLength(1);
    } finally {
      await reset.query('commit');
      reset.release();
    }
    expect(await outcome).toBe('400 wrongPassword');
  });

  test('allows ten wrong passwords in 15 minutes', async () => {
    expect(await countOutcomes(12, () => signIn('wrong'))).toEqual({
      '400 wrongPassword': 10,
      '429 tooManyPasswords': 2,
    });
    expect(await getOutcome(signIn(PASSWORD))).toBe('429 tooManyPasswords');
    backend.clock.advanceBy(15 * MINUTE_MS);
    expect(await getOutcome(signIn(PASSWORD))).toBe('200');
  });

  test('does not count a correct password', async () => {
    await countOutcomes(9, () => signIn('wrong'));
    await signIn(PASSWORD);
    expect(await getOutcome(signIn(PASSWORD))).toBe('200');
  });

  test('a code still works past the password limit', async () => {
    await countOutcomes(10, () => signIn('wrong'));
    expect(await getOutcome(verifyCode(await requestCode()))).toBe('200');
  });
});

test('responses are identical for registered and unregistered addresses', async () => {
  async function collectResponses(address) {
    const responses = [
      await verifyCode('00000000', {email: address, displayName: undefined}),
      await signIn('wrong', {email: address}),
      await sendCodeRequest({email: address}),
    ];
    return responses.map(({status, body}) => ({status, body}));
  }
  const expected = await collectResponses(email);
  for (const password of [undefined, PASSWORD]) {
    const {user} = await backend.createMember({password});
    expect(await collectResponses(user.email)).toEqual(expected);
  }
});

test('a dump holds no token, password, code or unregistered address', async () => {
  const {token} = await backend.createMember({password: PASSWORD});
  const code = await requestCode();
  const dump = await dumpDatabase(backend.databaseUrl);
  expect(
    [token, PASSWORD, code, email].filter(secret => dump.includes(secret)),
  ).toEqual([]);
});

test('a password hash is argon2id and useless without the secret', async () => {
  await backend.createMember({email, password: PASSWORD});
  const [{hash}] = await runQuery(
    backend.databaseUrl,
    'select password_hash as hash from users where email = $1',
    [email],
  );
  expect(hash).toMatch(/^\$argon2id\$/);
  expect(await verify(hash, PASSWORD)).toBe(false);
});
