import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { deleteApp, getApp } from 'firebase-admin/app';
import { createDevServerServices } from '@/dev/server/createDevServerServices';
import { getStackEndpoints } from '@/dev/stacks';

const ROLES = { owner: 'member', member: 'member', moderator: 'moderator' };
export const ACTORS = [...Object.keys(ROLES), 'signed-out'];

const endpoints = { ...getStackEndpoints('test'), projectId: `demo-ichizen-rules-${process.pid}` };
const { firestore: adminDatabase } = createDevServerServices(endpoints);

let environment;
let databases;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: endpoints.projectId,
    firestore: {
      host: '127.0.0.1',
      port: endpoints.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  databases = Object.fromEntries(ACTORS.map((actor) => [actor, createContext(actor).firestore()]));
});

beforeEach(async () => {
  await environment.clearFirestore();
  const profiles = Object.entries(ROLES).map(([id, role]) => [
    `users/${id}`,
    { id, authId: id, role, status: 'active', isUnderReview: false },
  ]);
  await arrangeDocuments(Object.fromEntries(profiles));
});

afterAll(() => Promise.all([environment.cleanup(), deleteApp(getApp(endpoints.projectId))]));

function createContext(actor) {
  return actor === 'signed-out'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(actor);
}

/** Returns the database as one of ACTORS sees it. A signed-in actor's name is their uid. */
export function getDatabase(actor) {
  return databases[actor];
}

/** Writes documents by path, with the rules off. */
export function arrangeDocuments(documentsByPath) {
  const batch = adminDatabase.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(adminDatabase.doc(path), data);
  }
  return batch.commit();
}

/** Runs `request` as each of ACTORS, and returns those whom the rules allow. */
export async function findAllowedActors(request) {
  const allowedActors = [];
  for (const actor of ACTORS) {
    try {
      await request(getDatabase(actor));
      allowedActors.push(actor);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedActors;
}
