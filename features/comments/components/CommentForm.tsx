import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { commentTextSchema, type Comment } from '@/domain/comments/comment';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { Icon } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useLiveComment } from '../hooks/useLiveComment';
import {
  EMPTY_COMMENT_DRAFT,
  getCommentDraftStore,
  updateCommentDraft,
  type CommentDraft,
} from '../services/commentDrafts';
import { submitComment } from '../services/pendingComments';
import { CommentField } from './CommentField';

interface CommentFormProps {
  postId: string;
  fieldRef: Ref<TextInput>;
  onSubmitted: (commentId: string) => void;
}

export function CommentForm({ postId, fieldRef, onSubmitted }: CommentFormProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { text, replyTarget, isTargetRemoved } = useCommentDraft(postId);
  const [wasRejected, setWasRejected] = useState(false);
  const parsedText = commentTextSchema.safeParse(text);
  const errorMessage = isOnline ? translateIssue(parsedText.error?.issues[0]) : t('errors.offline');
  const canSubmit = isOnline && parsedText.success;

  function changeText(newText: string): void {
    setWasRejected(false);
    updateCommentDraft(account, postId, { text: newText });
  }

  function submitDraft(): void {
    // The second tap of a double tap finds the field empty, which is no error.
    if (text === '') return;
    setWasRejected(!canSubmit);
    if (canSubmit)
      onSubmitted(submitComment(account, postId, { text: parsedText.data, replyTarget }));
  }

  return (
    <BottomBar>
      {replyTarget && (
        <ReplyTargetBar
          comment={replyTarget}
          onCancel={() => updateCommentDraft(account, postId, { replyTarget: null })}
        />
      )}
      {isTargetRemoved && (
        <PhraseText variant="caption">{t('comments.replyTargetRemoved')}</PhraseText>
      )}
      <InlineError message={wasRejected ? errorMessage : null} />
      <View className="flex-row items-end gap-2">
        <View className="h-11 justify-center">
          <Avatar user={user} size={34} />
        </View>
        <CommentField ref={fieldRef} value={text} onChangeText={changeText} />
        <IconButton
          icon="arrow-up"
          label={t('comments.send')}
          color={canSubmit ? 'on-primary' : 'primary'}
          onPress={submitDraft}
          className={canSubmit ? 'bg-primary' : 'bg-primary-soft'}
        />
      </View>
    </BottomBar>
  );
}

/** Returns the draft for `postId`. It keeps its `text` when its `replyTarget` is removed or blocked. */
function useCommentDraft(postId: string): CommentDraft & { isTargetRemoved: boolean } {
  const blockedUserIds = useBlockedUserIds();
  const draft = useStore(
    getCommentDraftStore(useAccount()),
    (drafts) => drafts[postId] ?? EMPTY_COMMENT_DRAFT,
  );
  const { text, replyTarget } = draft;
  const liveTarget = useLiveComment(replyTarget?.id ?? null);
  const isTargetRemoved =
    replyTarget !== null && (liveTarget === null || blockedUserIds.has(replyTarget.authorId));
  return { text, replyTarget: isTargetRemoved ? null : replyTarget, isTargetRemoved };
}

interface ReplyTargetBarProps {
  comment: Comment;
  onCancel: () => void;
}

function ReplyTargetBar({ comment, onCancel }: ReplyTargetBarProps): ReactNode {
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
