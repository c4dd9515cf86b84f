import { formatCount } from '@platemark/core/format/counts';
import { sharedAuditStrings } from '@platemark/core/i18n/audits';

export const auditStrings = {
  ...sharedAuditStrings,
  inProgress: 'Audit in progress',
  empty: {
    title: 'No audits yet',
    message:
      'Walk the site and scan or tick off each asset to prove that it is there. It works offline, and several people can count at once.',
  },
  emptyForViewer: { title: 'No audits yet', message: 'Audits of this inventory will appear here.' },
  start: {
    title: 'New audit',
    action: 'Start audit',
    menuItems: {
      inventory: 'Audit this inventory',
      folder: 'Audit this folder',
      location: 'Audit this location',
    },
    scope: 'What to audit',
    name: 'Name',
    defaultName: (scopeName: string): string => `${scopeName} audit`,
    expected: (count: number): string => `${formatCount(count, 'asset')} to find`,
    listIsFixed:
      'The list is fixed when you start. Colleagues can join once your phone and theirs have synced.',
    downloading: 'Wait until this inventory has finished downloading',
    noAssets: 'There are no assets here to audit',
    alreadyOpen: (name: string): string => `“${name}” is in progress. Join it to count together.`,
    join: 'Join that audit',
  },
  position: {
    current: (name: string): string => `You are in ${name}`,
    hint: 'Pick a location to spot misplaced assets',
    pickerTitle: 'Where are you?',
  },
  search: 'Search this list',
  noMatch: {
    title: 'No match in this list',
    message: 'Try another word, or another result above.',
  },
  sections: { here: 'Expected here', elsewhere: 'Expected elsewhere' },
  expectedIn: (name: string): string => `Expected in ${name}`,
  seenIn: (name: string): string => `Seen in ${name}`,
  you: 'You',
  tick: (name: string): string => `Tick off ${name}`,
  ticked: (name: string): string => `Ticked off “${name}”.`,
  tickedAsMisplaced: (name: string): string => `Ticked off “${name}” as misplaced.`,
  moveHere: 'Move here',
  moveTo: (name: string): string => `Move to ${name}`,
  moved: 'Moved',
  markNotSeen: 'Mark as not seen',
  openAsset: 'Open asset',
  scan: {
    action: 'Scan',
    hint: 'Point the camera at each label. It keeps scanning.',
    repeat: 'Already counted',
    undo: 'Undo scan',
    finished: {
      title: 'This audit is finished',
      message: 'Everything that you counted is in its results.',
    },
    showResults: 'Show results',
    useList: 'Tick off by hand',
    otherInventory: (name: string): string => `This belongs to ${name}`,
    recordCode: 'Record as unexpected',
  },
  finish: {
    action: 'Finish',
    title: 'Finish this audit?',
    confirm: 'Finish audit',
    done: 'Audit finished.',
    message: (missingCount: number): string =>
      `${missingCount === 0 ? 'Every expected asset has been seen.' : `${formatCount(missingCount, 'asset')} will be reported as missing.`} Counting ends for everyone, and what colleagues have counted offline is still added when they sync.`,
  },
  notUploaded: 'Wait until this audit has been uploaded',
  interimReport: 'Interim report',
  deletion: {
    action: 'Delete audit',
    title: 'Delete this audit?',
    message:
      'It is removed for everyone, with all that has been counted. The assets are unchanged. You can restore it from Recently deleted.',
    done: 'Audit deleted.',
  },
} as const;
