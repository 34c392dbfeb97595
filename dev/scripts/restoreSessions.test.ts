import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevServerServices } from '../server/createDevServerServices';
import { getStackEndpoints } from '../stacks';
import { restoreSessions } from './restoreSessions';

// Other tests keep their accounts in tenants, which `npm run dev` does not use.
const endpoints = { ...getStackEndpoints('test'), projectId: 'demo-restore-sessions' };
const server = createDevServerServices(endpoints);
const importDirectory = mkdtempSync(path.join(tmpdir(), 'ichizen-export-'));

async function importAccount(account) {
  const authDirectory = path.join(importDirectory, 'auth_export');
  mkdirSync(authDirectory, { recursive: true });
  writeFileSync(path.join(authDirectory, 'accounts.json'), JSON.stringify({ users: [account] }));
  await server.auth.importUsers([{ uid: account.localId }]);
}

afterAll(() => rmSync(importDirectory, { recursive: true }));

test.each([
  { history: 'no revocation', validSince: undefined, expectedTimeMs: 0 },
  { history: 'a revocation', validSince: '1700000000', expectedTimeMs: 1_700_000_000_000 },
])(
  'restoreSessions restores validSince of an account with $history',
  async ({ validSince, expectedTimeMs }) => {
    await importAccount({ localId: 'aoi', validSince });

    await restoreSessions(endpoints, importDirectory);

    const { tokensValidAfterTime } = await server.auth.getUser('aoi');
    expect(Date.parse(tokensValidAfterTime)).toBe(expectedTimeMs);
  },
);
