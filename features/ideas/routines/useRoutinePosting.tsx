import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { isSameDeed, routineContentSchema, type Routine } from '@/domain/habits/routines';
import { getJstDate } from '@/domain/time/calendar';
import { enqueueUndoablePost } from '@/features/composer/outbox/outboxActions';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { useUnsentPosts } from '@/features/composer/outbox/useUnsentPosts';
import { useAccount } from '@/shared/account/account';
import { Dialog } from '@/shared/components/ui/Dialog';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getNow } from '@/shared/time/clock';
import { useOwnActivity } from '../today/useOwnActivity';

interface RoutinePosting {
  isPostedToday: boolean;
  accessibilityLabel: string;
  /** Queues today's post, or asks first if `isPostedToday`. */
  postRoutine: () => void;
  /** The caller renders it. */
  dialog: ReactNode;
}

export function useRoutinePosting(routine: Routine): RoutinePosting {
  const { t } = useTranslation();
  const outbox = getOutbox(useAccount());
  const { today, activeDates } = useOwnActivity();
  const unsentPosts = useUnsentPosts();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // A double tap can arrive before the device has stored the first post.
  const isEnqueuingRef = useRef(false);

  function isPostedOn(date: string): boolean {
    return (
      (routine.lastPostedDate === date && activeDates.includes(date)) ||
      unsentPosts.some(
        ({ content }) => content.activityDate === date && isSameDeed(content, routine),
      )
    );
  }

  async function enqueueRoutine(): Promise<void> {
    if (isEnqueuingRef.current) return;
    isEnqueuingRef.current = true;
    setIsDialogVisible(false);
    void selectionAsync();
    await enqueueUndoablePost(outbox, randomUUID(), {
      ...routineContentSchema.parse(routine),
      photos: [],
      activityDate: getJstDate(getNow()),
    }).catch(showErrorToast);
    isEnqueuingRef.current = false;
  }

  function postRoutine(): void {
    if (isPostedOn(getJstDate(getNow()))) setIsDialogVisible(true);
    else void enqueueRoutine();
  }

  const dialog = (
    <Dialog
      isVisible={isDialogVisible}
      title={t('routines.repeatTitle')}
      message={t('routines.repeatMessage')}
      confirmLabel={t('routines.repeatConfirm')}
      // The button stays on screen while the dialog fades out.
      onConfirm={() => isDialogVisible && void enqueueRoutine()}
      onClose={() => setIsDialogVisible(false)}
    />
  );
  const isPostedToday = isPostedOn(today);
  const accessibilityLabel = t(isPostedToday ? 'routines.postedLabel' : 'routines.postLabel', {
    text: routine.text,
  });
  return { isPostedToday, accessibilityLabel, postRoutine, dialog };
}
