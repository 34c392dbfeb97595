/** The app's translations and the web pages share these. */
export const CATEGORY_NAMES = {
  en: {
    litter: { short: 'Litter pickup', full: 'Litter pickup' },
    patrol: { short: 'Patrol', full: 'Crime-prevention patrol' },
    helping: { short: 'Helping', full: 'Helping people' },
    environment: { short: 'Environment', full: 'Environmental activity' },
    children: { short: 'Children', full: 'Child support' },
    elderly: { short: 'Elderly', full: 'Elderly support' },
    animals: { short: 'Animals', full: 'Animal protection' },
    disaster: { short: 'Disaster', full: 'Disaster relief' },
    traffic: { short: 'Traffic', full: 'Traffic safety' },
    education: { short: 'Education', full: 'Education support' },
    community: { short: 'Community', full: 'Community activity' },
  },
  ja: {
    litter: { short: 'ごみ拾い', full: 'ごみ拾い' },
    patrol: { short: 'パトロール', full: '防犯パトロール' },
    helping: { short: '人助け', full: '人助け' },
    environment: { short: '環境活動', full: '環境活動' },
    children: { short: '子ども支援', full: '子ども支援' },
    elderly: { short: '高齢者支援', full: '高齢者支援' },
    animals: { short: '動物保護', full: '動物保護' },
    disaster: { short: '災害支援', full: '災害支援' },
    traffic: { short: '交通安全', full: '交通安全' },
    education: { short: '教育支援', full: '教育支援' },
    community: { short: '地域活動', full: '地域活動' },
  },
};
