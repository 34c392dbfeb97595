import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { User } from '@/domain/users/user';
import type { Tone } from '@/shared/theme/tokens';
import { useColorPair } from '@/shared/theme/useTheme';

const TONES: Tone[] = ['secondary', 'primary', 'success', 'points'];

interface AvatarProps {
  user: Pick<User, 'displayName' | 'avatarUrl'>;
  size?: number;
  borderRadius?: number;
}

export function Avatar({ user, size = 40, borderRadius = size / 2 }: AvatarProps): ReactNode {
  const [initial = ''] = splitGraphemes(user.displayName);
  const tone = TONES[initial.charCodeAt(0) % TONES.length] ?? 'primary';
  const { foreground, background } = useColorPair(tone);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius, backgroundColor: background }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold"
        style={{ color: foreground, fontSize: size * 0.4 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
