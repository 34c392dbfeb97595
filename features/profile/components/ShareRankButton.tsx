import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RankShareSheet } from '@/features/progress/points/RankShareSheet';
import { HeaderButton } from './HeaderButton';

/** The share button in the header of one's own profile. */
export function ShareRankButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="share-outline"
        label={t('shareCards.rankTitle')}
        onPress={() => setIsOpen(true)}
      />
      <RankShareSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
