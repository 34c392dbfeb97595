import { once } from 'node:events';
import express from 'express';
import type { Endpoints } from '../endpoints';
import { startMailbox, type ReceivedMail } from './mailbox';
import { renderInboxPage } from './renderInboxPage';

/** Starts the SMTP server and the page that shows its mails. Codes sign in, so both stay on loopback. */
export async function startInbox({ ports }: Endpoints): Promise<() => void> {
  function printCode({ recipients, code }: ReceivedMail): void {
    console.log(`Code for ${recipients.join()}: ${code} (http://127.0.0.1:${ports.inbox})`);
  }
  const { mails, stopServer } = await startMailbox({ port: ports.smtp, onMail: printCode });

  const pageServer = express()
    .get('/', (_request, response) => response.send(renderInboxPage(mails)))
    .get('/codes/:email', ({ params }, response) =>
      response.send(mails.findLast(({ recipients }) => recipients.includes(params.email))?.code),
    )
    .listen(ports.inbox, '127.0.0.1');
  await once(pageServer, 'listening');

  return () => {
    stopServer();
    pageServer.close();
  };
}
