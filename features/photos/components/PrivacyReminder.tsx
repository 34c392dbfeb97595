import type { ReactNode } from 'react';
import type { Category } from '@/domain/posts/categories';
import { Banner } from '@/shared/components/ui/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';

const SENSITIVE_CATEGORIES: Category[] = ['children', 'elderly', 'patrol'];

export function PrivacyReminder({ category }: { category: Category | null }): ReactNode {
  const { t } = useTranslation();
  if (category === null || !SENSITIVE_CATEGORIES.includes(category)) return null;
  return <Banner icon="shield-checkmark" message={t('photos.privacyReminder')} />;
}
