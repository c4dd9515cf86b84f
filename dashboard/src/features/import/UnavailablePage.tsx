import type { ComponentProps, ReactNode } from 'react';

import { importStrings } from '../../i18n/import';
import { navigationStrings } from '../../i18n/navigation';
import { ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView } from '../../ui/StateViews';

export function UnavailablePage(props: ComponentProps<typeof EmptyView>): ReactNode {
  return (
    <Page title={importStrings.action}>
      <EmptyView {...props}>
        <ButtonLink to="/" variant="filled">
          {navigationStrings.openOverview}
        </ButtonLink>
      </EmptyView>
    </Page>
  );
}
