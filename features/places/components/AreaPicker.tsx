import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { getAreaCode, getAreaName } from '@/domain/areas/areas';
import { searchAreas } from '@/domain/areas/searchAreas';
import { listLandmarkNames, type Landmark } from '@/domain/places/place';
import { measureText } from '@/domain/text/userText';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { FullScreenModal } from '@/shared/components/ui/FullScreenModal';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CurrentLocationButton } from './CurrentLocationButton';
import { PlaceResultRow } from './PlaceResultRow';
import { PlaceSearchField } from './PlaceSearchField';

interface AreaPickerProps extends VisibilityProps {
  /** The member's own town. It and its prefecture are offered without a search. */
  townCode: string | null;
  onSelect: (areaCode: string) => void;
}

/** Picks a municipality, ward or prefecture by search or by location. It closes on a choice. */
export function AreaPicker(props: AreaPickerProps): ReactNode {
  return (
    <FullScreenModal isVisible={props.isVisible} onClose={props.onClose}>
      <AreaPickerPage {...props} />
    </FullScreenModal>
  );
}

function AreaPickerPage({ townCode, onSelect, onClose }: AreaPickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // The nearest landmark can be across a border, so the member confirms its area.
  const [nearestLandmark, setNearestLandmark] = useState<Landmark | null>(null);

  function selectArea(areaCode: string): void {
    Keyboard.dismiss();
    onClose();
    onSelect(areaCode);
  }

  return (
    <Page>
      <PageHeader title={t('places.areaPicker.title')} exit="close" onExit={onClose} />
      <PlaceSearchField
        label={t('places.areaPicker.search')}
        placeholder={t('places.areaPicker.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {measureText(deferredQuery) > 0 ? (
        <PageBody key="results">
          <AreaSearchResults query={deferredQuery} onSelect={selectArea} />
        </PageBody>
      ) : (
        <PageBody>
          <CurrentLocationButton
            privacyNote={t('places.areaPicker.privacy')}
            onLocate={setNearestLandmark}
          />
          {nearestLandmark && (
            <View className="gap-2 pt-2">
              <RowGroup title={t('places.areaPicker.nearest')}>
                <PlaceResultRow
                  kind="spot"
                  names={listLandmarkNames({ ...nearestLandmark, station: null }, i18n.language)}
                  onPress={() => selectArea(getAreaCode(nearestLandmark))}
                />
              </RowGroup>
            </View>
          )}
          {townCode !== null && (
            <View className="gap-2 pt-2">
              <RowGroup title={t('places.areaPicker.ownAreas')}>
                {[...new Set([townCode, getPrefectureCode(townCode)])].map((areaCode) => (
                  <PlaceResultRow
                    key={areaCode}
                    kind={areaCode === townCode ? 'home' : 'area'}
                    names={[getAreaName(areaCode, i18n.language)]}
                    onPress={() => selectArea(areaCode)}
                  />
                ))}
              </RowGroup>
            </View>
          )}
        </PageBody>
      )}
    </Page>
  );
}

interface AreaSearchResultsProps {
  query: string;
  onSelect: (areaCode: string) => void;
}

function AreaSearchResults({ query, onSelect }: AreaSearchResultsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const matches = useMemo(() => searchAreas(query), [query]);

  if (matches.length === 0) {
    return (
      <EmptyView
        scene="box"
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
