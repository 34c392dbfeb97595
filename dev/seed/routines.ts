import type { SavedRoutine } from '@/domain/habits/routines';
import { SETTINGS } from '@/domain/users/settings';
import { getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { selectSeedText } from './language';

const ROUTINES: Record<string, SavedRoutine> = {
  'flag-duty': {
    category: 'traffic',
    text: selectSeedText({ en: 'Morning flag duty', ja: '朝の旗当番' }),
    minutes: 30,
    place: null,
    audience: 'public',
    sortIndex: 0,
    lastPostedDate: null,
  },
  'community-cats': {
    category: 'animals',
    text: selectSeedText({ en: 'Feed the community cats', ja: '地域猫のごはん当番' }),
    minutes: 15,
    place: null,
    audience: 'private',
    sortIndex: 1,
    lastPostedDate: null,
  },
};

export async function seedRoutines(services: ServerServices, userId: string): Promise<void> {
  await getCollection(services, SETTINGS).doc(userId).set({ routines: ROUTINES }, { merge: true });
}
