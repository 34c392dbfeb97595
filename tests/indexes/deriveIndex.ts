const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const EQUALITY_MODES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

/**
 * Returns the composite index that `query` needs, or `null` if single-field indexes serve it.
 * Firestore accepts `equalityFields` in any order, followed by `sortFields` in their order.
 */
export function deriveIndex({ clauses }) {
  const equalityFields = clauses
    .filter(([, operator]) => operator in EQUALITY_MODES)
    .map(([field, operator]) => `${field} ${EQUALITY_MODES[operator]}`);
  const sortFields = deriveSortFields(clauses);

  // Firestore merges single-field indexes for a query that has only equality filters.
  const isCompound = sortFields.length > 0 && equalityFields.length + sortFields.length > 1;
  return isCompound ? { equalityFields, sortFields } : null;
}

/** Inequality fields without an `orderBy` follow in alphabetical order, in the last direction. */
function deriveSortFields(clauses) {
  const directionsByField = new Map(clauses.filter(([, operator]) => operator in DIRECTIONS));
  const getLastDirection = () => [...directionsByField.values()].at(-1) ?? 'asc';

  for (const [field, operator] of [...clauses].sort()) {
    if (operator in EQUALITY_MODES || directionsByField.has(field)) continue;
    directionsByField.set(field, getLastDirection());
  }

  // Every index ends with the document id, in its last direction unless it lists another.
  const idDirection = directionsByField.get('__name__');
  directionsByField.delete('__name__');
  if (idDirection && idDirection !== getLastDirection())
    directionsByField.set('__name__', idDirection);

  return [...directionsByField].map(([field, direction]) => `${field} ${DIRECTIONS[direction]}`);
}
