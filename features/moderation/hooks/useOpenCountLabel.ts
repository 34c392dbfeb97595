import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/shared/account/account';
import {
  countOpenCases,
  MAX_COUNTED_CASES,
  moderationKeys,
} from '../services/moderationRepository';

/** Returns the number of open cases as text; `undefined` while it is unknown or 0. */
export function useOpenCountLabel(): string | undefined {
  const account = useAccount();
  const { data: caseCount } = useQuery({
    queryKey: moderationKeys.openCount,
    queryFn: () => countOpenCases(account),
  });
  if (!caseCount) return undefined;
  return caseCount < MAX_COUNTED_CASES ? String(caseCount) : `${MAX_COUNTED_CASES - 1}+`;
}
