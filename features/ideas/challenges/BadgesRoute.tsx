import type { ReactNode } from 'react';
import { BadgesScreen } from '@/features/progress/badges/BadgesScreen';
import { StampCard } from './StampCard';

export function BadgesRoute(): ReactNode {
  return <BadgesScreen ownHeader={<StampCard />} />;
}
