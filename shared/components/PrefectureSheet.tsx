import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { getAreaName } from '@/domain/areas/areas';
import { PREFECTURES } from '@/domain/places/prefectures';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { Chip } from './ui/Chip';
import type { OptionSheetProps } from './ui/OptionSheet';
import { SectionLabel } from './ui/SectionLabel';
import { Sheet } from './ui/Sheet';

const REGIONS = [
  { name: 'hokkaidoTohoku', firstCode: '01', lastCode: '07' },
  { name: 'kanto', firstCode: '08', lastCode: '14' },
  { name: 'chubu', firstCode: '15', lastCode: '23' },
  { name: 'kinki', firstCode: '24', lastCode: '30' },
  { name: 'chugokuShikoku', firstCode: '31', lastCode: '39' },
  { name: 'kyushuOkinawa', firstCode: '40', lastCode: '47' },
] as const;

interface PrefectureSheetProps extends Omit<OptionSheetProps<string | null>, 'options'> {
  /** The label of the first option, whose value is `null`. */
  nullLabel: string;
  /** A prefecture or town for the first row. A town is followed by its prefecture. */
  pinnedCode?: string | null;
}

/** A sheet for choosing a prefecture's code, grouped by region. It closes on a choice. */
export function PrefectureSheet(props: PrefectureSheetProps): ReactNode {
  const {
    isVisible,
    title,
    nullLabel,
    pinnedCode = null,
    selectedValue,
    onSelect,
    onClose,
  } = props;
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  // Japanese names have at most 4 characters.
  const columnCount = (i18n.language === 'ja' ? 4 : 3) - (isNarrow ? 1 : 0);
  const firstRowCodes = new Set([null, pinnedCode, pinnedCode && getPrefectureCode(pinnedCode)]);

  function renderOption(code: string | null): ReactNode {
    return (
      <View key={code} className="px-1" style={{ minWidth: `${Math.floor(100 / columnCount)}%` }}>
        <Chip
          label={code === null ? nullLabel : getAreaName(code, i18n.language)}
          isSelected={code === selectedValue}
          onPress={() => {
            onClose();
            onSelect(code);
          }}
        />
      </View>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" className="gap-3">
        <View className="-mx-1 flex-row flex-wrap">{[...firstRowCodes].map(renderOption)}</View>
        {REGIONS.map(({ name, firstCode, lastCode }) => (
          <View key={name} className="gap-0.5">
            <SectionLabel>{t(`places.regions.${name}`)}</SectionLabel>
            <View className="-mx-1 flex-row flex-wrap">
              {PREFECTURES.filter(({ code }) => code >= firstCode && code <= lastCode).map(
                ({ code }) => !firstRowCodes.has(code) && renderOption(code),
              )}
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
