import { z } from 'zod';
import { subscribeToErrors } from '@/shared/errors/reportError';
import { createMemoryStorage } from '../support/memoryStorage';

const schema = z.object({ text: z.string() });
const CACHE = { name: 'cache', version: 1, schema };
const NOTE = { name: 'note', version: 1, schema, recoverySchema: schema };
const TRUNCATED_JSON = '{"text":"Swept the st';

const onError = jest.fn();
subscribeToErrors(onError);
let storage;

beforeEach(() => {
  onError.mockClear();
  storage = createMemoryStorage();
});

function failNextRead() {
  jest.spyOn(storage.backend, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
}

describe('a cache', () => {
  test.each([TRUNCATED_JSON, '{"text":1}', ''])('stored as %j reads as null', async (json) => {
    storage.editJson('cache', () => json);

    expect(await storage.read(CACHE)).toBeNull();
  });

  test('reads as null after an I/O error', async () => {
    failNextRead();

    expect(await storage.read(CACHE)).toBeNull();
  });
});

describe('a truncated value with a recoverySchema', () => {
  beforeEach(() => storage.editJson('note', () => TRUNCATED_JSON));

  test('reads as its remaining part', async () => {
    expect(await storage.read(NOTE)).toEqual({ text: 'Swept the st' });
  });

  test('is reported without its text', async () => {
    await storage.read(NOTE);

    expect(onError.mock.calls).toEqual([
      [new Error('the stored value is damaged'), 'storage.parse.note'],
    ]);
  });

  test.each(['write', 'remove'])('is backed up before %s', async (method) => {
    await storage.read(NOTE);

    await storage[method](NOTE, { text: 'new' });

    expect([...storage.backend.items.values()]).toContain(TRUNCATED_JSON);
  });

  test('is not removed while its backup fails', async () => {
    await storage.read(NOTE);
    storage.backend.isFull = true;

    await expect(storage.remove(NOTE)).rejects.toThrow();

    expect([...storage.backend.items.values()]).toEqual([TRUNCATED_JSON]);
  });
});

test('a value with a recoverySchema is backed up after an I/O error', async () => {
  await storage.write(NOTE, { text: 'old' });
  failNextRead();
  await expect(storage.read(NOTE)).rejects.toMatchObject({ code: 'storage-failed' });

  await storage.write(NOTE, { text: 'new' });

  expect([...storage.backend.items.values()]).toContain('{"text":"old"}');
});

describe('with full storage', () => {
  beforeEach(() => {
    storage.backend.isFull = true;
  });

  test('write rejects with storage-failed', async () => {
    await expect(storage.write(CACHE, { text: '' })).rejects.toMatchObject({
      code: 'storage-failed',
    });
  });

  test('writeInBackground reports the failure', async () => {
    const report = new Promise((resolve) => onError.mockImplementationOnce(resolve));

    storage.writeInBackground(CACHE, { text: '' });

    expect(await report).toMatchObject({ code: 'storage-failed' });
  });
});

describe('a migration', () => {
  const MIGRATED = {
    name: 'cache',
    version: 2,
    schema: z.string(),
    migration: {
      sources: [CACHE],
      buildValue: async ({ read }) => (await read(CACHE))?.text ?? null,
    },
  };

  beforeEach(() => storage.write(CACHE, { text: 'old' }));

  test('replaces its sources with the built value', async () => {
    expect(await storage.read(MIGRATED)).toBe('old');
    expect([...storage.backend.items]).toEqual([['ichizen/user/cache/v2', '"old"']]);
  });

  test('keeps its sources when the value cannot be saved', async () => {
    storage.backend.isFull = true;

    expect(await storage.read(MIGRATED)).toBe('old');
    expect(await storage.read(CACHE)).toEqual({ text: 'old' });
  });

  test('does not restore a removed entry', async () => {
    await storage.remove(MIGRATED);

    expect(await storage.read(MIGRATED)).toBeNull();
  });
});

test('a cleared storage ignores a late write', async () => {
  await storage.clear();

  await storage.write(CACHE, { text: 'Late' });

  expect(storage.backend.items.size).toBe(0);
});
