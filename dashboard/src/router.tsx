import { createBrowserRouter } from 'react-router';

import { AssetsPage } from './features/assets/AssetsPage';
import { AuditPage } from './features/audits/AuditPage';
import { AuditsPage } from './features/audits/AuditsPage';
import { SessionGate } from './features/auth/SessionGate';
import { ImportPage } from './features/import/ImportPage';
import { UploadPage } from './features/import/UploadPage';
import { IncidentsPage } from './features/incidents/IncidentsPage';
import { EditorRoutes } from './features/layout/EditorRoutes';
import { CrashPage, NotFoundPage } from './features/layout/FallbackPages';
import { Layout } from './features/layout/Layout';
import { OverviewPage } from './features/overview/OverviewPage';
import { ReviewPage } from './features/review/ReviewPage';

const pageRoutes = [
  { index: true, Component: OverviewPage },
  { path: 'assets', Component: AssetsPage },
  { path: 'incidents', Component: IncidentsPage },
  { path: 'audits', Component: AuditsPage },
  { path: 'audits/:auditId', Component: AuditPage },
  {
    Component: EditorRoutes,
    children: [
      { path: 'review/:assetId?', Component: ReviewPage },
      { path: 'import', Component: UploadPage },
      { path: 'import/:importId', Component: ImportPage },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: CrashPage,
      children: [
        { Component: Layout, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
      ],
    },
  ],
  // Without the trailing slash, so that `/dashboard` matches too.
  { basename: '/dashboard' },
);
