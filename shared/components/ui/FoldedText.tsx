import { useState, type ComponentProps, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { limitCombiningMarks } from '@/domain/text/userText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { estimateLineCount } from './estimateLineCount';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const FONT_SIZE = 15;

interface FoldedTextProps extends Omit<ComponentProps<typeof Typography>, 'children'> {
  text: string;
  /** Inline content before `text`. */
  prefix?: ReactNode;
  foldedLineCount: number;
}

/** A member's text. Beyond `foldedLineCount` lines it continues behind "More". */
export function FoldedText({
  text,
  prefix,
  foldedLineCount,
  ...textProps
}: FoldedTextProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // Not a boolean, because a list reuses this component for other rows.
  const [expandedText, setExpandedText] = useState<string>();
  // No line is as wide as the window, so "More" always reveals something.
  const minLineCount = estimateLineCount(text, width / (FONT_SIZE * fontScale));
  const isFolded = minLineCount > foldedLineCount && text !== expandedText;

  return (
    <View>
      <Typography {...textProps} numberOfLines={isFolded ? foldedLineCount : undefined}>
        {prefix}
        {limitCombiningMarks(text)}
      </Typography>
      {isFolded && (
        <Touchable
          onPress={() => setExpandedText(text)}
          className="-mb-2.5 -mt-1.5 min-h-11 min-w-11 justify-center self-start"
        >
          <Typography variant="label" color="primary">
            {t('ui.more')}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}
