import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrefectureName } from '@/domain/places/prefectures';
import { PrefectureSheet } from '@/shared/components/PrefectureSheet';
import { SelectButton } from '@/shared/components/ui/SelectButton';

interface AreaSelectProps {
  /** `null` means nationwide. */
  prefecture: string | null;
  onSelect: (prefecture: string | null) => void;
}

export function AreaSelect({ prefecture, onSelect }: AreaSelectProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectButton
        icon="location"
        fieldName={t('ranking.area')}
        value={
          prefecture === null
            ? t('ranking.nationwide')
            : getPrefectureName(prefecture, i18n.language)
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <PrefectureSheet
        isVisible={isSheetVisible}
        title={t('ranking.area')}
        noneLabel={t('ranking.nationwide')}
        selectedValue={prefecture}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
