import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupEvent } from '@/domain/events/event';
import { calculatePostAward } from '@/domain/points/activityPoints';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';
import { openPrefilledPost } from '@/features/composer/newPost/prefill';
import { usePublishedTodayCount } from '@/features/composer/newPost/usePublishedTodayCount';
import { useUnsentPosts } from '@/features/composer/outbox/useUnsentPosts';
import { formatHostName } from '@/features/posts/services/confirmationLabels';
import { openPost } from '@/features/posts/services/openPost';
import { useDefaultAudience } from '@/features/users/hooks/useSettings';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { useNow } from '@/shared/time/useNow';
import { buildOwnConfirmationQuery, buildOwnEventPostQuery } from './resultRepository';

/** A checked-in member's time, and the offer of their one prefilled post. */
export function OwnTimeCard({ event, minutes }: { event: GroupEvent; minutes: number }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isHost = event.hostId === account.uid;
  const [confirmation] =
    useLiveQuery(buildOwnConfirmationQuery(account, event.id), { isEnabled: !isHost }).data ?? [];
  if (!isHost && !confirmation) return null;

  const duration = formatDuration(confirmation?.minutes ?? minutes);
  return (
    <View className="gap-3 rounded-card bg-success-soft p-3.5">
      <View className="flex-row items-center gap-3">
        <Icon name={confirmation ? 'shield-checkmark' : 'ribbon'} size={34} color="success" />
        <View className="flex-1">
          <PhraseText variant="strong">
            {confirmation
              ? t('eventResult.confirmedTitle', { duration })
              : t('eventResult.hostTitle')}
          </PhraseText>
          <PhraseText variant="caption">
            {confirmation
              ? t('eventResult.confirmedMessage', { name: formatHostName(confirmation) })
              : t('eventResult.hostMessage')}
          </PhraseText>
        </View>
      </View>
      <PostOffer event={event} minutes={confirmation?.minutes ?? minutes} />
    </View>
  );
}

function PostOffer({ event, minutes }: { event: GroupEvent; minutes: number }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const { data: ownPosts } = useLiveQuery(buildOwnEventPostQuery(account, event.id));
  const isQueued = useUnsentPosts().some(({ content }) => content.eventId === event.id);
  const points = calculatePostAward(minutes, usePublishedTodayCount() ?? 0);
  const isEarning = useDefaultAudience() === 'public' && points > 0;
  const [ownPost] = ownPosts ?? [];

  function openPrefilledForm(): void {
    openPrefilledPost(account, {
      eventId: event.id,
      category: event.category,
      text: event.title,
      minutes: String(minutes),
      place: event.place,
      activityDate: event.date,
    });
  }

  if (ownPost)
    return (
      <Button
        label={t('eventResult.openPost')}
        variant="success"
        isCompact
        onPress={() => openPost(ownPost.id)}
      />
    );
  if (!ownPosts || isQueued || !isDateInRange(event.date, getActivityDateRange(now))) return null;
  return (
    <Button
      label={joinDetails(
        t('eventResult.post'),
        isEarning && t('units.pointsEarned', { count: points }),
      )}
      variant="success"
      isCompact
      onPress={openPrefilledForm}
    />
  );
}
