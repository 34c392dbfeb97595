import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Comment } from '@/domain/comments/comment';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
import { Icon } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Typography } from '@/shared/components/ui/Typography';

interface ReplyTargetBarProps {
  comment: Comment;
  onCancel: () => void;
}

export function ReplyTargetBar({ comment, onCancel }: ReplyTargetBarProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUserSummary(comment.authorId);
  return (
    <View className="-my-1 flex-row items-center gap-2">
      <View className="w-[34px] items-center">
        <Icon name="arrow-undo" size={18} color="primary" />
      </View>
      <View className="flex-1">
        <Typography variant="label" color="primary" numberOfLines={1}>
          {t('comments.replyingTo', { name: displayName })}
        </Typography>
        <Typography variant="caption" numberOfLines={1}>
          {comment.text}
        </Typography>
      </View>
      <IconButton
        icon="close"
        label={t('comments.cancelReply')}
        color="text-muted"
        onPress={onCancel}
      />
    </View>
  );
}
