import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Page } from './Page';

/** A screen without a header, whose content is centred and scrolls if it overflows. */
export function CenteredPage({ children }: PropsWithChildren): ReactNode {
  return (
    <Page>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center px-4">
        {children}
      </ScrollView>
    </Page>
  );
}
