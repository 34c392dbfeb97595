import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrefectureName, PREFECTURES } from '@/domain/places/prefectures';
import { useCurrentUser } from '@/shared/account/currentUser';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { SelectButton } from '@/shared/components/ui/SelectButton';
import { useOverlay } from '@/shared/components/ui/useOverlay';

interface AreaSelectProps {
  /** `null` means nationwide. */
  prefecture: string | null;
  onSelect: (prefecture: string | null) => void;
}

/** Offers nationwide, then the user's own prefecture, then the others. */
export function AreaSelect({ prefecture, onSelect }: AreaSelectProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { prefecture: homePrefecture } = useCurrentUser();
  const sheet = useOverlay();
  const areas = [...new Set([null, homePrefecture, ...PREFECTURES.map(({ code }) => code)])];

  function getAreaName(code: string | null): string {
    return code === null ? t('ranking.nationwide') : getPrefectureName(code, i18n.language);
  }

  return (
    <>
      <SelectButton
        icon="location"
        fieldName={t('ranking.area')}
        value={getAreaName(prefecture)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('ranking.area')}
        options={areas.map((value) => ({ value, label: getAreaName(value) }))}
        selectedValue={prefecture}
        onSelect={onSelect}
      />
    </>
  );
}
