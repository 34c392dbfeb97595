import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { getAreaName } from '@/domain/areas/areas';
import { PREFECTURES } from '@/domain/places/prefectures';
import { useViewedArea } from '@/features/users/hooks/useViewedArea';
import { Icon } from '@/shared/components/ui/Icon';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';

interface EventAreaSelectProps {
  /** `null` is all of Japan. */
  areaCode: string | null;
  onChange: (areaCode: string | null) => void;
}

/** The list's heading. It offers the town that Local shows, all of Japan, and each prefecture. */
export function EventAreaSelect({ areaCode, onChange }: EventAreaSelectProps): ReactNode {
  const { t, i18n } = useTranslation();
  const localCode = useViewedArea().areaCode;
  const sheet = useOverlay();
  const codes = new Set([
    localCode,
    localCode && getPrefectureCode(localCode),
    null,
    ...PREFECTURES.map(({ code }) => code),
  ]);

  return (
    <>
      <Touchable onPress={sheet.open} className="min-h-11 shrink flex-row items-center gap-1">
        <Typography variant="heading" className="shrink">
          {areaCode
            ? t('events.inArea', { area: getAreaName(areaCode, i18n.language) })
            : t('events.inJapan')}
        </Typography>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <OptionSheet
        {...sheet.props}
        title={t('events.area')}
        options={[...codes].map((value) => ({
          value,
          label: value ? getAreaName(value, i18n.language) : t('events.allJapan'),
        }))}
        selectedValue={areaCode}
        onSelect={onChange}
      />
    </>
  );
}
