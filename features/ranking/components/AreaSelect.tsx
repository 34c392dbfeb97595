import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrefectureName, PREFECTURES } from '@/domain/places/prefectures';
import { useCurrentUser } from '@/shared/account/currentUser';
import { OptionSelect } from '@/shared/components/ui/OptionSelect';

interface AreaSelectProps {
  /** `null` means nationwide. */
  prefecture: string | null;
  onSelect: (prefecture: string | null) => void;
}

/** Offers nationwide, then the user's own prefecture, then the others. */
export function AreaSelect({ prefecture, onSelect }: AreaSelectProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { prefecture: homePrefecture } = useCurrentUser();
  const areas = [...new Set([null, homePrefecture, ...PREFECTURES.map(({ code }) => code)])];

  function getAreaName(code: string | null): string {
    return code === null ? t('ranking.nationwide') : getPrefectureName(code, i18n.language);
  }

  return (
    <OptionSelect
      icon="location"
      title={t('ranking.area')}
      options={areas.map((value) => ({ value, label: getAreaName(value) }))}
      selectedValue={prefecture}
      onSelect={onSelect}
    />
  );
}
