import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPlaceName, type Place } from '@/domain/places/place';
import { MAX_PLACE_LABEL_LENGTH } from '@/domain/places/placeInput';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { TextField } from '@/shared/components/ui/TextField';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { PlaceMap } from './PlaceMap';

interface PlaceEditorProps {
  place: Place;
  errorMessage?: string;
  onChange: (place: Place | null) => void;
}

/** The selected landmark on its map, and the field for a typed label. */
export function PlaceEditor({ place, errorMessage, onChange }: PlaceEditorProps): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <Card className="gap-3 px-3.5 pb-3.5 pt-2">
      <View className="-mb-1 -mr-2 flex-row items-center gap-3">
        <IconTile icon="location" />
        {place.landmark ? (
          <Typography variant="strong" aria-live="polite" className="flex-1">
            {formatPlaceName({ ...place, label: null }, i18n.language)}
          </Typography>
        ) : (
          <PhraseText variant="caption" className="flex-1">
            {t('places.labelOnlyHint')}
          </PhraseText>
        )}
        <IconButton
          icon="close-circle"
          label={t('places.remove')}
          color="text-muted"
          onPress={() => onChange(null)}
        />
      </View>
      <PlaceMap place={{ ...place, label: null }} />
      <TextField
        label={t('places.label')}
        placeholder={t('places.labelPlaceholder')}
        returnKeyType="done"
        lengthLimit={MAX_PLACE_LABEL_LENGTH}
        value={place.label ?? ''}
        onChangeText={(label) => onChange({ ...place, label })}
        errorMessage={errorMessage}
      />
    </Card>
  );
}
