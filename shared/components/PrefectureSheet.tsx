import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrefectureName, PREFECTURES } from '@/domain/places/prefectures';
import { OptionSheet, type OptionSheetProps } from './ui/OptionSheet';

interface PrefectureSheetProps extends Omit<OptionSheetProps<string | null>, 'options'> {
  /** The label of the first option, whose value is `null`. */
  noneLabel: string;
}

export function PrefectureSheet({ noneLabel, ...sheetProps }: PrefectureSheetProps): ReactNode {
  const { i18n } = useTranslation();
  const options = PREFECTURES.map(({ code }) => ({
    value: code,
    label: getPrefectureName(code, i18n.language),
  }));
  return <OptionSheet {...sheetProps} options={[{ value: null, label: noneLabel }, ...options]} />;
}
