import { defineCollection } from '@/domain/documents';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { defineTrigger } from './trigger';

jest.mock('firebase-functions/logger');

const COUNTERS = defineCollection('counters', z.object({ count: z.int() }));

function deliverCreation(document, handle) {
  const { createFunction } = defineTrigger({
    name: 'onCounterWritten',
    collection: COUNTERS,
    handle,
  });
  return createFunction({}).run({
    document: 'counters/first',
    data: { before: { data: () => undefined }, after: { data: () => document } },
  });
}

test('a trigger drops and logs an event whose document fails its schema', async () => {
  const handle = jest.fn();

  await deliverCreation({ count: 'one' }, handle);

  expect(handle).not.toHaveBeenCalled();
  expect(logger.error).toHaveBeenCalledWith(
    'onCounterWritten dropped the event of document (counters/first)',
    { issues: [expect.objectContaining({ path: ['count'] })] },
  );
});

test('a trigger rejects after any other error, so that its event is retried', async () => {
  const handle = () => Promise.reject(new Error('14 UNAVAILABLE'));

  await expect(deliverCreation({ count: 1 }, handle)).rejects.toThrow('UNAVAILABLE');
});
