import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { User } from '@/domain/users/user';
import { StoredImage } from '@/shared/components/StoredImage';
import type { Tone } from '@/shared/theme/tokens';
import { useColorPair } from '@/shared/theme/useTheme';
import { Icon } from './Icon';

// The primary tint is too close to the canvas to show a circle on it.
const TONES: Tone[] = ['success', 'secondary', 'points'];
const MAX_THUMBNAIL_SIZE = 80;

interface AvatarProps {
  user: Pick<User, 'displayName' | 'avatarUrl'>;
  size?: number;
  borderRadius?: number;
  /** Shows a moderator the photo of a user who is suspended or under review. */
  isHidden?: boolean;
}

/** The user's photo. Their initial shows while it loads, if it fails and if there is none. */
export function Avatar(props: AvatarProps): ReactNode {
  const { user, size = 40, borderRadius = size / 2, isHidden } = props;
  const [initial = ''] = splitGraphemes(user.displayName);
  const tone = TONES[initial.charCodeAt(0) % TONES.length] ?? 'secondary';
  const { foreground, background } = useColorPair(tone);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius, backgroundColor: background }}
    >
      {initial === '' ? (
        <Icon name="person" size={size * 0.46} color={foreground} />
      ) : (
        <Text
          allowFontScaling={false}
          className="font-bold"
          style={{ color: foreground, fontSize: size * 0.4 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
      {user.avatarUrl !== null && (
        <StoredImage
          url={user.avatarUrl}
          variant={size > MAX_THUMBNAIL_SIZE ? 'card' : 'thumbnail'}
          isHidden={isHidden}
        />
      )}
    </View>
  );
}
