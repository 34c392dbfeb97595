import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { getNextSortIndex, isSameDeed, MAX_ROUTINE_COUNT } from '@/domain/habits/routines';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { saveRoutine } from './routineRepository';
import { useRoutines } from './useRoutines';

/** Returns the menu action that saves the user's own `post` as a routine, or edits that routine. */
export function useRoutineAction(post: Post): ActionRowProps {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: routines = [] } = useRoutines();
  const routineId = routines.find((routine) => isSameDeed(routine, post))?.id;

  function addRoutine(): void {
    if (routines.length >= MAX_ROUTINE_COUNT) {
      // The list explains the limit.
      return router.navigate('/routines');
    }
    saveRoutine(account, {
      ...post,
      id: randomUUID(),
      sortIndex: getNextSortIndex(routines),
      lastPostedDate: post.activityDate,
    }).then(() => showToast(t('routines.saved')), showErrorToast);
  }

  if (!routineId) return { icon: 'repeat', label: t('routines.saveFromPost'), onPress: addRoutine };
  return {
    icon: 'repeat',
    label: t('routines.editTitle'),
    href: { pathname: '/edit-routine', params: { routineId } },
  };
}
