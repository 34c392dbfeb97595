import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { useTranslation } from '@/shared/i18n/useTranslation';
import {
  editPendingComment,
  sendPendingComment,
  type PendingComment,
} from '../services/pendingComments';

/** The same request would fail again with these. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['blocked-term', 'comment-unavailable'];

export function FailedCommentNotice({ pending }: { pending: PendingComment }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { error } = pending;
  const isPermanent = error instanceof ApiError && PERMANENT_ERROR_CODES.includes(error.code);
  return (
    <>
      <InlineError error={error} />
      <View className="flex-row flex-wrap gap-2">
        {!isPermanent && (
          <Button
            label={t('ui.retry')}
            variant="soft"
            isCompact
            onPress={() => void sendPendingComment(account, pending)}
            className="grow"
          />
        )}
        <Button
          label={t('comments.edit')}
          variant="neutral"
          isCompact
          onPress={() => editPendingComment(account, pending)}
          className="grow"
        />
      </View>
    </>
  );
}
