import { ApiError } from '@/domain/api/errors';
import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';
import { CALL_ARRANGERS } from '../support/callableInputs';
import '../support/mail';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
} from '../support/moderation';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

jest.mock('firebase-functions/logger');

const CALLABLES = FUNCTION_DEFINITIONS.filter(({ execute }) => execute);

const LONGEST_ID = 'a'.repeat(200);

const VALUES_BY_TYPE = {
  string: '1',
  number: 1,
  boolean: true,
  array: [['1']],
  object: { length: 1 },
};

/** By JSON type: the values that every field of that type rejects. */
const INVALID_VALUES = {
  string: {
    '8 MB of text': 'a'.repeat(8_000_000),
    'a lone high surrogate': 'ab\ud83d',
    'a lone low surrogate': '\ude00ab',
  },
  number: { 'a fraction': 1_000.5, 'an unsafe integer': 2 ** 53, NaN: NaN, Infinity: Infinity },
  array: { '1,000 items': Array.from({ length: 1_000 }, (_, index) => `media://${index}`) },
};

const INVALID_IDS = {
  'an empty id': '',
  'one slash': 'a/b',
  'two slashes': 'a/b/c',
  'two dots': '..',
  'a reserved id': '__id__',
  "an id over Firestore's 1,500 bytes": 'a'.repeat(1_501),
};

/** By JSON type: values that a field may accept, and that its handler must then survive. */
const EXTREME_VALUES = {
  string: {
    'the longest id': LONGEST_ID,
    'a prototype key': 'constructor',
    'a NUL character': 'a\0b',
    'a nested upload path': 'media://a/b',
    'the first date': '0000-01-01',
    'the last date': '9999-12-31',
    'the first instant': '0000-01-01T00:00:00Z',
    'the last instant': '9999-12-31T23:59:59Z',
    'empty text': '',
  },
  number: { zero: 0, 'a negative integer': -1, 'the largest integer': Number.MAX_SAFE_INTEGER },
};

/** The codes that name bad input. Any other rejection could hide a missing check. */
const INPUT_ERROR_CODES = ['invalid-input', 'photo-invalid', 'photo-too-large'];

function getJsonType(value) {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

function getInvalidValues(value, path) {
  const type = getJsonType(value);
  const otherTypes = Object.entries(VALUES_BY_TYPE).filter(([otherType]) => otherType !== type);
  const isId = /(\.id|Id)$/.test(path);
  return { ...Object.fromEntries(otherTypes), ...INVALID_VALUES[type], ...(isId && INVALID_IDS) };
}

function getExtremeValues(value) {
  return { ...EXTREME_VALUES[getJsonType(value)], null: null, undefined: undefined };
}

/** Yields copies of `value` in which it, or one field at any depth, is replaced. */
function* generateMutations(value, getReplacements, path = 'input') {
  for (const [name, replacement] of Object.entries(getReplacements(value, path))) {
    yield { description: `${path} as ${name}`, input: replacement };
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, field] of Object.entries(value)) {
    for (const mutation of generateMutations(field, getReplacements, `${path}.${key}`)) {
      const input = Array.isArray(value) ? [mutation.input] : { ...value, [key]: mutation.input };
      yield { ...mutation, input };
    }
  }
}

/** Resolves to each mutation's outcome: `accepted`, an error code, or `internal` with its cause. */
async function callWithMutations(callable, getReplacements) {
  const { caller, input: validInput } = await CALL_ARRANGERS[callable.name]();
  const results = [];
  for (const { description, input } of generateMutations(validInput, getReplacements)) {
    const outcome = await caller.call(callable, input).then(
      () => 'accepted',
      (error) => (error instanceof ApiError ? error.code : `internal: ${error}`),
    );
    results.push({ description, outcome });
  }
  return { validInput, results };
}

describe.each(CALLABLES)('$name', (callable) => {
  test('has an entry in CALL_ARRANGERS', () => {
    expect(CALL_ARRANGERS).toHaveProperty(callable.name);
  });

  test('rejects a wrong type, an oversized value, a lone surrogate and a malformed id in each field', async () => {
    const { validInput, results } = await callWithMutations(callable, getInvalidValues);

    // Otherwise the rejections could have another cause, or leave a field out.
    expect(callable.inputSchema.safeParse(validInput).error).toBeUndefined();
    expect(Object.keys(validInput ?? {}).sort()).toEqual(
      Object.keys((callable.inputSchema.unwrap?.() ?? callable.inputSchema).shape ?? {}).sort(),
    );
    expect(results.filter(({ outcome }) => !INPUT_ERROR_CODES.includes(outcome))).toEqual([]);
  });

  test('responds to an extreme or missing value in each field without an internal error', async () => {
    const { results } = await callWithMutations(callable, getExtremeValues);

    expect(results.filter(({ outcome }) => outcome.startsWith('internal'))).toEqual([]);
  });
});

test('setCaseDecision accepts the case of a post with the longest id', async () => {
  const target = buildTarget(
    'post',
    await createTestPost(await createTestUser(), { id: LONGEST_ID }),
  );
  await addReports(target, 1);

  await decideCase(await createTestModerator(), target, 'hide');

  expect((await readCase(target)).decision).toBe('hide');
});
