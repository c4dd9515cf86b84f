import { Compass, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { navigationStrings as strings } from '../../i18n/navigation';
import { Button, ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView } from '../../ui/StateViews';

export function NotFoundPage(): ReactNode {
  return (
    <Page title={strings.notFound.pageTitle}>
      <EmptyView icon={Compass} {...strings.notFound}>
        <ButtonLink to="/" variant="filled">
          {strings.openOverview}
        </ButtonLink>
      </EmptyView>
    </Page>
  );
}

export function CrashPage(): ReactNode {
  return (
    <Page title={strings.crash.pageTitle}>
      <div role="alert">
        <EmptyView icon={TriangleAlert} {...strings.crash}>
          <Button variant="filled" onClick={() => window.location.reload()}>
            {strings.reload}
          </Button>
        </EmptyView>
      </div>
    </Page>
  );
}
