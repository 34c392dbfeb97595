import { useEffect } from 'react';
import type { CreatePostInput } from '@/domain/posts/postInput';
import { prependOwnPost } from '@/features/posts/feed/feedRepository';
import { postCache } from '@/features/posts/services/postRepository';
import { getAwardStore, showPointsToast } from '@/features/progress/points/showPointsToast';
import { useAccount } from '@/shared/account/account';
import { useServices } from '@/shared/services/appServices';
import { refetchDailyPostCount } from '../newPost/dailyPostCount';
import { startOutboxSender } from './outboxSender';
import { getOutbox } from './outboxStore';
import { createOutboxTransport } from './outboxTransport';

/** Sends the account's queued posts for as long as it is mounted. */
export function useOutboxSender(): void {
  const account = useAccount();
  const services = useServices();

  useEffect(() => {
    const transport = createOutboxTransport(services);
    const awardStore = getAwardStore(account);

    /** The feeds receive the post before it leaves the outbox, so that its card never disappears. */
    async function publishPost(input: CreatePostInput): ReturnType<typeof transport.publishPost> {
      const award = await transport.publishPost(input);
      if (input.audience === 'private') {
        void services.mediaStore.saveCopies(input.photoUrls ?? []);
        return award;
      }
      // After a failed read, the feed's listener for newer posts delivers it.
      const [post] = await postCache.refetchValues(account, [input.id]).catch(() => []);
      if (post) prependOwnPost(account, post);
      return award;
    }

    return startOutboxSender({
      outbox: getOutbox(account),
      transport: {
        ...transport,
        publishPost(input) {
          awardStore.setState({ isPublishing: true });
          return publishPost(input).finally(() => awardStore.setState({ isPublishing: false }));
        },
      },
      onPublished: (award, { category, audience }) => {
        showPointsToast(account, { ...award, category, audience });
        refetchDailyPostCount(account);
      },
    });
  }, [account, services]);
}
