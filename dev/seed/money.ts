import { POSTS } from '@/domain/posts/post';
import { processPayout } from '@/functions/src/payouts/processPayout';
import { fetchDocument } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { cashOutPoints, enablePayoutAccount, purchasePack, tipUser } from '../billing/moneyActions';

const RECENT_TIPS: [fromId: string, postId: string, amount: number][] = [
  ['naomi', 'takeshi-0', 100],
  ['haruka', 'takeshi-1', 500],
  ['naomi', 'takeshi-3', 50],
  ['haruka', 'takeshi-4', 10],
  ['naomi', 'takeshi-6', 740],
  ['haruka', 'takeshi-8', 100],
  ['naomi', 'haruka-0', 100],
  ['takeshi', 'haruka-2', 300],
  ['haruka', 'sora-1', 115],
  ['haruka', 'mei-1', 50],
  ['takeshi', 'mei-2', 100],
];

/** Leaves Haruka with 525 support points, and Takeshi with one paid cash-out and 1,500 to cash out. */
export async function seedMoney(services: ServerServices): Promise<void> {
  const now = services.getNow();

  function backdateServices(dayCount: number): ServerServices {
    return { ...services, getNow: () => subDays(now, dayCount) };
  }

  await purchasePack(backdateServices(70), 'naomi', 'points_3000');
  await purchasePack(backdateServices(66), 'haruka', 'points_1200');
  await purchasePack(backdateServices(64), 'takeshi', 'points_500');
  await purchasePack(backdateServices(2), 'haruka', 'points_500');

  await tipUser(backdateServices(62), 'naomi', { toId: 'takeshi', amount: 1_200 });
  await enablePayoutAccount(backdateServices(61), 'takeshi');
  const payoutId = await cashOutPoints(backdateServices(60), 'takeshi', 1_200);
  await processPayout(backdateServices(60), payoutId);

  for (const [fromId, postId, amount] of RECENT_TIPS) {
    const post = await fetchDocument(services, POSTS, postId);
    if (!post) throw new Error(`postId (${postId}) is not in the seed`);
    const sentAt = min([addMinutes(post.createdAt, 30), now]);
    await tipUser({ ...services, getNow: () => sentAt }, fromId, {
      toId: post.authorId,
      postId,
      amount,
    });
  }
}
