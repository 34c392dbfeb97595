import type { BadgeDefinition, BadgeMetric } from '@/domain/badges/badges';
import type { Illustration } from '@/domain/illustrations/illustration';

const PETAL = 'M0 0C-5-4-7-7-6-12C-5-16-2-17 0-14C2-17 5-16 6-12C7-7 5-4 0 0Z';
const RIM_COLORS = { bronze: '#E0A273', silver: '#C4CBD8', gold: '#FFC940' };
const RIM_LOBE_COUNT = 12;

function repeatAroundOrigin(shape: string, count: number): string {
  return Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(360 * index) / count})">${shape}</g>`,
  ).join('');
}

/** Each symbol is about 40 units wide, and centred on the origin. */
const METRIC_ARTWORK: Record<BadgeMetric, { ribbonColor: string; symbol: string }> = {
  activities: {
    ribbonColor: '#4650C8',
    symbol: `<g transform="scale(1.3)">${repeatAroundOrigin(`<path d="${PETAL}" fill="#F0588F"/>`, 5)}<circle r="2.8" fill="#FFC940"/></g>`,
  },
  hours: {
    ribbonColor: '#0B7268',
    symbol:
      '<circle cx="-12" cy="-13" r="6.5" fill="#FFC940"/><circle cx="12" cy="-13" r="6.5" fill="#FFC940"/><path d="M-9 13l-4 6M9 13l4 6" stroke="#9A6844" stroke-width="3.5"/><circle cy="1" r="17" fill="#25B1A2"/><circle cy="1" r="12.5" fill="#FFFFFF"/><path d="M0-7V1L6 5" stroke="#4A3340" stroke-width="2.4"/>',
  },
  streak: {
    ribbonColor: '#C2410C',
    symbol:
      '<path d="M1-22C3-12 16-8 16 5C16 14 9 20 0 20S-16 14-16 5C-16-1-13-6-10-9Q-9-4-6-3C-7-11-4-18 1-22Z" fill="#E5483F"/><path d="M1-7C3-1 10 2 10 10C10 16 6 20 0 20S-10 16-10 10C-10 3-3 0 1-7Z" fill="#FF9A4D"/><path d="M0 6C7 12 6 20 0 20S-7 12 0 6Z" fill="#FFC940"/>',
  },
  categories: {
    ribbonColor: '#7A3DB5',
    symbol:
      '<path d="M-19 8C-19-20 19-20 19 8" stroke="#F0588F" stroke-width="5"/><path d="M-14 8C-14-13.5 14-13.5 14 8" stroke="#FFC940" stroke-width="5"/><path d="M-9 8C-9-7 9-7 9 8" stroke="#25B1A2" stroke-width="5"/><path d="M-20 12H-9M9 12H20" stroke="#8FD0F5" stroke-width="9"/><circle cx="-14.5" cy="8" r="5.5" fill="#8FD0F5"/><circle cx="14.5" cy="8" r="5.5" fill="#8FD0F5"/>',
  },
  likes: {
    ribbonColor: '#CE1A5E',
    symbol:
      '<path transform="translate(0 2) scale(2.5 2.3)" d="M0 7C-12-1-8-10-3-8Q-1-7 0-5Q1-7 3-8C8-10 12-1 0 7Z" fill="#F0588F"/><path d="M-14-6q0-5 4-6" stroke="#FFFFFF" stroke-width="2.4"/>',
  },
};

/** The rim shows the tier, and the disc the metric. The ribbon, from y 74 to 94, is left blank. */
export function buildBadgeArtwork({ metric, tier }: BadgeDefinition): Illustration {
  const { ribbonColor, symbol } = METRIC_ARTWORK[metric];
  const lobes = repeatAroundOrigin('<circle cy="-35" r="11"/>', RIM_LOBE_COUNT);
  const shapes = [
    `<g transform="translate(50 47)" fill="${RIM_COLORS[tier]}">${lobes}<circle r="38"/></g>`,
    '<circle cx="50" cy="47" r="33" fill="#FFF4DE"/>',
    `<g transform="translate(50 46)">${symbol}</g>`,
    `<path d="M8 80H32V98H8L14 89ZM92 80H68V98H92L86 89Z" fill="${ribbonColor}"/>`,
    '<path d="M8 80H32V98H8L14 89ZM92 80H68V98H92L86 89Z" fill="#4A3340" opacity="0.35"/>',
    `<rect x="22" y="74" width="56" height="20" rx="4" fill="${ribbonColor}"/>`,
  ];
  return { width: 100, height: 100, shapes: shapes.join('') };
}
