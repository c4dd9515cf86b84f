export const navigationStrings = {
  tabs: {
    inventories: 'Inventories',
    toReview: 'To review',
    capture: 'Capture',
    scan: 'Scan',
    incidents: 'Incidents',
  },
  tabWithCount: (label: string, count: number): string => `${label}, ${count}`,
  notFound: {
    title: 'This link leads nowhere',
    message: 'It may be incomplete, or made for a newer version of Platemark.',
    action: 'Go to Inventories',
  },
  editorsOnly: {
    title: 'You have read access',
    message: 'You can browse, search and export. To make changes, ask the workspace owner.',
  },
  ownersOnly: {
    title: 'Only the owner can open this',
    message: 'Ask the workspace owner if something here needs to change.',
  },
  goBack: 'Go back',
} as const;
