import { sharedIncidentStrings } from '@platemark/core/i18n/incidents';

export const incidentStrings = {
  ...sharedIncidentStrings,
  title: 'Incidents',
  incident: 'Incident',
  none: 'Nothing has been reported.',
  showMore: 'Show more incidents',
  missing: {
    title: 'This incident is not available',
    message: 'It was deleted, or you no longer have access to its inventory.',
  },
  reported: 'Reported',
  deletedAsset: 'This asset is deleted',
  photo: 'Incident photo',
  viewPhoto: 'View incident photo',
  contactActions: { email: 'E-mail the reporter', phone: 'Call the reporter' },
  noContactApp: 'No app on this device can do that.',
  reference: 'Reference',
  statusChange: {
    open: {
      title: 'Reopen this incident',
      placeholder: 'What is still wrong',
      done: 'Incident reopened.',
    },
    in_progress: {
      title: 'Start work on this incident',
      placeholder: 'Who is on it, or what is planned',
      done: 'Moved to In progress.',
    },
    resolved: {
      title: 'Resolve this incident',
      placeholder: 'What was done',
      done: 'Incident resolved.',
    },
  },
  report: {
    title: 'Report incident',
    description: 'What is wrong?',
    priority: 'Priority',
    priorityHints: {
      low: 'It can wait.',
      medium: 'It needs a look.',
      high: 'It can’t be used. The owner and editors get an e-mail.',
      critical: 'It is unsafe. The owner and editors get an e-mail.',
    },
    photo: 'Photo',
    takePhoto: 'Take photo',
    submit: 'Send report',
    sent: 'Incident reported.',
    queued: 'Saved on this phone. The team sees it when you have coverage.',
  },
} as const;
