import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  createPayoutAccountLinkContract,
  type PayoutAccountLink,
} from '@/domain/money/payoutAccount';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { callFunction } from '@/shared/firebase/callFunction';
import { goBack } from '@/shared/navigation/goBack';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { useServices } from '@/shared/services/appServices';

interface PayoutAccountLinkState {
  link: PayoutAccountLink | undefined;
  error: Error | null;
  renewLink: () => void;
  isOpeningBrowser: boolean;
  /** Leaves the screen once the browser has opened. */
  openInBrowser: () => void;
}

/** A link works once, so none is cached, and the browser gets a new one of its own. */
export function usePayoutAccountLink(): PayoutAccountLinkState {
  const { browser, firebase } = useServices();

  function createLink(): Promise<PayoutAccountLink> {
    return confirmOutcomeBriefly(() =>
      callFunction(firebase, createPayoutAccountLinkContract, null),
    );
  }

  const { data: link, error, mutate: renewLink } = useMutation({ mutationFn: createLink });
  const opening = useMutation({
    mutationFn: async () => browser.openUrl((await createLink()).url),
    onError: showErrorToast,
  });

  useEffect(() => renewLink(), [renewLink]);

  return {
    link,
    error,
    renewLink,
    isOpeningBrowser: opening.isPending,
    openInBrowser: () => opening.mutate(undefined, { onSuccess: goBack }),
  };
}
