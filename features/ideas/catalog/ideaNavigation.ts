import { router } from 'expo-router';
import type { Idea } from '@/domain/ideas/idea';
import { openPrefilledPost } from '@/features/composer/newPost/prefill';
import type { Account } from '@/shared/account/account';
import { getAppLanguage } from '@/shared/i18n/i18n';

export function openIdea(ideaId: string): void {
  router.navigate({ pathname: '/idea/[ideaId]', params: { ideaId } });
}

export function openIdeaPost(account: Account, idea: Idea): void {
  openPrefilledPost(account, {
    category: idea.category,
    text: idea[getAppLanguage()].postText,
    minutes: String(idea.minutes),
  });
}
