import type { RankingScope } from '@/domain/points/ranking';

export const rankingKeys = {
  all: ['ranking'] as const,
  scores: (scope: RankingScope) => ['ranking', 'scores', scope] as const,
  ownPosition: (scope: RankingScope) => ['ranking', 'ownPosition', scope] as const,
};
