import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { documentNameSchema, LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';
import { languageSchema } from '@/domain/users/settings';
import { Card } from '@/shared/components/ui/Card';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DocumentLinks } from '../components/DocumentLinks';
import { OperatorSection } from '../components/OperatorSection';

/** Opens with or without an account. */
export function LegalDocumentScreen({ homePath }: { homePath: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const name = documentNameSchema.safeParse(useLocalSearchParams().documentName).data;
  if (!name) return <Redirect href={homePath} />;

  const sections = LEGAL_DOCUMENTS[name][languageSchema.parse(i18n.language)];
  return (
    <ScrollPage
      title={t(`about.documents.${name}`)}
      onExit={() => (router.canGoBack() ? router.back() : router.replace(homePath))}
    >
      <Card className="gap-6 p-4">
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} className="gap-2">
            <PhraseText role="heading" variant="heading" color="primary">
              {heading}
            </PhraseText>
            {paragraphs.map((paragraph) => (
              <Typography key={paragraph} selectable>
                {paragraph}
              </Typography>
            ))}
          </View>
        ))}
      </Card>
      <OperatorSection />
      <DocumentLinks excludedName={name} />
    </ScrollPage>
  );
}
