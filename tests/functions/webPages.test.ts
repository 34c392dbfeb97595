import { once } from 'node:events';
import express from 'express';
import { LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { serveDeletionPage } from '@/functions/src/accountDeletion/serveDeletionPage';
import { serveLegalPage } from '@/functions/src/legal/serveLegalPage';

const SERVICES = {
  getOperatorEmail: () => 'support@example.com',
  getOperatorName: () => 'Sato & <Sons>',
};

let httpServer;

beforeAll(async () => {
  const application = express();
  for (const { name, createFunction } of [serveDeletionPage, serveLegalPage]) {
    application.use(`/${name}`, createFunction(SERVICES));
  }
  httpServer = application.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});
afterAll(() => void httpServer.close());

function requestPage(path) {
  return fetch(`http://127.0.0.1:${httpServer.address().port}/${path}`);
}

async function fetchHtml(path) {
  return (await requestPage(path)).text();
}

test.each(Object.entries(LEGAL_DOCUMENTS))(
  "serveLegalPage/%s has each of the app's paragraphs in both languages",
  async (name, { ja, en }) => {
    const paragraphs = [...ja, ...en].flatMap((section) => section.paragraphs);

    const html = await fetchHtml(`serveLegalPage/${name}`);

    expect(paragraphs.filter((paragraph) => !html.includes(escapeHtml(paragraph)))).toEqual([]);
  },
);

test("serveLegalPage shows the operator's name as text", async () => {
  expect(await fetchHtml('serveLegalPage/terms')).toContain('Sato &#38; &#60;Sons&#62;');
});

test('serveLegalPage returns 404 for an unknown document', async () => {
  expect((await requestPage('serveLegalPage/unknown')).status).toBe(404);
});

test.each(['serveDeletionPage', 'serveLegalPage/privacy'])(
  "%s links to the operator's address",
  async (path) => {
    expect(await fetchHtml(path)).toContain('mailto:support@example.com');
  },
);
