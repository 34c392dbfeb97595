import type { ComponentProps, ReactNode } from 'react';
import { Scene } from '../illustrations/Scene';
import { Card } from './Card';
import type { EmptyView } from './EmptyView';
import { Footnote } from './Footnote';
import { PhraseText } from './PhraseText';

/** A compact EmptyView, for one section of a screen. */
export function EmptyCard(props: ComponentProps<typeof EmptyView>): ReactNode {
  return (
    <Card className="items-center gap-1 px-4 pb-2 pt-3">
      <Scene name={props.scene} width={168} />
      <PhraseText role="heading" variant="heading" className="text-center">
        {props.title}
      </PhraseText>
      <Footnote className="mb-2">{props.message}</Footnote>
      {props.children}
    </Card>
  );
}
