import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PlaceRow } from '@/features/places/components/PlaceRow';
import type { PostFieldProps } from './postForm';

export function PlaceField({ control }: PostFieldProps): ReactNode {
  const { field } = useController({ control, name: 'place' });
  return <PlaceRow place={field.value} onChange={field.onChange} />;
}
