import { useMemo, type ReactNode } from 'react';
import { getNamesakeDirection } from '@/domain/places/getNamesakeDirection';
import { formatPlaceName, listLandmarkNames, type Place } from '@/domain/places/place';
import { suggestPlaces } from '@/domain/places/suggestPlaces';
import { ActionRow } from '@/shared/components/ui/ActionRow';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { PlaceResultRow } from './PlaceResultRow';

interface PlaceSearchResultsProps {
  query: string;
  onSelect: (place: Place) => void;
}

export function PlaceSearchResults({ query, onSelect }: PlaceSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const places = useMemo(() => suggestPlaces(query), [query]);

  return (
    <>
      {!places.some(({ landmark }) => landmark) && (
        <PhraseText variant="caption">
          {t(places.length > 0 ? 'places.noResults' : 'places.nameRequired')}
        </PhraseText>
      )}
      {places.length > 0 && (
        <RowGroup>
          {places.map((place, index) => (
            <SuggestionRow key={index} place={place} onPress={() => onSelect(place)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function SuggestionRow({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const { landmark, label } = place;

  if (!landmark)
    return <ActionRow icon="pencil" label={t('places.useLabel', { label })} onPress={onPress} />;
  if (label !== null) {
    const details = listLandmarkNames({ ...landmark, municipality: null }, i18n.language);
    const names = [formatPlaceName(place, i18n.language), ...details];
    return <PlaceResultRow kind="spot" names={names} onPress={onPress} />;
  }

  const [name = '', ...areaNames] = listLandmarkNames(landmark, i18n.language);
  // A Japanese address starts with the prefecture.
  const address = i18n.language === 'ja' ? [areaNames.reverse().join('')] : areaNames;
  const direction = getNamesakeDirection(landmark);
  return (
    <PlaceResultRow
      kind={landmark.station === null ? 'area' : 'station'}
      names={[direction ? t(`places.namesakes.${direction}`, { name }) : name, ...address]}
      onPress={onPress}
    />
  );
}
