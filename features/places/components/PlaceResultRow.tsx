import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { joinDetails } from '@/shared/i18n/format';

const KIND_TILES = {
  area: { icon: 'business', tone: 'success' },
  home: { icon: 'home', tone: 'primary' },
  spot: { icon: 'location', tone: 'primary' },
  station: { icon: 'train', tone: 'secondary' },
} as const;

interface PlaceResultRowProps {
  kind: keyof typeof KIND_TILES;
  /** The title, then the details. */
  names: string[];
  onPress: () => void;
}

export function PlaceResultRow({ kind, names, onPress }: PlaceResultRowProps): ReactNode {
  const [title, ...details] = names;
  return (
    <Touchable
      aria-label={names.join(', ')}
      onPress={onPress}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile {...KIND_TILES[kind]} />
      <View className="flex-1">
        <Typography variant="strong">{title}</Typography>
        {details.length > 0 && <Typography variant="caption">{joinDetails(...details)}</Typography>}
      </View>
    </Touchable>
  );
}
