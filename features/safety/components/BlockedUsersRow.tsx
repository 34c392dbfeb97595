import type { ReactNode } from 'react';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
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
