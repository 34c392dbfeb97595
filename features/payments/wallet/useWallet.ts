import type { Wallet } from '@/domain/money/wallet';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildWalletQuery } from './walletRepository';

export function useWallet(): LiveResult<Wallet> {
  return useLiveQuery(buildWalletQuery(useAccount()));
}
