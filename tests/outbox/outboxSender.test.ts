import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import {
  discardQueuedPost,
  enqueuePost,
  retryQueuedPost,
  reviseQueuedPost,
} from '@/features/outbox/services/outboxActions';
import { startOutboxSender } from '@/features/outbox/services/outboxSender';
import { getOutbox } from '@/features/outbox/services/outboxStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildLocalContent } from '../support/outbox';

const UNREACHABLE = new ApiError('unreachable', 'no reply');
const AWARD = { pointsAwarded: 16 };

let storage;
let outbox;
let transport;
let onPublished;
let stopSender;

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
    retractPost: jest.fn(async () => {}),
  };
  startApp();
});

afterEach(() => stopSender());

function startApp() {
  stopSender?.();
  outbox = getOutbox({ storage });
  stopSender = startOutboxSender({ outbox, transport, onPublished });
}

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function submitPost(overrides, id = 'post') {
  await enqueuePost(outbox, id, buildLocalContent(overrides));
  await advanceTime();
}

/** Leaves the next call of `mock` pending, and returns its `resolve` and `reject`. */
function deferNextCall(mock) {
  const deferred = {};
  mock.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject })),
  );
  return deferred;
}

function listArguments(mock) {
  return mock.mock.calls.map(([argument]) => argument);
}

