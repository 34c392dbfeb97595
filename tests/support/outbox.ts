import { getJstDate } from '@/domain/time/calendar';

export function buildLocalContent({ fileNames = [], ...overrides } = {}) {
  return {
    category: 'litter',
    text: 'Picked up litter along the river.',
    photos: fileNames.map((fileName) => ({ fileName, url: null })),
    minutes: 60,
    place: null,
    activityDate: getJstDate(new Date()),
    audience: 'public',
    ...overrides,
  };
}
