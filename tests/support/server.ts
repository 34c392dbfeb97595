import { createDevServerServices } from '@/dev/server/createDevServerServices';
import { getStackEndpoints } from '@/dev/stacks';
import { fetchDocument, getCollection } from '@/functions/src/runtime/database';

const stack = getStackEndpoints('test');

// A screen test shares the Functions emulator's project, so its triggers run. A Node test gets its
// worker's own project, where it runs in parallel and calls triggers itself.
const isScreenTest = globalThis.navigator?.product === 'ReactNative';
export const endpoints = isScreenTest
  ? stack
  : { ...stack, projectId: `demo-ichizen-worker-${process.pid}` };

let fixedNow = null;

/** The services of in-process handlers. */
export const server = {
  ...createDevServerServices(endpoints),
  getNow: () => fixedNow ?? new Date(),
};

export function setServerTime(isoInstant) {
  fixedNow = new Date(isoInstant);
}

export function readDocument(definition, id) {
  return fetchDocument(server, definition, id);
}

/** Reads the documents whose fields equal `filters`. */
export async function readDocuments(definition, filters = {}) {
  const query = Object.entries(filters).reduce(
    (source, [field, value]) => source.where(field, '==', value),
    getCollection(server, definition),
  );
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Merges `fields` into a document, to arrange a state directly. */
export function writeDocument(definition, id, fields) {
  return getCollection(server, definition).doc(id).set(fields, { merge: true });
}

export async function clearEmulators() {
  const { projectId, ports } = endpoints;
  const projectPath = `emulator/v1/projects/${projectId}`;
  const request = { method: 'DELETE' };
  fixedNow = null;
  await fetch(
    `http://127.0.0.1:${ports.firestore}/${projectPath}/databases/(default)/documents`,
    request,
  );
  await fetch(`http://127.0.0.1:${ports.auth}/${projectPath}/accounts`, request);
}

beforeEach(clearEmulators);