describe('startOutboxSender', () => {
  test('announces the points only after the reply', async () => {
    const reply = deferNextCall(transport.publishPost);
    await submitPost();
    expect(onPublished).not.toHaveBeenCalled();

    reply.resolve(AWARD);
    await advanceTime();

    expect(listArguments(onPublished)).toEqual([{ postId: 'post', pointsAwarded: 16 }]);
  });

  test('sends posts queued before a restart on reconnect, oldest first', async () => {
    onlineManager.setOnline(false);
    await submitPost({}, 'first');
    await submitPost({}, 'second');
    startApp();
    await advanceTime();

    onlineManager.setOnline(true);
    await advanceTime();

    expect(listArguments(transport.publishPost)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  test('doubles the delay between retries up to five minutes', async () => {
    const callTimes = [];
    transport.publishPost.mockImplementation(async () => {
      callTimes.push(Date.now() / 1000);
      throw UNREACHABLE;
    });

    await submitPost();
    await advanceTime(1_200_000);

    const delays = callTimes.slice(1).map((time, index) => Math.round(time - callTimes[index]));
    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('times out a hanging request and retries it', async () => {
    deferNextCall(transport.publishPost);
    await submitPost();

    await advanceTime(152_000);

    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test.each([
    [
      'a return to the foreground',
      () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)),
    ],
    ['a manual retry', () => retryQueuedPost(outbox, 'post')],
  ])('skips the backoff on %s', async (_, triggerRetry) => {
    transport.publishPost.mockRejectedValueOnce(UNREACHABLE);
    await submitPost();

    await triggerRetry();
    await advanceTime();

    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test.each(['unreachable', 'permission-denied'])('sends the next post after %s', async (code) => {
    transport.publishPost.mockRejectedValueOnce(new ApiError(code, 'failed'));
    await submitPost({}, 'first');

    await submitPost({}, 'second');

    expect(listArguments(onPublished)).toMatchObject([{ postId: 'second' }]);
  });

  test('keeps a refused post with its reason across a restart', async () => {
    transport.publishPost.mockRejectedValueOnce(new ApiError('account-suspended', 'refused'));
    await submitPost();

    startApp();
    await advanceTime(600_000);

    expect(outbox.getState().posts).toMatchObject([{ refusal: { code: 'account-suspended' } }]);
  });

  test('writes nothing for a reply that arrives after it has stopped', async () => {
    const reply = deferNextCall(transport.uploadFile);
    await submitPost({ fileNames: ['a'] });
    stopSender();
    jest.spyOn(storage, 'write');

    reply.resolve({ url: 'url-a' });
    await advanceTime();

    expect(storage.write).not.toHaveBeenCalled();
  });
});

describe('photos of a queued post', () => {
  test('are not sent again when the third of four fails', async () => {
    transport.uploadFile
      .mockResolvedValueOnce({ url: 'url-a' })
      .mockResolvedValueOnce({ url: 'url-b' })
      .mockRejectedValueOnce(UNREACHABLE);
    await submitPost({ fileNames: ['a', 'b', 'c', 'd'] });

    startApp();
    await advanceTime();

    expect(listArguments(transport.uploadFile)).toEqual(['a', 'b', 'c', 'c', 'd']);
    expect(listArguments(transport.publishPost)).toMatchObject([
      { photoUrls: ['url-a', 'url-b', 'url-c', 'url-d'] },
    ]);
  });

  test('prevent publication when one is refused', async () => {
    transport.uploadFile.mockRejectedValueOnce(new ApiError('photo-invalid', 'refused'));

    await submitPost({ fileNames: ['a', 'b'] });
    await advanceTime(600_000);

    expect(transport.publishPost).not.toHaveBeenCalled();
  });

  test('are sent again when the server reports one missing', async () => {
    transport.publishPost.mockRejectedValueOnce(
      new ApiError('photo-missing', 'removed', { url: 'url-b' }),
    );
    await submitPost({ fileNames: ['a', 'b'] });

    await advanceTime(2_000);

    expect(listArguments(transport.uploadFile)).toEqual(['a', 'b', 'b']);
    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test('keep their files until publication', async () => {
    transport.publishPost.mockRejectedValueOnce(UNREACHABLE);
    await submitPost({ fileNames: ['a'] });
    expect(transport.removeFile).not.toHaveBeenCalled();

    await advanceTime(2_000);

    expect(listArguments(transport.removeFile)).toEqual(['a']);
  });
});

describe('enqueuePost', () => {
  test('ignores a repeated id', async () => {
    onlineManager.setOnline(false);

    await Promise.all([submitPost(), submitPost()]);

    expect(outbox.getState().posts).toHaveLength(1);
  });

  test('rejects and queues nothing when the write fails', async () => {
    jest.spyOn(storage, 'write').mockRejectedValueOnce(new Error('disk full'));

    await expect(submitPost()).rejects.toThrow('disk full');

    expect(outbox.getState().posts).toEqual([]);
  });
});

describe('reviseQueuedPost', () => {
  test('sends an edit whose editor was open when the first reply arrived', async () => {
    const reply = deferNextCall(transport.publishPost);
    await submitPost();
    outbox.setState({ pausedId: 'post' });
    reply.resolve(AWARD);
    await advanceTime();

    await reviseQueuedPost(outbox, 'post', buildLocalContent({ text: 'Edited' }));
    outbox.setState({ pausedId: null });
    await advanceTime();

    expect(listArguments(transport.publishPost)[1]).toMatchObject({
      text: 'Edited',
      outboxRevision: 1,
    });
  });

  test('is not affected by a late refusal of the previous revision', async () => {
    const reply = deferNextCall(transport.publishPost);
    await submitPost();
    await reviseQueuedPost(outbox, 'post', buildLocalContent({ text: 'Edited' }));

    reply.reject(new ApiError('invalid-input', 'refused'));
    await advanceTime(2_000);

    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['permission-denied', '2027-01-01T00:00:00.000Z'],
    ['queued-post-expired', '2027-03-01T00:00:00.000Z'],
  ])('after %s sends composedAt %s', async (code, composedAt) => {
    jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));
    transport.publishPost.mockRejectedValueOnce(new ApiError(code, 'refused'));
    await submitPost();
    jest.setSystemTime(new Date('2027-03-01T00:00:00Z'));

    await reviseQueuedPost(outbox, 'post', buildLocalContent());
    await advanceTime();

    expect(listArguments(transport.publishPost)[1]).toMatchObject({ composedAt });
  });
});

describe('discardQueuedPost', () => {
  test('removes an upload that settles afterwards, and publishes nothing', async () => {
    const reply = deferNextCall(transport.uploadFile);
    await submitPost({ fileNames: ['a'] });

    await discardQueuedPost(outbox, 'post');
    reply.resolve({ url: 'url-a' });
    await advanceTime();

    expect(listArguments(transport.removeUpload)).toEqual(['url-a']);
    expect(transport.publishPost).not.toHaveBeenCalled();
  });

  test('retracts a post whose request was in flight, and announces nothing', async () => {
    const reply = deferNextCall(transport.publishPost);
    await submitPost();

    await discardQueuedPost(outbox, 'post');
    reply.resolve(AWARD);
    await advanceTime();

    expect(listArguments(transport.retractPost)).toEqual(['post']);
    expect(onPublished).not.toHaveBeenCalled();
  });
});
