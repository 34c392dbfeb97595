import { readDocuments } from './server';

/** Resolves to `field` of each document, oldest first. */
export async function readInOrder(definition, field) {
  const documents = await readDocuments(definition);
  return documents
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((document) => document[field]);
}
