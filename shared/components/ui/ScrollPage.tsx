import type { ComponentProps, ReactNode } from 'react';
import { Page } from './Page';
import { PageBody } from './PageBody';
import { PageHeader } from './PageHeader';

interface ScrollPageProps extends ComponentProps<typeof PageHeader> {
  footer?: ReactNode;
}

/** A stacked screen that is a header without actions above a PageBody of `children`. */
export function ScrollPage({ footer, children, ...headerProps }: ScrollPageProps): ReactNode {
  return (
    <Page>
      <PageHeader {...headerProps} />
      <PageBody footer={footer}>{children}</PageBody>
    </Page>
  );
}
