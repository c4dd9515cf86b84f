import '@fontsource-variable/atkinson-hyperlegible-next/index.css';
import './ui/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import iconUrl from '../../assets/icon.png';
import { queryClient } from './data/queryClient';
import { router } from './router';
import { SnackbarProvider } from './ui/Snackbar';
import { TokenStyles } from './ui/TokenStyles';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id root');

createRoot(container).render(
  <StrictMode>
    <link rel="icon" href={iconUrl} />
    <TokenStyles />
    <QueryClientProvider client={queryClient}>
      <SnackbarProvider>
        <RouterProvider router={router} />
      </SnackbarProvider>
    </QueryClientProvider>
  </StrictMode>,
);
