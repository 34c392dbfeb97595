import {
  discardQueuedPost,
  endUndoPeriod,
  enqueueUndoablePost,
} from '@/features/composer/outbox/outboxActions';
import { buildLocalContent } from '../support/outbox';
import {
  advanceTime,
  listArguments,
  outbox,
  restartSender,
  submitPost,
  transport,
} from '../support/outboxSender';

beforeEach(async () => {
  await enqueueUndoablePost(outbox, 'undoable', buildLocalContent());
  await advanceTime();
});

test('an undoable post is held without blocking a later post', async () => {
  await submitPost({}, 'later');

  expect(listArguments(transport.publishPost)).toMatchObject([{ id: 'later' }]);
});

test.each([
  ['endUndoPeriod', () => endUndoPeriod(outbox)],
  ['a restart', () => restartSender()],
])('an undoable post is published after %s', async (_name, releasePost) => {
  releasePost();
  await advanceTime();

  expect(listArguments(transport.publishPost)).toMatchObject([{ id: 'undoable' }]);
});

test('an undone post leaves the outbox without a request', async () => {
  await discardQueuedPost(outbox, 'undoable');
  endUndoPeriod(outbox);
  await advanceTime();

  expect(outbox.getState().posts).toEqual([]);
  expect(transport.publishPost).not.toHaveBeenCalled();
  expect(transport.cancelOrDeletePost).not.toHaveBeenCalled();
});
