import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** The next action wherever a user has no points yet. */
export function PostActivityButton(): ReactNode {
  const { t } = useTranslation();
  return <Button icon="add" label={t('ranks.postActivity')} href="/new-post" />;
}
