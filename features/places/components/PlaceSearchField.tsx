import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { loadNameIndex } from '@/domain/places/findNamedLandmarks';
import { loadSearchIndex } from '@/domain/places/searchPlaces';
import { TextField } from '@/shared/components/ui/TextField';

interface PlaceSearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function PlaceSearchField(props: PlaceSearchFieldProps): ReactNode {
  // Builds the indexes while the screen slides in, so that the first keystroke does not wait.
  useEffect(() => {
    loadSearchIndex();
    loadNameIndex();
  }, []);

  return (
    <View className="px-4 pb-2">
      <TextField
        {...props}
        isLabelHidden
        icon="search"
        autoCorrect={false}
        clearButtonMode="always"
        returnKeyType="search"
      />
    </View>
  );
}
