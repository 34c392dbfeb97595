import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatEventTitle, formatHostName } from '../services/confirmationLabels';

interface PostEventLineProps {
  post: Pick<Post, 'eventId' | 'confirmedMark'>;
  /** A card is one touch target, so only the detail screen links to the event. */
  isLink?: boolean;
}

/** The mark of confirmed time, which names the host and the event. */
export function PostEventLine({
  post: { eventId, confirmedMark },
  isLink,
}: PostEventLineProps): ReactNode {
  const { t } = useTranslation();
  if (eventId === null || (!confirmedMark && !isLink)) return null;

  const line = (
    <View className="max-w-full flex-row items-center gap-1 self-start rounded-input bg-success-soft px-2.5 py-[5px]">
      <Icon name={confirmedMark ? 'shield-checkmark' : 'people'} size={14} color="success" />
      <Typography variant="small" color="success" className="shrink">
        {confirmedMark
          ? joinDetails(
              t('history.confirmedBy', { name: formatHostName(confirmedMark) }),
              formatEventTitle(confirmedMark),
            )
          : t('eventResult.openEvent')}
      </Typography>
      {isLink && <Icon name="chevron-forward" size={14} color="success" />}
    </View>
  );
  if (!isLink) return <View className="w-full pt-1">{line}</View>;
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(`/event/${eventId}`)}
      className="min-h-11 w-full justify-center"
    >
      {line}
    </Touchable>
  );
}
