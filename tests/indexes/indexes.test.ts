import { isDeepStrictEqual } from 'node:util';
import { getRankingFilters, RANKING_ORDER } from '@/domain/points/ranking';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';
import { RETAINED_RECORDS } from '@/functions/src/accountDeletion/anonymizeRecords';
import { deriveIndex } from './deriveIndex';
import { readQueries } from './readQueries';

// The emulator serves every query, so a missing index would otherwise fail only in production.

const REVERSED_RANKING_ORDER = RANKING_ORDER.map(([field, direction]) => [
  field,
  direction === 'asc' ? 'desc' : 'asc',
]);

/** The queries that readQueries cannot read, because a collection or a clause is computed. */
const COMPUTED_QUERIES = {
  'rankingRepository.ts#buildScoresQuery': buildRankingQueries(RANKING_ORDER),
  'rankingRepository.ts#fetchChangedScores': buildRankingQueries([
    ['reachedAt', '>'],
    ...RANKING_ORDER,
  ]),
  'getOwnPosition.ts#buildRankingQuery': buildRankingQueries(RANKING_ORDER),
  'getOwnPosition.ts#readPosition': [
    buildScoresQuery('isCounted ==, countedKey <'),
    buildScoresQuery('countedPrefecture ==, isCounted ==, countedKey <'),
    ...buildRankingQueries([['isCounted', '=='], ...RANKING_ORDER]),
    // limitToLast runs the query in reverse.
    ...buildRankingQueries(REVERSED_RANKING_ORDER),
  ],
  'countedScores.ts#buildCountedQuery': [
    buildScoresQuery('countedKey >='),
    buildScoresQuery('countedPrefecture ==, countedKey >='),
  ],
  'refreshScoreHistograms.ts#countChangedScores': [buildScoresQuery('isCounted ==')],
  'walletRepository.ts#buildOwnRecordsQuery': [
    buildOwnRecordsQuery('payouts', 'userId'),
    buildOwnRecordsQuery('purchases', 'userId'),
    buildOwnRecordsQuery('tips', 'fromId'),
    buildOwnRecordsQuery('tips', 'toId'),
  ],
  // This orders by document id only.
  'runMigrations.ts#migrateNextBatch': [],
  'anonymizeRecords.ts#anonymizeRecords': RETAINED_RECORDS.map(({ path, userField }) =>
    buildEqualityQuery(path, [userField]),
  ),
  'syncAuthorVisibility.ts#buildBatchQuery': ['posts', 'comments'].map((collection) =>
    buildEqualityQuery(collection, ['authorId', 'status', 'hiddenReason']),
  ),
  // Account deletion has the same equality filters.
  'exportRepository.ts#fetchOwnRecords': [],
};

function buildRankingQueries(order) {
  return [null, '13'].map((prefecture) => ({
    collection: 'scores',
    clauses: [...getRankingFilters({ prefecture }), ...order],
  }));
}

function buildScoresQuery(clauses) {
  return { collection: 'scores', clauses: parseClauses(clauses) };
}

function buildOwnRecordsQuery(collection, userField) {
  return { collection, clauses: parseClauses(`${userField} ==, createdAt desc`) };
}

function buildEqualityQuery(collection, fields) {
  return { collection, clauses: fields.map((field) => [field, '==']) };
}

function parseClauses(text) {
  return text.split(', ').map((clause) => clause.split(' '));
}

function isServedBy(query, { collectionGroup, queryScope, fields }) {
  if (collectionGroup !== query.collection || queryScope !== 'COLLECTION') return false;
  const { equalityFields, sortFields } = deriveIndex(query);
  const names = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return (
    isDeepStrictEqual(new Set(names.slice(0, -sortFields.length)), new Set(equalityFields)) &&
    names.slice(-sortFields.length).join() === sortFields.join()
  );
}

const { queries: literalQueries, unreadableLocations } = readQueries();
const queries = [...literalQueries, ...Object.values(COMPUTED_QUERIES).flat()];
const compoundQueries = queries.filter((query) => deriveIndex(query) !== null);

test('COMPUTED_QUERIES lists exactly the queries that cannot be read from the source', () => {
  expect(unreadableLocations.sort()).toEqual(Object.keys(COMPUTED_QUERIES).sort());
});

test('every compound query has a composite index', () => {
  expect(
    compoundQueries.filter((query) => !indexes.some((index) => isServedBy(query, index))),
  ).toEqual([]);
});

test('every composite index serves a query', () => {
  expect(
    indexes.filter((index) => !compoundQueries.some((query) => isServedBy(query, index))),
  ).toEqual([]);
});

test('no other query uses a field that is exempt from single-field indexes', () => {
  const usedFields = queries
    .filter((query) => !compoundQueries.includes(query))
    .flatMap(({ collection, clauses }) =>
      clauses.map(([field]) => `${collection}.${field.split('.')[0]}`),
    );
  const exemptFields = fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );

  const isExempt = (field) =>
    [field, field.replace(/\..*/, '.*')].some((name) => exemptFields.includes(name));
  expect(usedFields.filter((field) => !field.endsWith('__name__') && isExempt(field))).toEqual([]);
});

test.each([
  ['a ==, b in', undefined],
  ['a <, a desc', undefined],
  ['a ==, b !=', ['b ASCENDING']],
  ['a ==, b desc, __name__ desc', ['b DESCENDING']],
  ['a desc, __name__ asc', ['a DESCENDING', '__name__ ASCENDING']],
  ['c >, b >, d desc', ['d DESCENDING', 'b DESCENDING', 'c DESCENDING']],
])('deriveIndex for (%s) has the sort fields %j', (clauses, expected) => {
  expect(deriveIndex({ clauses: parseClauses(clauses) })?.sortFields).toEqual(expected);
});
