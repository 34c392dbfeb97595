import type { ReactNode } from 'react';
import { PLACE_ATTRIBUTIONS, PLACE_LICENCES } from '@/domain/places/attribution';
import { Card } from '@/shared/components/ui/Card';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useServices().operator;
  return (
    <ScrollPage title={t('about.credits')}>
      <SectionLabel>{t('about.placeCredits', { name })}</SectionLabel>
      <Card className="gap-3 p-4">
        {PLACE_ATTRIBUTIONS.map((attribution) => (
          <Typography key={attribution} selectable>
            {attribution}
          </Typography>
        ))}
      </Card>
      {PLACE_LICENCES.map(({ title, text }) => (
        <Card key={title} className="gap-2 p-4">
          <Typography role="heading" variant="strong">
            {title}
          </Typography>
          <Typography variant="caption">{unwrapLines(text)}</Typography>
        </Card>
      ))}
    </ScrollPage>
  );
}

/** Licence files break their lines at 80 columns, which is wider than a phone. */
function unwrapLines(text: string): string {
  return text.replace(/(\S) *\n *(?=[^\s*])/g, '$1 ');
}
