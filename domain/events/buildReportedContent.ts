import { formatPlaceName } from '../places/place';
import type { Post } from '../posts/post';
import type { GroupEvent } from './event';

/** Returns all that the host wrote, in a post's fields, so that moderators review both alike. */
export function buildReportedContent(
  event: GroupEvent,
): Pick<Post, 'category' | 'text' | 'photoUrls' | 'placeName' | 'minutes'> {
  const { title, groupName, description, announcement, result, coverUrl } = event;
  const texts = [title, groupName, description, announcement, result?.quantity?.unit];
  return {
    category: event.category,
    text: texts.filter(Boolean).join('\n'),
    photoUrls: coverUrl === null ? [] : [coverUrl],
    placeName: formatPlaceName(event.place, 'ja'),
    minutes: event.minutes,
  };
}
