import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { enqueuePost } from '@/features/composer/outbox/outboxActions';
import { startOutboxSender } from '@/features/composer/outbox/outboxSender';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createMemoryStorage } from './memoryStorage';
import { buildLocalContent } from './outbox';

// Each test gets a running sender with fake timers, a mock transport and empty storage.

export const UNREACHABLE = new ApiError('unreachable', 'no response');
export const AWARD = { pointsAwarded: 16 };

export let storage;
export let outbox;
export let transport;
export let onPublished;
export let stopSender;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  storage = createMemoryStorage();
  onPublished = jest.fn();
  transport = {
    uploadFile: jest.fn(async (fileName) => ({ url: `url-${fileName}` })),
    removeFile: jest.fn(async () => {}),
    removeUpload: jest.fn(async () => {}),
    publishPost: jest.fn(async () => AWARD),
    cancelOrDeletePost: jest.fn(async () => {}),
  };
  restartSender();
});

afterEach(() => stopSender());

/** Reloads the outbox from `storage`, as a restart of the app does. */
export function restartSender() {
  stopSender?.();
  outbox = getOutbox({ storage });
  stopSender = startOutboxSender({ outbox, transport, onPublished });
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function submitPost(overrides, id = 'post') {
  await enqueuePost(outbox, id, buildLocalContent(overrides));
  await advanceTime();
}

/** Leaves the next call of `mock` pending, and returns its `resolve` and `reject`. */
export function deferNextCall(mock) {
  const deferred = {};
  mock.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject })),
  );
  return deferred;
}

export function listArguments(mock) {
  return mock.mock.calls.map(([argument]) => argument);
}
