import { idSchema } from '../documents';

// Documents store URLs without a host, so that moving the files rewrites no post.
const URL_PREFIX = 'media://';

export function buildUploadUrl(uploadId: string): string {
  return `${URL_PREFIX}${uploadId}`;
}

/** Returns `null` for any other kind of URL, such as a local file's. */
export function parseUploadId(url: string): string | null {
  if (!url.startsWith(URL_PREFIX)) return null;
  return idSchema.safeParse(url.slice(URL_PREFIX.length)).data ?? null;
}
