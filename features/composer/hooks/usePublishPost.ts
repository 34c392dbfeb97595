import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createPostContract, type PostContent } from '@/domain/posts/postInput';
import { announcePoints } from '@/features/points/services/announcePoints';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';

export function usePublishPost(): UseMutationResult<void, Error, PostContent> {
  const account = useAccount();
  // One id per form, so that a retry after a lost reply publishes once.
  const [postId] = useState(randomUUID);

  return useMutation({
    mutationFn: async (content) => {
      const input = { ...content, id: postId, composedAt: new Date().toISOString() };
      const { pointsAwarded } = await callFunction(account.firebase, createPostContract, input);
      announcePoints(account, { postId, pointsAwarded });
    },
  });
}
