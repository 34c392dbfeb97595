import type { Post } from '@/domain/posts/post';
import { assertOnline } from '@/shared/network/connectivity';
import type { MediaStore } from '@/shared/services/mediaStore/mediaStore';
import { mapWithProgress, type ProgressListener } from '../export/mapWithProgress';
import type { ActivityReport } from './activityReport';

/** Bounds the size of the PDF, and the memory of the web view that prints it. */
export const MAX_REPORT_PHOTO_COUNT = 200;

interface CoverPhoto {
  post: Post;
  url: string;
}

/** Oldest first, and without the limit. */
export function listCoverPhotos({ activities, options }: ActivityReport): CoverPhoto[] {
  if (!options.hasPhotos) return [];
  return activities.flatMap(({ post }) =>
    post?.photoUrls[0] ? { post, url: post.photoUrls[0] } : [],
  );
}

/** Resolves to the addresses of the latest cover photos, by activity id. */
export async function fetchPhotoUris(
  mediaStore: MediaStore,
  report: ActivityReport,
  onProgress: ProgressListener,
): Promise<Map<string, string>> {
  async function fetchEntry({ post, url }: CoverPhoto): Promise<[string, string]> {
    // The web view loads a public photo itself, and offline it would print a gap.
    assertOnline();
    const uri =
      post.status === 'visible'
        ? mediaStore.resolveUri(url, 'thumbnail')
        : await mediaStore.fetchHiddenUri(url, 'thumbnail');
    return [post.id, uri];
  }

  const photos = listCoverPhotos(report).slice(-MAX_REPORT_PHOTO_COUNT);
  return new Map(await mapWithProgress(photos, fetchEntry, onProgress));
}
