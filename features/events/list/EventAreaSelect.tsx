import type { ReactNode } from 'react';
import { getAreaName } from '@/domain/areas/areas';
import { useViewedArea } from '@/features/users/hooks/useViewedArea';
import { PrefectureSheet } from '@/shared/components/PrefectureSheet';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';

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
      <PrefectureSheet
        {...sheet.props}
        title={t('events.area')}
        nullLabel={t('events.allJapan')}
        pinnedCode={localCode}
        selectedValue={areaCode}
        onSelect={onChange}
      />
    </>
  );
}
