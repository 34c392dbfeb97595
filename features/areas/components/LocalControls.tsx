import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getAreaName } from '@/domain/areas/areas';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface LocalControlsProps {
  areaCode: string;
  onOpenPicker: () => void;
}

/** The area's name, which opens the picker, and the link to the map. */
export function LocalControls({ areaCode, onOpenPicker }: LocalControlsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const area = getAreaName(areaCode, i18n.language);
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Touchable
        aria-label={t('areas.changeArea', { area })}
        onPress={onOpenPicker}
        className="min-h-11 shrink flex-row items-center gap-1 py-1.5"
      >
        <Icon name="location" size={18} color="on-media" />
        <Typography variant="button" color="on-media" className="shrink">
          {area}
        </Typography>
        <Icon name="chevron-down" size={16} color="on-media" />
      </Touchable>
      <Touchable aria-label={t('areas.map')} href="/map" className="min-h-11 justify-center">
        <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-white/15 px-3">
          <Icon name="map" size={14} color="on-media" />
          <Typography variant="label" color="on-media">
            {t('areas.map')}
          </Typography>
        </View>
      </Touchable>
    </View>
  );
}
