import { createBrowserRouter } from 'react-router';

import { SessionGate } from './features/auth/SessionGate';
import { ImportPage } from './features/import/ImportPage';
import { UploadPage } from './features/import/UploadPage';
import { CrashPage, NotFoundPage } from './features/layout/FallbackPages';
import { Layout } from './features/layout/Layout';
import { OverviewPage } from './features/overview/OverviewPage';
import { EditorRoutes } from './features/layout/EditorRoutes';

const pageRoutes = [
  { index: true, Component: OverviewPage },
  {
    Component: EditorRoutes,
    children: [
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
  { basename: import.meta.env.BASE_URL },
);
