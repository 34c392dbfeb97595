import { CATEGORIES } from '@/domain/posts/categories';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { createComment } from '@/functions/src/comments/createComment';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import { setLike } from '@/functions/src/likes/setLike';
import { createPost } from '@/functions/src/posts/createPost';
import { deletePost } from '@/functions/src/posts/deletePost';
import { editPost } from '@/functions/src/posts/editPost';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { buildCommentInput } from '../../support/comments';
import { buildPostInput } from '../../support/posts';
import { server } from '../../support/server';
import { PLACES } from '../places';

export const CONTENT_OPERATIONS = [
  { weight: 13, run: publishPost },
  { weight: 6, run: changePost },
  { weight: 4, run: removePost },
  { weight: 28, run: changeLike },
  { weight: 10, run: addComment },
  { weight: 4, run: removeComment },
  { weight: 4, run: changePrefecture },
];

function pickContent(random, composedDate) {
  return {
    category: random.pickItem(CATEGORIES),
    text: 'Swept the street.',
    minutes: random.pickInteger(5, 720),
    activityDate: shiftDate(composedDate, -random.pickInteger(0, 7)),
    photoUrls: [],
    place: random.pickItem(PLACES),
  };
}

async function publishPost({ backend, random, users, posts }) {
  const author = random.pickRecentItem(users);
  const composedDate = getJstDate(server.getNow());
  const input = buildPostInput(pickContent(random, composedDate));
  await backend.sendRequest(author, createPost, input, () =>
    posts.push({ id: input.id, author, composedDate, likerIds: [] }),
  );
}

async function changePost({ backend, random, posts }) {
  const { id, author, composedDate } = random.pickRecentItem(posts);
  await backend.sendRequest(author, editPost, { postId: id, ...pickContent(random, composedDate) });
}

async function removePost({ backend, random, posts }) {
  const { id, author } = random.pickRecentItem(posts);
  await backend.sendRequest(author, deletePost, { postId: id });
}

async function changeLike({ backend, random, users, posts }) {
  const { id: postId, likerIds } = random.pickRecentItem(posts);
  const isLiked = random.hasChance(65) || likerIds.length === 0;
  const candidates = isLiked ? users : users.filter(({ id }) => likerIds.includes(id));
  const user = random.pickItem(candidates);
  likerIds.push(user.id);
  await backend.sendRequest(user, setLike, { postId, isLiked });
}

async function addComment({ backend, random, users, posts, comments }) {
  const author = random.pickRecentItem(users);
  const replyTarget = random.hasChance(30) ? random.pickRecentItem(comments) : undefined;
  const post = replyTarget?.post ?? random.pickRecentItem(posts);
  const input = buildCommentInput(post, { replyTargetId: replyTarget?.id ?? null });
  await backend.sendRequest(author, createComment, input, () =>
    comments.push({ id: input.id, author, post }),
  );
}

async function removeComment(context) {
  const comment = context.random.pickRecentItem(context.comments);
  if (!comment) return addComment(context);
  await context.backend.sendRequest(comment.author, deleteComment, { commentId: comment.id });
}

async function changePrefecture({ backend, random, posts }) {
  const { author } = random.pickRecentItem(posts);
  const prefecture = random.pickItem([null, '01', '13', '27', '47']);
  await backend.sendRequest(author, updateProfile, {
    displayName: 'Sora',
    prefecture,
    avatarUrl: null,
  });
}
