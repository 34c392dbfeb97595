import type { ReactNode } from 'react';
import { NewPostScreen } from '@/features/composer/newPost/NewPostScreen';
import { RoutinePickerButton } from './RoutinePickerButton';

export function NewPostRoute(): ReactNode {
  return <NewPostScreen HeaderAction={RoutinePickerButton} />;
}
