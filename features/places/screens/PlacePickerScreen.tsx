import {
  useDeferredValue,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';
import { formatPlaceName, type Landmark, type Place } from '@/domain/places/place';
import { measureText } from '@/domain/text/userText';
import { ActionRow } from '@/shared/components/ui/ActionRow';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CurrentLocationButton } from '../components/CurrentLocationButton';
import { PlaceEditor } from '../components/PlaceEditor';
import { PlaceSearchField } from '../components/PlaceSearchField';
import { PlaceSearchResults } from '../components/PlaceSearchResults';

interface PlacePickerScreenProps {
  place: Place | null;
  errorMessage?: string;
  recentPlaces: Place[];
  onChange: Dispatch<SetStateAction<Place | null>>;
  onSelectRecent: (place: Place) => void;
  onClose: () => void;
}

export function PlacePickerScreen(props: PlacePickerScreenProps): ReactNode {
  const { place, errorMessage, recentPlaces, onChange, onSelectRecent, onClose } = props;
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const isSearching = measureText(deferredQuery) > 0;

  function selectPlace(selectedPlace: Place): void {
    Keyboard.dismiss();
    setQuery('');
    onChange(selectedPlace);
  }

  /** Keeps a label only if it did not belong to another landmark. */
  function selectNearbyLandmark(landmark: Landmark): void {
    onChange((currentPlace) => ({
      landmark,
      label: currentPlace && !currentPlace.landmark ? currentPlace.label : null,
      isNearby: true,
    }));
  }

  return (
    <Page>
      <PageHeader title={t('places.title')} exit="close" onExit={onClose} />
      <PlaceSearchField
        label={t('places.search')}
        placeholder={t('places.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {isSearching ? (
        <PageBody key="results">
          <InlineError message={errorMessage} />
          <PlaceSearchResults query={deferredQuery} onSelect={selectPlace} />
        </PageBody>
      ) : (
        <PageBody footer={<Button label={t('ui.done')} onPress={onClose} />}>
          {place && <PlaceEditor place={place} errorMessage={errorMessage} onChange={onChange} />}
          <CurrentLocationButton
            privacyNote={t('places.locationPrivacy')}
            onLocate={selectNearbyLandmark}
          />
          {!place && recentPlaces.length === 0 && (
            <EmptyView
              scene="signpost"
              title={t('places.emptyTitle')}
              message={t('places.emptyMessage')}
            />
          )}
          {recentPlaces.length > 0 && (
            <View className="gap-2 pt-2">
              <RowGroup title={t('places.recent')}>
                {recentPlaces.map((recentPlace, index) => (
                  <ActionRow
                    key={index}
                    icon="time"
                    label={formatPlaceName(recentPlace, i18n.language)}
                    onPress={() => onSelectRecent(recentPlace)}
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
