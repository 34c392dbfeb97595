import type { Audience } from '@/domain/posts/audience';
import { useSettings } from './useSettings';

/** Returns the audience of a new post: `private` while the member's choice is unknown. */
export function useDefaultAudience(): Audience {
  return useSettings().data?.defaultAudience ?? 'private';
}
