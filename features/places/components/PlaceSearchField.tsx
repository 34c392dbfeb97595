import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { loadSearchIndex } from '@/domain/places/searchPlaces';
import { TextField } from '@/shared/components/ui/TextField';

interface PlaceSearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function PlaceSearchField(props: PlaceSearchFieldProps): ReactNode {
  // Builds the index while the screen slides in, so that the first keystroke does not wait.
  useEffect(() => void loadSearchIndex(), []);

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
