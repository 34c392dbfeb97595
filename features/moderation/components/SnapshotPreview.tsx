import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Report } from '@/domain/safety/report';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';

interface SnapshotPreviewProps {
  report: Report;
  /** Shows the whole text. */
  isExpanded?: boolean;
}

/** The content as it was when reported, with its author. */
export function SnapshotPreview({
  report: { ownerId, snapshot },
  isExpanded,
}: SnapshotPreviewProps): ReactNode {
  const currentOwner = useUserSummary(ownerId);
  const owner = snapshot.type === 'user' ? { ...currentOwner, ...snapshot } : currentOwner;

  return (
    <View className="flex-row gap-3 rounded-input bg-surface-muted p-2.5">
      {'photoUrls' in snapshot && !isExpanded ? (
        <PostThumbnail post={{ ...snapshot, status: 'hidden' }} size={60} />
      ) : (
        <Avatar user={owner} size={snapshot.type === 'user' && isExpanded ? 120 : 44} isHidden />
      )}
      <View className="flex-1 justify-center">
        <UserName user={owner} />
        {snapshot.type === 'user' && snapshot.bio !== '' && (
          <Typography numberOfLines={isExpanded ? undefined : 3}>{snapshot.bio}</Typography>
        )}
        {snapshot.type !== 'user' && (
          <Typography numberOfLines={isExpanded ? undefined : 3}>{snapshot.text}</Typography>
        )}
      </View>
    </View>
  );
}
