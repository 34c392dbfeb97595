import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '@/domain/users/user';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Footnote } from '@/shared/components/ui/Footnote';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';

export type TipRecipient = Pick<User, 'displayName' | 'avatarUrl'>;

export function TipHeading({
  recipient,
  title,
}: {
  recipient: TipRecipient;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1.5">
      <Avatar user={recipient} size={68} />
      <PhraseText role="heading" variant="subtitle" className="text-center">
        {title}
      </PhraseText>
      <Footnote>{t('tips.notice')}</Footnote>
    </View>
  );
}
