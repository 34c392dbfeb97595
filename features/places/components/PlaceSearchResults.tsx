import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listLandmarkNames, type Landmark } from '@/domain/places/place';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { ActionRow } from '@/shared/components/ui/ActionRow';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { joinDetails } from '@/shared/i18n/format';

interface PlaceSearchResultsProps {
  query: string;
  onSelectLandmark: (landmark: Landmark) => void;
  onSelectLabel: (label: string) => void;
}

export function PlaceSearchResults(props: PlaceSearchResultsProps): ReactNode {
  const { query, onSelectLandmark, onSelectLabel } = props;
  const { t } = useTranslation();
  const landmarks = useMemo(() => searchPlaces(query), [query]);
  const label = query.trim();

  return (
    <>
      {landmarks.length === 0 && (
        <PhraseText variant="caption" color="text-muted">
          {t('places.noResults')}
        </PhraseText>
      )}
      <RowGroup>
        {landmarks.map((landmark, index) => (
          <LandmarkRow key={index} landmark={landmark} onPress={() => onSelectLandmark(landmark)} />
        ))}
        <ActionRow
          icon="pencil"
          label={t('places.useLabel', { label })}
          onPress={() => onSelectLabel(label)}
        />
      </RowGroup>
    </>
  );
}

function LandmarkRow(props: { landmark: Landmark; onPress: () => void }): ReactNode {
  const { i18n } = useTranslation();
  const names = listLandmarkNames(props.landmark, i18n.language);
  const [name, ...areaNames] = names;
  const isStation = props.landmark.station !== null;

  return (
    <Touchable
      aria-label={names.join(', ')}
      onPress={props.onPress}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile
        icon={isStation ? 'train' : 'business'}
        tone={isStation ? 'secondary' : 'success'}
      />
      <View className="flex-1">
        <Typography variant="strong">{name}</Typography>
        {areaNames.length > 0 && (
          <Typography variant="caption" color="text-muted">
            {joinDetails(...areaNames)}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}
