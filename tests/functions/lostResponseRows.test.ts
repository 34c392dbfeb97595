import { readFileSync } from 'node:fs';
import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';

/** These change nothing that a member has asked for. Names that start with `get` only read. */
const EXEMPT_NAMES = ['ensureLikeHistogram', 'logErrorReport', 'preparePurchase'];

test('each callable that changes data has a row in tests/screens/lostResponseRows.ts', () => {
  const source = readFileSync('tests/screens/lostResponseRows.ts', 'utf8');
  const rowHeaders = source.match(/callables: \[[^\]]+\]/g).join();

  const missingNames = FUNCTION_DEFINITIONS.filter(({ execute }) => execute)
    .map(({ name }) => name)
    .filter((name) => !name.startsWith('get') && !EXEMPT_NAMES.includes(name))
    .filter((name) => !rowHeaders.includes(`'${name}'`));

  expect(missingNames).toEqual([]);
});
