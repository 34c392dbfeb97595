import type { ReactNode } from 'react';
import { Typography } from './Typography';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Typography role="heading" variant="label" color="text-muted">
      {children}
    </Typography>
  );
}
