import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { getAwardStore } from '@/features/progress/points/showPointsToast';
import { useAccount } from '@/shared/account/account';
import { PushPermissionCard } from './PushPermissionCard';
import { pushKeys } from './queryKeys';

const PROMPT_ANSWERED = { name: 'push-prompt-answered', version: 1, schema: z.literal(true) };

/** Offers push after the first post that the account publishes from this device, until answered. */
export function PushPrompt(): ReactNode {
  const account = useAccount();
  const hasPublished = useStore(getAwardStore(account), ({ award }) => award !== undefined);
  const { data: isAnswered, isSuccess } = useQuery({
    queryKey: pushKeys.promptAnswer,
    queryFn: () => account.storage.read(PROMPT_ANSWERED),
  });

  function saveAnswer(): void {
    account.queryClient.setQueryData(pushKeys.promptAnswer, true);
    account.storage.writeInBackground(PROMPT_ANSWERED, true);
  }

  if (!hasPublished || !isSuccess || isAnswered) return null;
  return <PushPermissionCard onAnswered={saveAnswer} className="mx-4 mb-3" />;
}
