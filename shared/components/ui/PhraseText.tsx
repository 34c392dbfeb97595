import type { ComponentProps, ReactNode } from 'react';
import { joinPhrases } from '@/shared/i18n/joinPhrases';
import { Typography } from './Typography';

/** A short text of the app's own that can wrap. In Japanese it wraps between phrases. */
export function PhraseText({
  children: text,
  className = '',
  ...props
}: ComponentProps<typeof Typography> & { children: string }): ReactNode {
  const joinedText = joinPhrases(text);

  return (
    <Typography
      // Screen readers get the words without the joiners inside them.
      aria-label={joinedText === text ? undefined : text}
      // Android's counterpart of Typography's iOS strategy, which leaves no word alone on a line.
      textBreakStrategy="balanced"
      className={`min-w-0 max-w-full ${className}`}
      {...props}
    >
      {joinedText}
    </Typography>
  );
}
