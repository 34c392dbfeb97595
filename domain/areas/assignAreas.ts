import type { Post } from '../posts/post';
import { listAreaCodes } from './areas';

/** Returns `post` in its place's areas, or else in the prefecture that its author had at publication. */
export function assignAreas(post: Post, currentPrefecture: string | null): Post {
  if (post.status === 'private') return { ...post, areaCodes: [] };

  const { place, authorPrefecture = currentPrefecture } = post;
  const defaultCodes = authorPrefecture === null ? [] : [authorPrefecture];
  const areaCodes = place?.landmark ? listAreaCodes(place.landmark) : defaultCodes;
  return { ...post, authorPrefecture, areaCodes };
}
