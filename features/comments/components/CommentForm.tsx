import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { commentTextSchema } from '@/domain/comments/comment';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { IconButton } from '@/shared/components/ui/IconButton';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useIsOnline } from '@/shared/network/connectivity';
import { useCommentDraft } from '../hooks/useCommentDraft';
import { updateCommentDraft } from '../services/commentDrafts';
import { submitComment } from '../services/pendingComments';
import { CommentField } from './CommentField';
import { ReplyTargetBar } from './ReplyTargetBar';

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
