import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnStatistics } from '@/domain/users/ownStatistics';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Card } from '@/shared/components/ui/Card';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

/** Replaces the tiles of a profile without a public post. `ownStatistics` marks the member's own. */
export function NoActivitiesCard({ ownStatistics }: { ownStatistics?: OwnStatistics }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const hasPrivatePosts = Boolean(ownStatistics?.postCount);
  const ownMessage = t(hasPrivatePosts ? 'profile.onlyPrivateMessage' : 'profile.noOwnActivities');

  return (
    <Card className="gap-3 p-3.5">
      <View className={`items-center gap-3 ${isNarrow ? 'flex-col' : 'flex-row'}`}>
        <Scene name="environment" width={120} />
        <View className="shrink gap-1">
          <PhraseText variant="strong">
            {t(hasPrivatePosts ? 'profile.onlyPrivateTitle' : 'profile.noActivitiesTitle')}
          </PhraseText>
          <PhraseText variant="caption">
            {ownStatistics ? ownMessage : t('profile.noMemberActivities')}
          </PhraseText>
        </View>
      </View>
      {ownStatistics?.postCount === 0 && <PostActivityButton />}
    </Card>
  );
}
