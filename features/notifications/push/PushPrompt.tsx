import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useHasInterruption } from '@/features/progress/interruptions/useInterruption';
import { getAwardStore } from '@/features/progress/points/showPointsToast';
import { useAccount } from '@/shared/account/account';
import { PushPermissionCard } from './PushPermissionCard';
import { pushKeys } from './queryKeys';

const PROMPT_ANSWERED = { name: 'push-prompt-answered', version: 1, schema: z.literal(true) };
const HAS_PUBLISHED = { name: 'has-published', version: 1, schema: z.literal(true) };

/** Offers push from the visit after the account's first post on this device, until answered. */
export function PushPrompt(): ReactNode {
  const account = useAccount();
  const hasPublished = useHasPublishedEarlier();
  const hasInterruption = useHasInterruption();
  const { data: isAnswered, isSuccess } = useQuery({
    queryKey: pushKeys.promptAnswer,
    queryFn: () => account.storage.read(PROMPT_ANSWERED),
  });

  function saveAnswer(): void {
    account.queryClient.setQueryData(pushKeys.promptAnswer, true);
    account.storage.writeInBackground(PROMPT_ANSWERED, true);
  }

  if (!hasPublished || hasInterruption || !isSuccess || isAnswered) return null;
  return <PushPermissionCard onAnswered={saveAnswer} className="mx-4 mb-3" />;
}

/** Stores that a post was published, and reads it only at launch and on a return to the app. */
function useHasPublishedEarlier(): boolean {
  const account = useAccount();
  const hasPublished = useStore(getAwardStore(account), ({ award }) => award !== undefined);
  const { data: storedValue } = useQuery({
    queryKey: pushKeys.hasPublished,
    queryFn: () => account.storage.read(HAS_PUBLISHED),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });

  useEffect(() => {
    if (hasPublished) account.storage.writeInBackground(HAS_PUBLISHED, true);
  }, [account, hasPublished]);

  return storedValue === true;
}
