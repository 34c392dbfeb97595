import { buildNewComment, COMMENTS, type Comment } from '@/domain/comments/comment';
import type { Post } from '@/domain/posts/post';
import { buildCommentNotifications } from '@/functions/src/notifications/commentNotifications';
import type { Activity } from './activity';
import { selectSeedText } from './language';
import { addSeedNotification } from './notifications';
import { PEOPLE, type Person } from './people';
import { pickDistinctItems, pickInteger, pickItem } from './random';
import type { SeedWriter } from './seedWriter';

const COMMENTED_POST_COUNT = 3;

/** A comment, the reply of the post's author, and the commenter's reply to that. */
const CONVERSATIONS = selectSeedText({
  en: [
    ['Thank you for doing this.'],
    ['This made my day.'],
    ['Our town is lucky to have you.', 'That is very kind. Thank you!'],
    ['Can I join you next time?', 'Of course. Come along on Saturday.', 'See you there!'],
    ['I saw you there. Well done!', 'Say hello next time!'],
    [
      'What should a beginner bring?',
      'Just water and comfortable shoes.',
      'Thanks, I will try it.',
    ],
  ],
  ja: [
    ['いつもありがとうございます！'],
    ['おつかれさまでした。私も見習います。'],
    ['すてきな活動ですね。', 'ありがとうございます。励みになります。'],
    ['次回は参加してもいいですか？', 'もちろんです。土曜日にどうぞ。', '楽しみにしています！'],
    ['お見かけしました。頭が下がります。', '今度はぜひ声をかけてくださいね。'],
    ['初めてでもできますか？', '大丈夫ですよ。歩きやすい靴だけお忘れなく。', 'やってみます！'],
  ],
});

/** Adds threads to the newest posts, and returns `activity` with their comment counts. */
export function seedComments(writer: SeedWriter, activity: Activity, now: Date): Activity {
  const posts = activity.posts.map((post, index) =>
    index < COMMENTED_POST_COUNT
      ? { ...post, commentCount: addThreads(writer, activity.person, post, now) }
      : post,
  );
  return { ...activity, posts };
}

/** Returns the number of comments added. */
function addThreads(writer: SeedWriter, author: Person, post: Post, now: Date): number {
  const candidates = PEOPLE.filter((person) => person !== author && person.targetPoints > 100);
  let createdAt = post.createdAt;
  let commentCount = 0;

  for (const texts of pickDistinctItems(CONVERSATIONS, pickInteger(1, 3))) {
    const commenter = pickItem(candidates);
    let replyTarget: Comment | null = null;
    for (const [index, text] of texts.entries()) {
      const id = `${post.id}-comment-${commentCount}`;
      const authorId = index % 2 === 0 ? commenter.id : author.id;
      createdAt = new Date(createdAt.getTime() + (now.getTime() - createdAt.getTime()) / 5);
      const comment = buildNewComment(
        { id, postId: post.id, postAuthorId: post.authorId, authorId, text, createdAt },
        replyTarget,
      );

      writer.addDocument(COMMENTS, id, comment);
      for (const content of buildCommentNotifications(comment, post, replyTarget)) {
        addSeedNotification(writer, { ...content, createdAt }, now);
      }
      replyTarget = comment;
      commentCount += 1;
    }
  }
  return commentCount;
}
