import { formatCount } from '@platemark/core/format/counts';

export const navigationStrings = {
  menu: 'Navigation',
  skipToPage: 'Skip to the page',
  overview: 'Overview',
  allAssets: 'All assets',
  toReview: 'To review',
  incidents: 'Incidents',
  search: 'Search assets',
  searchPlaceholder: 'Name, brand, model, serial number or tag',
  creditCount: (count: number): string => formatCount(count, 'credit'),
  viewOnly: 'View only',
  disconnected: 'The server can’t be reached. What you see may be out of date.',
  openOverview: 'Open Overview',
  reload: 'Reload page',
  crash: {
    pageTitle: 'This page couldn’t be shown',
    title: 'Something went wrong',
    message: 'Everything you saved is safe. Reload the page to continue.',
  },
  notFound: {
    pageTitle: 'Page not found',
    title: 'There is nothing at this address',
    message: 'The link may be incomplete or out of date.',
  },
  noPermission: {
    pageTitle: 'No permission',
    title: 'This page is for editors',
    message: 'You can browse, search and export. Ask the workspace owner for edit access.',
  },
} as const;
