import { useState, type ReactNode } from 'react';
import type { Activity } from '@/domain/history/activity';
import { getPeriodRange, type Period } from '@/domain/history/period';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MonthShareSheet } from './MonthShareSheet';

interface HistoryMenuProps {
  period: Period;
  activities: Activity[];
}

/** The export button of History, with its menu. */
export function HistoryMenu({ period, activities }: HistoryMenuProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | null>(null);
  const publicActivities = activities.filter(({ post }) => post?.status === 'visible');

  const actions: ActionRowProps[] = [
    {
      icon: 'document-text',
      label: t('history.openReport'),
      href: { pathname: '/activity-report', params: { ...getPeriodRange(period) } },
    },
  ];
  if (period.kind === 'month' && publicActivities.length > 0) {
    actions.push({
      icon: 'image',
      label: t('shareCards.monthTitle'),
      onPress: () => setOpenSheet('share'),
    });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('history.menu')}
        onPress={() => setOpenSheet('menu')}
        className="-ml-1 -mr-2.5"
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <MonthShareSheet
        month={period}
        activities={publicActivities}
        isVisible={openSheet === 'share'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
