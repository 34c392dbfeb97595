import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import type { Post } from '@/domain/posts/post';
import { encodePhoto } from '@/functions/src/media/encodePhoto';
import { createUpload, type UploadTarget } from '@/functions/src/media/uploads';
import type { ServerServices } from '@/functions/src/runtime/services';
import { subDays } from 'date-fns/subDays';
import type { Person } from './people';
import { AVATAR_PHOTOS, listFittingPhotos } from './photoChoices';

// Each upload stores about 250 KB, so only the posts that open first get photos.
const RECENT_DAY_COUNT = 3;
const LEADER_POST_COUNT = 8;
const MIN_LEADER_POINTS = 2_000;
const PHOTO_COUNT_CYCLE = [1, 3, 1, 2, 1, 0, 1];

/** A seeded upload's id is `<target id>_<photo name>`. */
const ID_SEPARATOR = '_';

export function getAvatarUrl(userId: string): string | null {
  const photoName = AVATAR_PHOTOS[userId];
  return photoName ? buildUploadUrl(`${userId}${ID_SEPARATOR}${photoName}`) : null;
}

/** `index` counts the person's posts from the newest. */
export function listPhotoUrls(person: Person, post: Post, index: number, now: Date): string[] {
  const isRecent = post.createdAt > subDays(now, RECENT_DAY_COUNT);
  const isOnLeaderProfile = person.targetPoints >= MIN_LEADER_POINTS && index < LEADER_POST_COUNT;
  if (!isRecent && !isOnLeaderProfile) return [];

  const offset = index + person.id.length + 1;
  return listFittingPhotos(post, offset)
    .slice(0, PHOTO_COUNT_CYCLE[offset % PHOTO_COUNT_CYCLE.length])
    .map((photoName) => buildUploadUrl(`${post.id}${ID_SEPARATOR}${photoName}`));
}

/** Writes the uploads that the avatars and `posts` refer to, encoding each photo once. */
export async function seedUploads(services: ServerServices, posts: Post[]): Promise<void> {
  const uses: { photoName?: string; ownerId: string; target: UploadTarget }[] = [];
  for (const [id, photoName] of Object.entries(AVATAR_PHOTOS)) {
    uses.push({ photoName, ownerId: id, target: { type: 'user', id } });
  }
  for (const { id, authorId, photoUrls } of posts) {
    for (const [, photoName] of photoUrls.map((url) => url.split(ID_SEPARATOR))) {
      uses.push({ photoName, ownerId: authorId, target: { type: 'post', id } });
    }
  }

  async function seedPhoto(photoName?: string): Promise<void> {
    const files = await encodePhoto(await readFile(join(__dirname, 'photos', `${photoName}.jpg`)));
    for (const { ownerId, target } of uses.filter((use) => use.photoName === photoName)) {
      const id = `${target.id}${ID_SEPARATOR}${photoName}`;
      await createUpload(services, { id, ownerId, target, createdAt: services.getNow() }, files);
    }
  }
  await Promise.all([...new Set(uses.map(({ photoName }) => photoName))].map(seedPhoto));
}
