import { randomBytes } from 'node:crypto';
import { deleteApp, getApps } from 'firebase-admin/app';
import { createTestProjectServices } from '@/dev/functionsHost/createTestProjectServices';
import { getStackEndpoints } from '@/dev/stacks';
import { fetchDocument, getCollection } from '@/functions/src/runtime/database';

const stack = getStackEndpoints('test');

// Each test file has its own project, so files run in parallel, and none is slowed by the deleted
// documents and abandoned listeners of an earlier one.
export const endpoints = { ...stack, projectId: `demo-test-${randomBytes(6).toString('hex')}` };

let fixedNow = null;

/** The services of in-process handlers. */
export const server = {
  ...createTestProjectServices(stack, endpoints.projectId),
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
  const tenantPath = `emulator/v1/projects/${stack.projectId}/tenants/${projectId}`;
  const request = { method: 'DELETE' };
  fixedNow = null;
  await Promise.all([
    fetch(
      `http://127.0.0.1:${ports.firestore}/${projectPath}/databases/(default)/documents`,
      request,
    ),
    fetch(`http://127.0.0.1:${ports.auth}/${tenantPath}/accounts`, request),
  ]);
}

beforeEach(clearEmulators);
// The Admin SDK outlives the test file, whose modules an app would keep in memory.
afterAll(() => Promise.all(getApps().map(deleteApp)));
