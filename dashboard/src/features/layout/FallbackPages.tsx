import { Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRouteError } from 'react-router';

import { navigationStrings as strings } from '../../i18n/navigation';
import { ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView, ErrorView } from '../../ui/StateViews';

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
    <Page title={strings.crashTitle}>
      <ErrorView error={useRouteError()} onRetry={() => window.location.reload()} />
    </Page>
  );
}
