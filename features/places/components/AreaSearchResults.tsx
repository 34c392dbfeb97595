import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchAreas } from '@/domain/areas/searchAreas';
import { listLandmarkNames } from '@/domain/places/place';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { PlaceResultRow } from './PlaceResultRow';

interface AreaSearchResultsProps {
  query: string;
  onSelect: (areaCode: string) => void;
}

export function AreaSearchResults({ query, onSelect }: AreaSearchResultsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const matches = useMemo(() => searchAreas(query), [query]);

  if (matches.length === 0) {
    return (
      <EmptyView
        scene="signpost"
        title={t('places.areaPicker.noResultsTitle')}
        message={t('places.areaPicker.noResultsMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {matches.map(({ areaCode, landmark }) => (
        <PlaceResultRow
          key={areaCode}
          kind="area"
          names={listLandmarkNames({ ...landmark, station: null }, i18n.language).concat(
            landmark.station ?? [],
          )}
          onPress={() => onSelect(areaCode)}
        />
      ))}
    </RowGroup>
  );
}
