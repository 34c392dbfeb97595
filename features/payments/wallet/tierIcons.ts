import type { IconName } from '@/shared/components/ui/Icon';

const TIER_ICONS: IconName[] = ['heart', 'cafe', 'rose'];

/** Returns the icon of the tip preset or point pack at `index`, counted from the smallest. */
export function getTierIcon(index: number): IconName {
  return TIER_ICONS[index] ?? 'gift';
}
