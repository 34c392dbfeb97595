import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { fillField, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { expectHeroPoints } from '../support/points';
import { changeTestPost, createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

// createURL reads the scheme from the app's manifest, which Jest lacks.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `ichizen://${path}`,
}));

const UNAVAILABLE_TITLE = 'This activity is no longer available';

let author;
let member;
let post;

beforeEach(async () => {
  author = await createTestUser({ displayName: 'Takeshi' });
  member = await createTestUser();
  post = await createTestPost(author, { category: 'patrol', text: 'Night round' });
});

function openDeepLink(user, postId = post.id) {
  return launchApp({ user, path: `/post/${postId}` });
}

async function signUp() {
  await pressButton('Continue anonymously');
  await fillField('Display name', 'Aoi');
  await pressButton('Get started');
}

async function selectMenuAction(name) {
  await pressButton('More options');
  await pressButton(name);
}

describe('Post Detail', () => {
  test("opens from a card, with the category's full name", async () => {
    await launchApp({ user: member });

    fireEvent.press(await screen.findByRole('link', { name: 'Night round' }));

    expect(await screen.findByText('Crime-prevention patrol')).toBeOnTheScreen();
  });

  test("opens from a new user's link after Profile Setup", async () => {
    await launchApp({ path: `/post/${post.id}` });

    await signUp();

    expect(await screen.findByTestId('post-detail')).toHaveTextContent(/Night round/);
  });

  test('opens after Profile Setup from a link that arrived while Welcome was open', async () => {
    Linking.addEventListener.mockClear();
    await launchApp();
    await screen.findByRole('button', { name: 'Continue anonymously' });
    const event = { url: `ichizen://post/${post.id}` };

    for (const [, listener] of Linking.addEventListener.mock.calls)
      await act(async () => listener(event));
    await signUp();

    expect(await screen.findByTestId('post-detail')).toHaveTextContent(/Night round/);
  });

  test('shows an edit as it happens', async () => {
    await openDeepLink(member);
    await screen.findByText('Night round');

    await changeTestPost(author, post, { text: 'Morning round', editedAt: new Date() });

    expect(await screen.findByText('Morning round')).toBeOnTheScreen();
    expect(screen.getByText(/edited/)).toBeOnTheScreen();
  });

  test('becomes unavailable when the post is deleted', async () => {
    await openDeepLink(member);
    await screen.findByText('Night round');

    await changeTestPost(author, post, { status: 'deleted' });

    expect(await screen.findByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test.each(['constructor', '__reserved__'])(
    'is unavailable for a link to the id %j',
    async (postId) => {
      await openDeepLink(member, postId);

      expect(await screen.findByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
    },
  );

  describe('for the author of a reported post,', () => {
    beforeEach(async () => {
      await changeTestPost(author, post, { status: 'hidden', hiddenReason: 'reports' });
      await openDeepLink(author);
    });

    test('shows it as under review', async () => {
      expect(await screen.findByText('Under review')).toBeOnTheScreen();
    });

    test('omits the edit action', async () => {
      await pressButton('More options');

      expect(await screen.findByRole('button', { name: 'Delete activity' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Edit activity' })).not.toBeOnTheScreen();
    });
  });

  test("shares the web link of another member's post", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openDeepLink(member);

    await pressButton('Share');

    await waitFor(() =>
      expect(share).toHaveBeenCalledWith({
        message: expect.stringContaining(`/serveWeb/post/${post.id}`),
      }),
    );
  });

  test("previews the author's share card", async () => {
    await openDeepLink(author);

    await pressButton('Share');
    await pressButton('Share as an image');

    expect(
      within(await screen.findByTestId('share-card')).getByText('Night round'),
    ).toBeOnTheScreen();
  });

  test("shares the author's share card", async () => {
    const { fileSharer } = await openDeepLink(author);
    await pressButton('Share');
    await pressButton('Share as an image');

    await pressButton('Share image');

    await waitFor(() => expect(fileSharer.shareViewImage).toHaveBeenCalledTimes(1));
  });
});

describe('deleting a post', () => {
  beforeEach(async () => {
    await openDeepLink(author);
    await selectMenuAction('Delete activity');
    await screen.findByText(/You lose the 16 points/);
  });

  test('returns to a timeline without it', async () => {
    await pressButton('Delete');

    expect(await screen.findByText('No activities yet — post the first one')).toBeOnTheScreen();
  });

  test('deducts its points', async () => {
    await pressButton('Delete');

    await findAlert('Activity deleted');
    await expectHeroPoints(author, 0);
  });

  test('is rejected offline with a message', async () => {
    await setAirplaneMode(true);

    await pressButton('Delete');

    expect(await findAlert(/You are offline/)).toBeOnTheScreen();
  });
});
