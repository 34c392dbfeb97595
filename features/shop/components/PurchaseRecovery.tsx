import type { ReactNode } from 'react';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery';

/** Recovers unfinished purchases from launch onward, whichever screen is open. */
export function PurchaseRecovery(): ReactNode {
  usePurchaseRecovery();
  return null;
}
