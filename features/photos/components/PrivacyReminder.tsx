import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/domain/posts/categories';
import { Banner } from '@/shared/components/ui/Banner';

const SENSITIVE_CATEGORIES: Category[] = ['children', 'elderly', 'patrol'];

export function PrivacyReminder({ category }: { category: Category | null }): ReactNode {
  const { t } = useTranslation();
  if (category === null || !SENSITIVE_CATEGORIES.includes(category)) return null;
  return <Banner icon="shield-checkmark" message={t('photos.privacyReminder')} />;
}
