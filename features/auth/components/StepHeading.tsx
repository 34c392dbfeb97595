import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Typography } from '@/shared/components/ui/Typography';
import type { Tone } from '@/shared/theme/tokens';

interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  email?: string;
}

export function StepHeading({ icon, tone, title, message, email }: StepHeadingProps): ReactNode {
  return (
    <View className="items-center gap-1.5 px-2 pb-1 pt-2">
      <IconTile icon={icon} tone={tone} size={64} />
      <Typography role="heading" variant="subtitle" className="mt-2 text-center">
        {title}
      </Typography>
      <Typography color="text-muted" className="text-center">
        {message}
      </Typography>
      {email !== undefined && (
        <Typography variant="strong" className="max-w-full text-center">
          {email}
        </Typography>
      )}
    </View>
  );
}
