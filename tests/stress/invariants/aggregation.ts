/** Returns the documents whose fields equal `filters`. */
export function selectDocuments(documents, filters) {
  const entries = Object.entries(filters);
  return documents.filter((document) =>
    entries.every(([field, value]) => document[field] === value),
  );
}

export function findDocument(documents, id) {
  return documents.find((document) => document.id === id);
}

export function sumField(documents, field) {
  return documents.reduce((sum, document) => sum + document[field], 0);
}

export function sumLedger(ledger, filters) {
  return sumField(selectDocuments(ledger, filters), 'amount');
}

export function excludeDeleted(documents) {
  return documents.filter(({ status }) => status !== 'deleted');
}
