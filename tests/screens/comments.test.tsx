import { screen, waitFor, within } from '@testing-library/react-native';
import { COMMENTS } from '@/domain/comments/comment';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import {
  doubleTapButton,
  fillField,
  findAlert,
  pressButton,
  scrollList,
} from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { changeTestComment, createTestComment, HIDDEN_BY_REPORTS } from '../support/comments';
import { arrangeBlock } from '../support/moderation';
import { createTestPost } from '../support/posts';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

let author;
let user;
let post;

beforeEach(async () => {
  author = await createTestUser({ displayName: 'Takeshi' });
  user = await createTestUser({ displayName: 'Haruka' });
  post = await createTestPost(author);
});

async function openThread() {
  await launchApp({ user });
  await pressButton(/^Comment, /);
}

async function sendComment(text) {
  await fillField('Comment', text);
  await pressButton('Send comment');
}

/** Sends a comment that the server rejects as rate-limited. */
async function sendFailingComment(text) {
  await screen.findByText(/No comments yet/);
  const error = { status: 'RESOURCE_EXHAUSTED', details: { code: 'rate-limited', values: {} } };
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 429, json: async () => ({ error }) });
  await sendComment(text);
  await screen.findByText('Not sent').finally(() => fetchSpy.mockRestore());
}

describe('the comment form', () => {
  test('shows a comment immediately', async () => {
    await openThread();

    await sendComment('Spotless!');

    expect(screen.getByTestId('comment')).toHaveTextContent(/Sending….*Spotless!/);
  });

  test('counts a comment when it is stored', async () => {
    await openThread();

    await sendComment('Spotless!');

    expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  });

  test('shows no error for a double tap on Send', async () => {
    await openThread();
    await fillField('Comment', 'Spotless!');

    await doubleTapButton('Send comment');

    await screen.findByText('1 comment');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('stops quoting the reply target once its author is blocked', async () => {
    const commenter = await createTestUser({ displayName: 'Riku' });
    await createTestComment(commenter, post, { text: 'Buy now' });
    await openThread();
    await pressButton('Reply to Riku');

    await arrangeBlock(user, commenter);

    await waitFor(() => expect(screen.queryAllByText(/Buy now/).length).toBe(0));
  });

  test('sends a new comment once the reply target is deleted', async () => {
    const { id: commentId } = await createTestComment(author, post);
    await openThread();
    await pressButton('Reply to Takeshi');
    await author.call(deleteComment, { commentId });
    await screen.findByText(/will be sent as a new comment/);

    await sendComment('Spotless!');

    await waitFor(async () =>
      expect(await readDocuments(COMMENTS, { authorId: user.id })).toMatchObject([
        { parentId: null },
      ]),
    );
  });

  test('sends a reply', async () => {
    const root = await createTestComment(author, post);
    await openThread();
    await pressButton('Reply to Takeshi');
    await screen.findByText('Replying to Takeshi');

    await sendComment('See you there.');

    await within(screen.getByTestId('reply')).findByText('Just now');
    expect(await readDocuments(COMMENTS, { authorId: user.id })).toMatchObject([
      { parentId: root.id, text: 'See you there.' },
    ]);
  });

  test('retries a failed comment', async () => {
    await openThread();
    await sendFailingComment('Spotless!');

    await pressButton('Try again');

    expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  });

  test('returns a failed comment to the field for editing', async () => {
    await openThread();
    await sendFailingComment('Spotless!');

    await pressButton('Edit');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Spotless!');
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  });

  test('keeps typed text across a restart', async () => {
    await openThread();
    await fillField('Comment', 'Spotless!');

    await openThread();

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Spotless!');
  });

  test('retries a failed comment after a restart', async () => {
    await openThread();
    await sendFailingComment('Spotless!');
    await openThread();

    await pressButton('Try again');

    expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  });

  test('rejects a comment offline, and keeps its text', async () => {
    await openThread();
    await screen.findByText(/No comments yet/);
    await setAirplaneMode(true);

    await sendComment('Spotless!');

    expect(await findAlert(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Spotless!');
  });
});

describe('the thread', () => {
  test('leaves a placeholder above the replies of a deleted comment', async () => {
    const root = await createTestComment(user, post, { text: 'Spotless!' });
    await createTestComment(author, post, { text: 'Thanks!', replyTargetId: root.id });
    await openThread();

    await pressButton('Options for the comment by Haruka');
    await pressButton('Delete comment');
    await pressButton('Delete');

    expect(await screen.findByText('This comment is not available.')).toBeOnTheScreen();
    expect(screen.getByText('Thanks!')).toBeOnTheScreen();
    expect(screen.queryByText('Spotless!')).not.toBeOnTheScreen();
  });

  test("marks the user's hidden comment", async () => {
    const comment = await createTestComment(user, post, { text: 'Mine' });
    await openThread();
    await screen.findByText('Mine');

    await changeTestComment(comment, HIDDEN_BY_REPORTS);

    await waitFor(() =>
      expect(screen.getByTestId('comment')).toHaveTextContent(/Mine.*Under review/),
    );
  });

  test("removes another user's hidden comment", async () => {
    const comment = await createTestComment(author, post, { text: 'Theirs' });
    await openThread();
    await screen.findByText('Theirs');

    await changeTestComment(comment, HIDDEN_BY_REPORTS);

    await waitFor(() => expect(screen.queryByTestId('comment')).not.toBeOnTheScreen());
  });

  test('folds a comment of 299 lines until "More" is pressed', async () => {
    await createTestComment(author, post, { text: `a${'\n'.repeat(298)}b` });
    await openThread();
    expect(await screen.findByText('a b')).toHaveProp('numberOfLines', 6);

    await pressButton('More');

    expect(screen.getByText('a b').props.numberOfLines).toBeUndefined();
  });

  test("pages past a blocked user's comments, and says how many it omits", async () => {
    const blockedUser = await createTestUser();
    for (let index = 0; index < 21; index += 1) await createTestComment(blockedUser, post);
    await createTestComment(author, post, { text: 'Last comment' });
    await arrangeBlock(user, blockedUser);

    await openThread();

    expect(await screen.findByText('Last comment')).toBeOnTheScreen();
    expect(screen.getByText('21 comments are not shown to you.')).toBeOnTheScreen();
  });

  test('loads the next page on request', async () => {
    for (let number = 1; number <= 21; number += 1) {
      await createTestComment(author, post, { text: `Comment ${number}` });
    }
    await openThread();
    await screen.findByText('Comment 1');
    scrollList('comment-list', 1300);

    await pressButton('Show more comments');

    expect(await screen.findByText('Comment 21')).toBeOnTheScreen();
  });

  test('says that a linked comment is no longer available', async () => {
    const comment = await createTestComment(author, post);
    await author.call(deleteComment, { commentId: comment.id });
    const { push } = await launchApp({ user });

    const target = { screen: 'post', postId: post.id, commentId: comment.id };
    push.emitTap({ ...target, userId: user.id, notificationId: 'deleted' });

    expect(await screen.findByText('This comment is no longer available.')).toBeOnTheScreen();
  });
});
