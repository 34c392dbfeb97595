import { USERS } from '@/domain/users/user';
import { verifySignInCode } from '@/functions/src/auth/verifySignInCode';
import {
  getMails,
  receiveSignInCode,
  startSmtpServer,
  stopSmtpServer,
  submitSignInCode,
} from '../support/mail';
import { server, setServerTime, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('firebase-functions/logger');

const EMAIL = 'taro@example.com';

beforeEach(() => setElapsedSeconds(0));

function setElapsedSeconds(seconds) {
  setServerTime(Date.parse('2027-03-10T10:00:00Z') + seconds * 1000);
}

function buildWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('a first sign-in creates an account with the verified address', async () => {
  const uid = await submitSignInCode(EMAIL, await receiveSignInCode(EMAIL));

  expect(await server.auth.getUser(uid)).toMatchObject({ email: EMAIL, emailVerified: true });
});

test('a returning sign-in reaches the same account', async () => {
  const user = await createTestUser({ email: EMAIL });

  expect(await submitSignInCode(EMAIL, await receiveSignInCode(EMAIL))).toBe(user.id);
});

test('a sign-in accepts a full-width address and code', async () => {
  const user = await createTestUser({ email: EMAIL });
  const code = await receiveSignInCode('　Ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ');
  const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

  expect(await submitSignInCode(' TARO@example.com', fullWidthCode)).toBe(user.id);
});

test('a sign-in does not reach an account that holds the address unverified', async () => {
  const holder = await server.auth.createUser({ email: EMAIL, emailVerified: false });

  expect(await submitSignInCode(EMAIL, await receiveSignInCode(EMAIL))).not.toBe(holder.uid);
});

test('a sign-in rejects an account whose deletion has started', async () => {
  const user = await createTestUser({ email: EMAIL });
  await writeDocument(USERS, user.id, { status: 'deleted' });
  const code = await receiveSignInCode(EMAIL);

  await expect(submitSignInCode(EMAIL, code)).rejects.toMatchObject({ code: 'account-deleted' });
});

describe('the mail', () => {
  test.each([
    ['en', 'sign in to Ichizen'],
    ['ja', 'Ichizenにログイン'],
  ])('has the code in text and HTML, in language %s', async (language, expectedPhrase) => {
    const code = await receiveSignInCode(EMAIL, { language });

    const content = expect.stringMatching(new RegExp(`${expectedPhrase}.*${code}`, 's'));
    expect(getMails()).toMatchObject([{ recipients: [EMAIL], text: content, html: content }]);
  });

  test('goes to nobody for a comma-separated address', async () => {
    await expect(receiveSignInCode(`${EMAIL},hana@example.com`)).rejects.toMatchObject({
      values: { email: 'emailMultiple' },
    });

    expect(getMails()).toEqual([]);
  });
});

describe('a code', () => {
  let code;

  beforeEach(async () => {
    code = await receiveSignInCode(EMAIL);
  });

  test('is stored only as a hash, under a hash of its address', async () => {
    const [record] = (await server.firestore.collection('emailCodes').get()).docs;

    const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect({ id: record.id, ...record.data() }).toEqual({
      id: hash,
      codeHash: hash,
      failureCount: 0,
      expiresAt: expect.anything(),
    });
  });

  test('works just before 10 minutes have passed', async () => {
    setElapsedSeconds(599);

    expect(await submitSignInCode(EMAIL, code)).toEqual(expect.any(String));
  });

  test('expires after 10 minutes', async () => {
    setElapsedSeconds(600);

    await expect(submitSignInCode(EMAIL, code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  test('works once', async () => {
    await submitSignInCode(EMAIL, code);

    await expect(submitSignInCode(EMAIL, code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  test('does not work for another address', async () => {
    await expect(submitSignInCode('hana@example.com', code)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  test('works on the fifth attempt', async () => {
    for (const remainingCount of [4, 3, 2, 1]) {
      await expect(submitSignInCode(EMAIL, buildWrongCode(code))).rejects.toMatchObject({
        code: 'code-incorrect',
        values: { remainingCount },
      });
    }

    expect(await submitSignInCode(EMAIL, code)).toEqual(expect.any(String));
  });

  test('is compared with only 5 of 20 parallel wrong guesses, and then locked', async () => {
    const guesses = Array.from({ length: 20 }, () => submitSignInCode(EMAIL, buildWrongCode(code)));

    const errorCodes = (await Promise.allSettled(guesses)).map(({ reason }) => reason.code);

    expect(errorCodes.sort()).toEqual([
      ...Array(16).fill('code-attempts-exceeded'),
      ...Array(4).fill('code-incorrect'),
    ]);
    await expect(submitSignInCode(EMAIL, code)).rejects.toMatchObject({
      code: 'code-attempts-exceeded',
    });
  });

  test('cannot be resent within 60 seconds', async () => {
    setElapsedSeconds(59);

    await expect(receiveSignInCode(EMAIL)).rejects.toMatchObject({
      code: 'code-already-sent',
      values: { seconds: 1 },
    });
    expect(getMails()).toHaveLength(1);
  });

  test('is replaced by a resend', async () => {
    setElapsedSeconds(60);
    const newCode = await receiveSignInCode(EMAIL);

    await expect(submitSignInCode(EMAIL, code)).rejects.toMatchObject({ code: 'code-incorrect' });
    expect(await submitSignInCode(EMAIL, newCode)).toEqual(expect.any(String));
  });

  test('stays valid when a resend fails in an SMTP outage', async () => {
    setElapsedSeconds(60);
    stopSmtpServer();
    await expect(receiveSignInCode(EMAIL)).rejects.toMatchObject({ code: 'mail-not-sent' });

    expect(await submitSignInCode(EMAIL, code)).toEqual(expect.any(String));
  });
});

test('a request that failed in an SMTP outage can be repeated immediately', async () => {
  stopSmtpServer();
  await expect(receiveSignInCode(EMAIL)).rejects.toMatchObject({ code: 'mail-not-sent' });

  await startSmtpServer();

  expect(await receiveSignInCode(EMAIL)).toMatch(/^\d{6}$/);
});

test('an address gets 5 codes an hour, from any IP address', async () => {
  for (const index of [0, 1, 2, 3, 4]) {
    setElapsedSeconds(index * 60);
    await receiveSignInCode(EMAIL, { forwardedFor: `192.0.2.${index}` });
  }

  setElapsedSeconds(300);
  await expect(receiveSignInCode(EMAIL)).rejects.toMatchObject({
    code: 'code-requests-exceeded',
    values: { minutes: 55 },
  });
  setElapsedSeconds(3600);
  expect(await receiveSignInCode(EMAIL)).toMatch(/^\d{6}$/);
});

test('an IP address gets 60 codes an hour, whatever precedes it in X-Forwarded-For', async () => {
  await receiveSignInCode(EMAIL, { forwardedFor: '192.0.2.1' });
  const sendMail = jest.spyOn(server.mailer, 'sendMail').mockResolvedValue();
  for (let index = 1; index < 60; index += 1) {
    await receiveSignInCode(`member${index}@example.com`, {
      forwardedFor: `198.51.100.${index}, 192.0.2.1`,
    });
  }
  sendMail.mockRestore();

  await expect(
    receiveSignInCode('hana@example.com', { forwardedFor: '192.0.2.1' }),
  ).rejects.toMatchObject({ code: 'code-requests-exceeded' });
  expect(await receiveSignInCode('hana@example.com', { forwardedFor: '192.0.2.2' })).toMatch(
    /^\d{6}$/,
  );
});

test('a request within 60 seconds of a used code sends a new one', async () => {
  const uid = await submitSignInCode(EMAIL, await receiveSignInCode(EMAIL));

  expect(await submitSignInCode(EMAIL, await receiveSignInCode(EMAIL))).toBe(uid);
});

test.each(['second-device', undefined])(
  'a used code is rejected with requestId %s',
  async (requestId) => {
    const attempt = { email: EMAIL, code: await receiveSignInCode(EMAIL) };
    const verifyCode = (data) =>
      verifySignInCode.execute(server, { identity: null, data, headers: {} });
    await verifyCode({ ...attempt, requestId: 'first-device' });

    await expect(verifyCode({ ...attempt, requestId })).rejects.toMatchObject({
      code: 'code-expired',
    });
  },
);
