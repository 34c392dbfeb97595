import type { ModerationCase } from '@/domain/moderation/moderationCase';

export const moderationKeys = {
  all: ['moderation'] as const,
  queue: (status: ModerationCase['status']) => ['moderation', 'queue', status] as const,
  openCount: ['moderation', 'openCount'] as const,
};
