import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isPrefectureCode } from '@/domain/areas/areaCode';
import { getAreaName } from '@/domain/areas/areas';
import { useSettings } from '@/features/users/hooks/useSettings';
import { useViewedArea } from '@/features/users/hooks/useViewedArea';
import { Button } from '@/shared/components/ui/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface TownActionsProps {
  areaCode: string;
  onOpenPicker: () => void;
}

/** While Local shows an area other than the member's town, offers to save it, to go back or to choose one. */
export function TownActions({ areaCode, onOpenPicker }: TownActionsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { townCode, viewArea } = useViewedArea();
  const { changeSettings } = useSettings();
  if (areaCode === townCode) return null;

  const buttonProps = { isCompact: true, variant: 'soft', className: 'grow' } as const;
  const isPrefecture = isPrefectureCode(areaCode);
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-3">
      {townCode !== null && (
        <Button
          {...buttonProps}
          variant="neutral"
          label={t('areas.backToTown', { area: getAreaName(townCode, i18n.language) })}
          onPress={() => viewArea(townCode)}
        />
      )}
      {!isPrefecture && (
        <Button
          {...buttonProps}
          label={t('areas.saveTown')}
          onPress={() => changeSettings({ townCode: areaCode })}
        />
      )}
      {isPrefecture && townCode === null && (
        <Button {...buttonProps} icon="home" label={t('areas.chooseTown')} onPress={onOpenPicker} />
      )}
    </View>
  );
}
