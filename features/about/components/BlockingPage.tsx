import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ContactRow } from './ContactRow';

interface BlockingPageProps extends ComponentProps<typeof EmptyView> {
  footer: ReactNode;
}

/** Explains why the app cannot be used, above the operator's address. `children` are rows. */
export function BlockingPage({ footer, children, ...explanation }: BlockingPageProps): ReactNode {
  return (
    <Page>
      <PageBody footer={footer}>
        <View className="-mb-7">
          <EmptyView {...explanation} />
        </View>
        <RowGroup>{children}</RowGroup>
        <RowGroup>
          <ContactRow />
        </RowGroup>
      </PageBody>
    </Page>
  );
}
