/** The top three cards and the badge tiers. They do not change with the scheme. */
export const MEDAL_COLORS = {
  gold: { gradient: ['#FFF0B3', '#EFAE1E'], text: '#4A2C00' },
  silver: { gradient: ['#F4F6FA', '#B4BDCC'], text: '#2B3342' },
  bronze: { gradient: ['#FAD7B8', '#D48B54'], text: '#47230A' },
} as const;

export type Medal = keyof typeof MEDAL_COLORS;
