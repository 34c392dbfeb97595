import { useRef, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Comment } from '@/domain/comments/comment';
import type { Post } from '@/domain/posts/post';
import { useAcceptsComments } from '@/features/posts/hooks/useAcceptsComments';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { VirtualList } from '@/shared/components/ui/VirtualList';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useLinkedComment } from '../hooks/useLinkedComment';
import { useThread } from '../hooks/useThread';
import { useThreadScroll } from '../hooks/useThreadScroll';
import { updateCommentDraft } from '../services/commentDrafts';
import type { ThreadRow } from '../services/threadRows';
import { CommentForm } from './CommentForm';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { ThreadHeader } from './ThreadHeader';
import { ThreadPlaceholder } from './ThreadPlaceholder';

interface CommentThreadProps {
  post: Post;
  /** Renders the post, which scrolls with its comments. `onComment` focuses the comment field. */
  PostView: ComponentType<{ post: Post; onComment: () => void }>;
}

/** A post's live comments above the comment form. */
export function CommentThread({ post, PostView }: CommentThreadProps): ReactNode {
  const account = useAccount();
  const insets = useSafeAreaInsets();
  const isAuthorBlocked = useBlockedUserIds().has(post.authorId);
  const linkedComment = useLinkedComment(post.id);
  const thread = useThread(post.id, linkedComment.comments);
  const { listRef, setAnchorId, revealRowEnd } = useThreadScroll(thread.rows, linkedComment.id);
  const fieldRef = useRef<TextInput>(null);
  const [menu, setMenu] = useState<{ comment?: Comment; isVisible: boolean }>({ isVisible: false });
  const canComment = useAcceptsComments(post) && post.status === 'visible' && !isAuthorBlocked;

  function focusField(): void {
    fieldRef.current?.focus();
  }

  function startReply(comment: Comment): void {
    updateCommentDraft(account, post.id, { replyTarget: comment });
    setAnchorId(comment.id);
    focusField();
  }

  function loadNextPage(): void {
    setAnchorId(null);
    thread.pages.loadNextPage();
  }

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    if (row.type === 'removed-parent') return <RemovedParentRow />;
    if (row.type === 'next-page') {
      return <NextPageRow isLoading={thread.pages.isLoadingNextPage} onPress={loadNextPage} />;
    }
    return (
      <CommentRow
        comment={row.comment}
        isHighlighted={row.id === linkedComment.id}
        onReply={canComment ? () => startReply(row.comment) : undefined}
        onOpenMenu={() => setMenu({ comment: row.comment, isVisible: true })}
      />
    );
  }

  return (
    <>
      {/* The keyboard covers the bottom inset, which the form already pads. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <VirtualList
          ref={listRef}
          testID="comment-list"
          data={thread.rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) => row.type}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onContentSizeChange={() => thread.failedIds.forEach(revealRowEnd)}
          onScrollBeginDrag={() => setAnchorId(null)}
          contentContainerStyle={{ paddingBottom: canComment ? 8 : insets.bottom + 8 }}
          ListHeaderComponent={
            <ThreadHeader
              post={post}
              isLinkUnavailable={linkedComment.isUnavailable}
              omittedCount={thread.omittedCount}
            >
              <PostView post={post} onComment={focusField} />
            </ThreadHeader>
          }
          ListFooterComponent={<ThreadPlaceholder thread={thread} canComment={canComment} />}
        />
        {canComment && (
          <CommentForm postId={post.id} fieldRef={fieldRef} onSubmitted={setAnchorId} />
        )}
      </KeyboardAvoidingView>
      <CommentMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />
    </>
  );
}

interface NextPageRowProps {
  isLoading?: boolean;
  onPress: () => void;
}

function NextPageRow({ isLoading, onPress }: NextPageRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('comments.showMore')}
      variant="soft"
      icon={isOnline ? 'chevron-down' : 'cloud-offline'}
      isCompact
      isBusy={isOnline && isLoading}
      isDisabled={!isOnline}
      onPress={onPress}
      className="mx-4 mb-2"
    />
  );
}

/** The placeholder of a deleted, hidden or blocked root comment that has replies. */
function RemovedParentRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-surface-muted">
        <Icon name="eye-off" size={16} color="text-muted" />
      </View>
      <View className="flex-1 rounded-button bg-surface-muted px-3 py-2.5">
        <Typography variant="caption">{t('comments.removed')}</Typography>
      </View>
    </View>
  );
}
