import { formatCount } from '@platemark/core/format/counts';

export const scanStrings = {
  title: 'Scan',
  cameraTitle: 'Scan a label',
  hint: 'Point the camera at a QR label or a barcode.',
  typeTag: 'Type a tag',
  tagEntry: {
    label: 'Tag',
    placeholder: '7K2M-9QXD',
    hint: 'It is printed beside the QR code.',
    required: 'Enter the tag.',
    submit: 'Find',
    notFound: 'No asset has this tag, barcode or serial number.',
  },
  unknownCode: {
    title: 'No asset has this code',
    message: (text: string): string => `It reads “${text}”. Nothing was opened.`,
  },
  severalMatches: (count: number): string => `${formatCount(count, 'asset')} have this code`,
  blankLabel: {
    title: 'This label is blank',
    message: 'Stick it on the equipment, then say which asset it belongs to.',
    viewerMessage: 'It belongs to no asset yet. An editor can link it to one.',
    newAsset: 'Capture a new asset',
    existingAsset: 'Link to an existing asset',
    confirmTitle: (name: string): string => `Link this label to ${name}?`,
    confirmMessage: 'It becomes the asset’s QR label, and cannot be moved to another asset later.',
    confirm: 'Link label',
    linked: 'Label linked.',
  },
  unknownLabel: {
    title: 'Not in your inventories',
    message: 'The public page shows what this label belongs to, and takes a report.',
    offlineMessage: 'This label is not on this phone. Open its public page when you have coverage.',
  },
} as const;
