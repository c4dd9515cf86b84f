import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

import { useWorkspace } from '../../data/workspace';
import { navigationStrings as strings } from '../../i18n/navigation';
import { ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView } from '../../ui/StateViews';

/** Renders its child routes for owners and editors only. */
export function EditorRoutes(): ReactNode {
  if (useWorkspace().canEdit) return <Outlet />;
  return (
    <Page title={strings.noPermission.pageTitle}>
      <EmptyView icon={Lock} {...strings.noPermission}>
        <ButtonLink to="/" variant="filled">
          {strings.openOverview}
        </ButtonLink>
      </EmptyView>
    </Page>
  );
}
