import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RankShareSheet } from '@/features/progress/points/RankShareSheet';
import { LinkRow } from '@/shared/components/ui/LinkRow';

export function ShareRankRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="share"
        tone="points"
        label={t('shareCards.rankTitle')}
        onPress={() => setIsOpen(true)}
      />
      <RankShareSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
