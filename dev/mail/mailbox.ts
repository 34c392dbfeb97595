import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  code: string;
}

interface MailboxOptions {
  /** 0 takes a free port. */
  port: number;
  onMail?: (mail: ReceivedMail) => void;
}

interface Mailbox {
  port: number;
  /** Oldest first. */
  mails: ReceivedMail[];
  stopServer: () => void;
}

/** Starts an SMTP server on loopback that keeps every mail in memory and relays none. */
export async function startMailbox({ port, onMail }: MailboxOptions): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finishDelivery) {
      simpleParser(stream).then((parsedMail) => {
        const mail = buildReceivedMail(parsedMail, session);
        mails.push(mail);
        onMail?.(mail);
        finishDelivery();
      }, finishDelivery);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  // A TCP server's address is never a pipe's path.
  const address = listener.address() as AddressInfo;
  return { port: address.port, mails, stopServer: () => smtpServer.close() };
}

function buildReceivedMail(
  { subject = '', text = '', html }: ParsedMail,
  { envelope }: SMTPServerSession,
): ReceivedMail {
  return {
    recipients: envelope.rcptTo.map(({ address }) => address),
    subject,
    text,
    html: html || '',
    code: /^\d{6}$/m.exec(text)?.[0] ?? '',
  };
}
