import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { TipSheet } from './TipSheet';
import { closeTipSheet, getTipSheetStore } from './tipSheetStore';
import { useFormat1TipRecovery } from './useEarlierTips';

/** The one Tip Sheet, outside the lists whose rows are recycled. Each opening starts a new form. */
export function TipSheetHost(): ReactNode {
  const account = useAccount();
  const { target, isOpen, openCount } = useStore(getTipSheetStore(account));
  useFormat1TipRecovery();

  if (!target) return null;
  return (
    <TipSheet
      key={openCount}
      target={target}
      isOpen={isOpen}
      onClose={() => closeTipSheet(account)}
    />
  );
}
