import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import type { ProfileInput } from '@/domain/users/profile';
import { PhotoSourceSheet } from '@/features/photos/components/PhotoSourceSheet';
import { usePhotoSources } from '@/features/photos/hooks/usePhotoSources';
import { prepareAvatar } from '@/features/photos/services/preparePhoto';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Icon } from '@/shared/components/ui/Icon';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useColor } from '@/shared/theme/useTheme';

export function AvatarField({ control }: { control: Control<ProfileInput> }): ReactNode {
  const { t } = useTranslation();
  const iconColor = useColor('on-primary');
  const { field } = useController({ control, name: 'avatarUrl' });
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  const sheet = useOverlay();
  const { openSource, isBusy, error, modals } = usePhotoSources(
    { allowsEditing: true, aspect: [1, 1] },
    async ([sourceUri]) => {
      if (sourceUri !== undefined) field.onChange(await prepareAvatar(sourceUri));
    },
  );

  const label = field.value ? t('profileForm.changePhoto') : t('profileForm.addPhoto');
  const removal = { label: t('profileForm.removePhoto'), onPress: () => field.onChange(null) };

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={sheet.open}
        className="items-center gap-2 self-center pb-1"
      >
        <View>
          <Avatar user={{ displayName, avatarUrl: field.value }} size={104} />
          <View className="absolute -bottom-0.5 -right-0.5 h-9 w-9 items-center justify-center rounded-full border-[3px] border-canvas bg-primary">
            {isBusy ? (
              <ActivityIndicator color={iconColor} />
            ) : (
              <Icon name="camera" size={16} color={iconColor} />
            )}
          </View>
        </View>
        <Typography variant="label" color="primary" className="text-center">
          {label}
        </Typography>
      </Touchable>
      <InlineError error={error} />
      <PhotoSourceSheet
        {...sheet.props}
        removal={field.value ? removal : undefined}
        onSelect={openSource}
      />
      {modals}
    </View>
  );
}
