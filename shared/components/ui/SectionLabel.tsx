import type { ReactNode } from 'react';
import { PhraseText } from './PhraseText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <PhraseText role="heading" variant="label" color="text-muted">
      {children}
    </PhraseText>
  );
}
