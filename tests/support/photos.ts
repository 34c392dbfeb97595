import { uploadPhoto } from '@/functions/src/media/uploadPhoto';

/** A 4×3 PNG. */
export const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWM4JxUHRww4OQAvcg9Ji744/QAAAABJRU5ErkJggg==';

/** A local photo that the test device's file store can read. */
export const LOCAL_PHOTO_URI = `data:image/png;base64,${PHOTO_BASE64}`;

/** Uploads a photo in-process, and returns its URL. */
export async function uploadTestPhoto(owner, base64 = PHOTO_BASE64) {
  return (await owner.call(uploadPhoto, { base64 })).url;
}
