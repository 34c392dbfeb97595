import { startMailbox } from '@/dev/mail/mailbox';
import { requestSignInCode } from '@/functions/src/auth/requestSignInCode';
import { verifySignInCode } from '@/functions/src/auth/verifySignInCode';
import { createSmtpMailer } from '@/functions/src/mail/smtpMailer';
import { server } from './server';

let mailbox;

// Each test's mail goes through nodemailer to an SMTP server of its own.
server.mailer = createSmtpMailer(() => ({
  fromAddress: 'no-reply@example.com',
  host: '127.0.0.1',
  port: mailbox.port,
}));
beforeEach(startSmtpServer);
afterEach(stopSmtpServer);

export async function startSmtpServer() {
  mailbox = await startMailbox({ port: 0 });
}

export function stopSmtpServer() {
  mailbox.stopServer();
}

export function getMails() {
  return mailbox.mails;
}

/** Requests a sign-in code while signed out, and resolves to the code that SMTP delivered. */
export async function receiveSignInCode(email, { language = 'en', forwardedFor } = {}) {
  const headers = { 'x-forwarded-for': forwardedFor };
  await requestSignInCode.execute(server, { identity: null, data: { email, language }, headers });
  return getMails().at(-1).code;
}

/** Resolves to the uid that the code signs in as. */
export async function submitSignInCode(email, code) {
  const request = { identity: null, data: { email, code }, headers: {} };
  return getTokenUid((await verifySignInCode.execute(server, request)).customToken);
}

export function getTokenUid(customToken) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}
