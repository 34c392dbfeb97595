import { once } from 'node:events';
import express from 'express';
import { serveWeb } from '@/functions/src/web/serveWeb';
import { server } from './server';

export const MAX_PAGE_BYTES = 30_000;

let httpServer;

beforeAll(async () => {
  httpServer = express()
    .use((request, response) => serveWeb.handle(server, request, response))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});
afterAll(() => void httpServer.close());

export function requestPath(path, language = 'en') {
  const headers = { 'accept-language': language, connection: 'close' };
  return fetch(`http://127.0.0.1:${httpServer.address().port}${path}`, { headers });
}

export async function fetchHtml(path, language) {
  return (await requestPath(path, language)).text();
}
