import { getCaseId, isArchivedCase } from '@/domain/moderation/moderationCase';
import { getCaseHiddenReason, resolveVisibility } from '@/domain/moderation/visibility';
import { isPromptPost } from '@/domain/posts/activityDate';
import { CATEGORIES } from '@/domain/posts/categories';
import { getWeekStart } from '@/domain/time/calendar';
import { excludeDeleted, findDocument, selectDocuments, sumField } from './aggregation';

export const CONTENT_INVARIANTS = {
  *'each accepted request has its document, and no rejected one has'(database, workload) {
    for (const name of ['posts', 'comments', 'tips', 'payouts']) {
      yield [name, database[name].length, workload[name].length];
      for (const { id } of workload[name]) yield [name, findDocument(database[name], id)?.id, id];
    }
  },

  *"each post's counts equal its likes and visible comments"({ posts, likes, comments }) {
    for (const { id: postId, likeCount, commentCount } of excludeDeleted(posts)) {
      const visibleComments = selectDocuments(comments, { postId, status: 'visible' });
      yield [`${postId} likes`, likeCount, selectDocuments(likes, { postId }).length];
      yield [`${postId} comments`, commentCount, visibleComments.length];
    }
  },

  *"each user's statistics equal their visible posts and their tips"(database) {
    for (const { id } of excludeDeleted(database.users)) {
      const posts = selectDocuments(database.posts, { authorId: id, status: 'visible' });
      const {
        postCount,
        minutes,
        likeCount,
        tipCount,
        postCountByCategory,
        postCountByWeek,
        days,
      } = findDocument(database.statistics, id);
      yield [id, { postCount, minutes, likeCount }, sumPosts(posts)];
      yield [`${id} tips`, tipCount, selectDocuments(database.tips, { toId: id }).length];

      for (const category of CATEGORIES) {
        const expectedCount = selectDocuments(posts, { category }).length;
        yield [`${id} ${category}`, postCountByCategory[category] ?? 0, expectedCount];
      }
      for (const date of new Set([
        ...Object.keys(days),
        ...posts.map((post) => post.activityDate),
      ])) {
        const dayPosts = selectDocuments(posts, { activityDate: date });
        const promptPostCount = dayPosts.filter(isPromptPost).length;
        yield [`${id} ${date}`, days[date], { ...sumPosts(dayPosts), promptPostCount }];

        const week = getWeekStart(date);
        const weekPosts = posts.filter(({ activityDate }) => getWeekStart(activityDate) === week);
        yield [`${id} week ${week}`, postCountByWeek[week] ?? 0, weekPosts.length];
      }
    }
  },

  *"each user's status follows from their cases"({ users, cases }) {
    for (const { id, status, isUnderReview } of excludeDeleted(users)) {
      const suspensions = selectDocuments(cases, { ownerId: id, decision: 'suspend' });
      yield [id, status, suspensions.length > 0 ? 'suspended' : 'active'];
      yield [id, isUnderReview, findCaseReason(cases, 'user', id) !== null];
    }
  },

  *"each post's and comment's visibility follows from its case and its author"(database) {
    for (const [targetType, documents] of [
      ['post', database.posts],
      ['comment', database.comments],
    ]) {
      for (const { id, authorId, status, hiddenReason, isBlocked } of excludeDeleted(documents)) {
        const author = findDocument(database.users, authorId);
        const caseReason = findCaseReason(database.cases, targetType, id);
        const expected = {
          ...resolveVisibility(author, caseReason),
          ...(isBlocked && { status: 'hidden' }),
        };
        yield [id, { status, hiddenReason }, expected];
      }
    }
  },

  *"each open case lists exactly its target's open reports"({ cases, reports }) {
    const currentCases = cases.filter((moderationCase) => !isArchivedCase(moderationCase));
    for (const { id, targetId, status, reportIds } of currentCases) {
      const openIds = selectDocuments(reports, { targetId, status: 'open' }).map(
        (report) => report.id,
      );
      yield [id, status === 'open' ? [...reportIds].sort() : [], openIds.sort()];
    }
  },

  *'each report belongs to exactly one case'({ cases, reports }) {
    for (const { id } of reports) {
      yield [id, cases.filter(({ reportIds }) => reportIds.includes(id)).length, 1];
    }
  },

  *'no document but its tombstone names a deleted account'({ users, ...collections }) {
    for (const { id } of selectDocuments(users, { status: 'deleted' })) {
      for (const [name, documents] of Object.entries(collections)) {
        yield [
          `${id} in ${name}`,
          documents.filter((document) => JSON.stringify(document).includes(id)),
          [],
        ];
      }
    }
  },
};

function sumPosts(posts) {
  return {
    postCount: posts.length,
    minutes: sumField(posts, 'minutes'),
    likeCount: sumField(posts, 'likeCount'),
  };
}

function findCaseReason(cases, targetType, targetId) {
  const moderationCase = findDocument(cases, getCaseId({ targetType, targetId }));
  return moderationCase ? getCaseHiddenReason(moderationCase) : null;
}
