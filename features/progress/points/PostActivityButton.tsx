import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';

/** The next action wherever a user has no points yet. */
export function PostActivityButton(): ReactNode {
  const { t } = useTranslation();
  return <Button icon="add" label={t('ranks.postActivity')} href="/new-post" />;
}
