import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_ATTRIBUTIONS, PLACE_LICENCES } from '@/domain/places/attribution';
import { Card } from '@/shared/components/ui/Card';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { Typography } from '@/shared/components/ui/Typography';
import { PHOTO_CREDITS } from '@/shared/credits/photoCredits';
import { useServices } from '@/shared/services/appServices';
import { ExternalLinkRow } from '../components/ExternalLinkRow';

const PHOTO_LICENCES = [...new Set(PHOTO_CREDITS.map(({ licence }) => licence))];

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader title={t('about.credits')} />
      <PageBody>
        <PhotoCredits />
        <PlaceCredits />
      </PageBody>
    </Page>
  );
}

function PhotoCredits(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('about.photoCredits')}</SectionLabel>
      <RowGroup>
        {PHOTO_CREDITS.map(({ title, author, collection, licence, sourceUrl }) => (
          <ExternalLinkRow
            key={sourceUrl}
            icon="image"
            label={title}
            details={[author, collection, licence.name]}
            url={sourceUrl}
          />
        ))}
        {PHOTO_LICENCES.map(({ name, url }) => (
          <ExternalLinkRow
            key={url}
            icon="document-text"
            label={name}
            details={[t('about.readLicence')]}
            url={url}
          />
        ))}
      </RowGroup>
    </>
  );
}

function PlaceCredits(): ReactNode {
  const { t } = useTranslation();
  const { name } = useServices().operator;
  return (
    <>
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
          <Typography variant="caption" color="text-muted">
            {unwrapLines(text)}
          </Typography>
        </Card>
      ))}
    </>
  );
}

/** Licence files break their lines at 80 columns, which is wider than a phone. */
function unwrapLines(text: string): string {
  return text.replace(/(\S) *\n *(?=[^\s*])/g, '$1 ');
}
