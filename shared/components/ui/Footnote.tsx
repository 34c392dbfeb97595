import type { ReactNode } from 'react';
import { PhraseText } from './PhraseText';

/** A centred caption that explains the content beside it. */
export function Footnote(props: { children: string; className?: string }): ReactNode {
  return (
    <PhraseText {...props} variant="caption" className={`text-center ${props.className ?? ''}`} />
  );
}
