import { buildExcerpt } from '@/domain/notifications/excerpt';
import { CATEGORY_NAMES } from '@/domain/posts/categoryNames';
import { POSTS } from '@/domain/posts/post';
import { hasWebPage } from '@/domain/posts/webSharing';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { formatPersonName } from '@/domain/users/personName';
import { USERS } from '@/domain/users/user';
import { fetchDocument } from '../runtime/database';
import { formatWebDate, formatWebDuration } from './formatWebValues';
import type { PageLoader } from './sharedPage';
import { WEB_TEXTS } from './webTexts';

/** The page never has the post's place or the author's prefecture. */
export const loadPostPage: PageLoader = async (services, { id, language }) => {
  const post = await fetchDocument(services, POSTS, id);
  const author = post && (await fetchDocument(services, USERS, post.authorId));
  if (!author || !hasWebPage(post, author)) return null;

  const { formatPostHeading, titleSeparator } = WEB_TEXTS[language];
  const heading = formatPostHeading(formatPersonName(author.displayName, language));
  const categoryName = CATEGORY_NAMES[language][post.category].full;
  const date = formatWebDate(post.activityDate, language);
  return {
    title: heading + titleSeparator + categoryName,
    description: buildExcerpt(post.text),
    body: `<p class="tag">${escapeHtml(categoryName)}</p>
      <h1>${escapeHtml(heading)}</h1>
      <p class="user-text">${escapeHtml(post.text)}</p>
      <p class="details">${date} · ${formatWebDuration(post.minutes, language)}</p>`,
    scene: post.category,
    photoUrls: post.photoUrls,
  };
};
