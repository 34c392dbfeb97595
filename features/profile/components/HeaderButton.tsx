import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '@/shared/components/ui/IconButton';

type HeaderButtonProps = Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;

/** A round button on the profile's coloured header. */
export function HeaderButton(props: HeaderButtonProps): ReactNode {
  return <IconButton {...props} color="on-media" className="bg-white/20" />;
}
