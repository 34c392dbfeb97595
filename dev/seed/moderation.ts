import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getCaseId } from '@/domain/moderation/moderationCase';
import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import type { ReportTarget } from '@/domain/safety/report';
import { getJstDate } from '@/domain/time/calendar';
import { createComment } from '@/functions/src/comments/createComment';
import { uploadPhoto } from '@/functions/src/media/uploadPhoto';
import { createReport } from '@/functions/src/moderation/createReport';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import { createPost } from '@/functions/src/posts/createPost';
import { getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { syncBlockLists } from '@/functions/src/safety/blockLists';
import { subMinutes } from 'date-fns/subMinutes';
import { callAsUser } from '../server/callAsUser';
import { selectSeedText } from './language';

/** Adds two open cases and a resolved one about Riku, and two blocks by Haruka. */
export async function seedModeration(services: ServerServices): Promise<void> {
  await seedAutoHiddenPost(backdateServices(services, 130));
  await seedReportedComment(
    backdateServices(services, 20),
    'riku-spam',
    selectSeedText({ en: 'Free points here, message me!', ja: 'ポイント無料配布中！連絡ください' }),
  );

  const pastServices = backdateServices(services, 8);
  const target = await seedReportedComment(
    pastServices,
    'riku-advert',
    selectSeedText({ en: 'Cheap followers at my shop.', ja: 'フォロワー格安で販売しています。' }),
  );
  const decision = { caseId: getCaseId(target), revision: 1, decision: 'hide' };
  await callAsUser(pastServices, 'naomi', setCaseDecision, decision);

  for (const blockedId of ['oliver', 'tsubasa']) {
    const reference = getCollection(services, BLOCKS).doc(getBlockId('haruka', blockedId));
    const block = buildBlock('haruka', blockedId);
    await reference.set(block);
    await syncBlockLists(services, block);
  }
}

function backdateServices(services: ServerServices, minuteCount: number): ServerServices {
  return { ...services, getNow: () => subMinutes(services.getNow(), minuteCount) };
}

async function seedAutoHiddenPost(services: ServerServices): Promise<void> {
  const target: ReportTarget = { targetType: 'post', targetId: 'riku-reported' };
  const base64 = await readFile(join(__dirname, 'photos', 'beach-white-sand.jpg'), 'base64');
  const { url } = await callAsUser(services, 'riku', uploadPhoto, { base64 });
  await callAsUser(services, 'riku', createPost, {
    id: target.targetId,
    category: 'litter',
    text: selectSeedText({
      en: 'Cleaned the whole coast alone, 12 hours.',
      ja: '海岸ぜんぶを1人で12時間そうじしました。',
    }),
    photoUrls: [url],
    minutes: 720,
    activityDate: getJstDate(services.getNow()),
    composedAt: services.getNow().toISOString(),
  });

  const notesByReporter = {
    kenji: selectSeedText({ en: 'Nobody saw him there.', ja: '現地で見かけた人がいません。' }),
    emma: '',
    hinata: selectSeedText({
      en: 'This photo is from a travel site.',
      ja: '旅行サイトの写真です。',
    }),
  };
  for (const [reporterId, note] of Object.entries(notesByReporter)) {
    await callAsUser(services, reporterId, createReport, { ...target, reason: 'fake', note });
  }
}

async function seedReportedComment(
  services: ServerServices,
  id: string,
  text: string,
): Promise<ReportTarget> {
  const target: ReportTarget = { targetType: 'comment', targetId: id };
  await callAsUser(services, 'riku', createComment, {
    id,
    postId: 'kenji-3',
    replyTargetId: null,
    text,
  });
  await callAsUser(services, 'kenji', createReport, { ...target, reason: 'spam', note: '' });
  return target;
}
