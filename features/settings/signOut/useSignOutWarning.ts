import { useStore } from 'zustand';
import { useHasUnsentComments } from '@/features/comments/hooks/useHasUnsentComments';
import { SAVED_DRAFT } from '@/features/composer/newPost/draft';
import { useUnsentPosts } from '@/features/composer/outbox/useUnsentPosts';
import { getAttendanceStore } from '@/features/events/checkIn/attendanceStore';
import { SAVED_EVENT_DRAFT } from '@/features/events/form/eventDraft';
import { useWallet } from '@/features/payments/wallet/useWallet';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useStoredValue } from '@/shared/storage/useStoredValue';

interface SignOutWarning {
  message: string;
  isDataLost: boolean;
}

/** Describes what leaving the current account costs. */
export function useSignOutWarning(): SignOutWarning {
  const { t } = useTranslation();
  const { emailVerified } = useCurrentUser();
  const accountWarnings = useAccountWarnings();
  const deviceWarnings = useDeviceWarnings();
  const hints = emailVerified ? [] : [t('auth.keepAccountHint')];
  return {
    message: [...accountWarnings, ...hints, ...deviceWarnings].join('\n\n'),
    isDataLost: !emailVerified || deviceWarnings.length > 0,
  };
}

function useAccountWarnings(): string[] {
  const { t } = useTranslation();
  const { emailVerified, totalPoints } = useCurrentUser();
  const receivedBalance = useWallet().data?.receivedBalance;
  if (emailVerified) return [t('auth.linkedWarning')];

  const unlinkedWarning = t('auth.unlinkedWarning', { count: totalPoints });
  if (receivedBalance === 0) return [unlinkedWarning];
  if (receivedBalance === undefined) return [unlinkedWarning, t('auth.unknownTipsWarning')];
  return [unlinkedWarning, t('auth.tipsWarning', { yen: receivedBalance })];
}

/** Returns a warning for each kind of content that only this device holds. */
function useDeviceWarnings(): string[] {
  const { t } = useTranslation();
  const unsentCount = useUnsentPosts().length;
  const draft = useStoredValue(SAVED_DRAFT);
  const eventDraft = useStoredValue(SAVED_EVENT_DRAFT);
  const { ticks } = useStore(getAttendanceStore(useAccount()));
  const hasUnsentComments = useHasUnsentComments();

  const warnings: string[] = [];
  if (unsentCount > 0) warnings.push(t('auth.unsentWarning', { count: unsentCount }));
  if (ticks.length > 0) warnings.push(t('checkIn.unsentWarning'));
  if (draft || eventDraft || hasUnsentComments) warnings.push(t('auth.draftWarning'));
  return warnings;
}
