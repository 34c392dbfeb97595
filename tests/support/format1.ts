import authUsers from '../fixtures/format1/auth.json';
import encodedDocuments from '../fixtures/format1/firestore.json';
import { server } from './server';

function decodeValue(_key, value) {
  if (value?.$timestamp) return new Date(value.$timestamp);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** The fixture's documents by path. */
export const FORMAT_1_DOCUMENTS = JSON.parse(JSON.stringify(encodedDocuments), decodeValue);

/** Writes the documents and Auth users of tests/fixtures/format1 to the emulators. */
export async function loadFormat1Fixture() {
  for (const { uid, email, emailVerified } of authUsers) {
    await server.auth.createUser({ uid, email, emailVerified });
  }
  const batch = server.firestore.batch();
  for (const [path, fields] of Object.entries(FORMAT_1_DOCUMENTS)) {
    batch.create(server.firestore.doc(path), fields);
  }
  await batch.commit();
}
