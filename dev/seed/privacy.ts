import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { uploadPhoto } from '@/functions/src/media/uploadPhoto';
import { createPost } from '@/functions/src/posts/createPost';
import { setWebSharing } from '@/functions/src/posts/setWebSharing';
import type { ServerServices } from '@/functions/src/runtime/services';
import { callAsUser } from '../server/callAsUser';
import { selectSeedText } from './language';

/** Gives haruka two private posts, and takeshi's newest post a web page. */
export async function seedPrivacy(services: ServerServices): Promise<void> {
  const now = services.getNow();
  const base64 = await readFile(join(__dirname, 'photos', 'litter-street.jpg'), 'base64');
  const { url } = await callAsUser(services, 'haruka', uploadPhoto, { base64 });
  const contents = [
    {
      category: 'litter',
      text: selectSeedText({ en: 'Litter on my way home', ja: '帰り道でごみ拾い' }),
      minutes: 15,
      photoUrls: [url],
    },
    {
      category: 'elderly',
      text: selectSeedText({ en: 'Shopping next door', ja: 'お隣さんの買い物を手伝いました' }),
      minutes: 45,
    },
  ];
  for (const [index, content] of contents.entries()) {
    await callAsUser(services, 'haruka', createPost, {
      ...content,
      id: `haruka-private-${index}`,
      audience: 'private',
      activityDate: shiftDate(getJstDate(now), -1 - index),
      composedAt: now.toISOString(),
    });
  }
  await callAsUser(services, 'takeshi', setWebSharing, { postId: 'takeshi-0', isShared: true });
}
