import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { formatNumber } from '@/shared/i18n/format';
import { useOutgoingBlockIds } from '../hooks/useBlockedUserIds';

export function BlockedUsersRow(): ReactNode {
  const { t } = useTranslation();
  const blockCount = useOutgoingBlockIds().length;
  return (
    <LinkRow
      icon="ban"
      tone="secondary"
      label={t('safety.blockedUsers')}
      value={blockCount > 0 ? formatNumber(blockCount) : undefined}
      href="/blocked-users"
    />
  );
}
