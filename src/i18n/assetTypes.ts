import type { AssetTypeIcon } from '@platemark/core/api/records';
import { formatCount } from '@platemark/core/format/counts';

const ICON_LABELS: Record<AssetTypeIcon, string> = {
  general: 'Box',
  motor: 'Gear',
  pump: 'Drops',
  hvac: 'Fan',
  electrical: 'Lightning',
  machine: 'Drill',
  appliance: 'Washing machine',
  it: 'Monitor',
  furniture: 'Armchair',
  vehicle: 'Truck',
  safety: 'Fire extinguisher',
};

export const assetTypeStrings = {
  title: 'Asset types',
  subtitle: 'The type of an asset decides which fields it has.',
  newType: 'New asset type',
  editType: 'Edit asset type',
  fieldCount: (count: number): string => formatCount(count, 'field'),
  name: 'Name',
  namePlaceholder: 'For example, Compressor',
  icon: 'Icon',
  iconLabels: ICON_LABELS,
  fields: 'Fields',
  standardFieldsHint:
    'Every asset also has a name, brand, model, serial number, barcode, tag and description.',
  fieldLimit: (count: number): string => `A type holds at most ${count} fields.`,
  moveUp: (label: string): string => `Move ${label} up`,
  moveDown: (label: string): string => `Move ${label} down`,
  field: {
    add: 'Add field',
    edit: 'Edit field',
    label: 'Label',
    labelPlaceholder: 'For example, Tank volume',
    kind: 'Kind',
    options: 'Options',
    optionsHint: 'One option on each line.',
    required: 'Required',
    requiredHint: 'Forms ask for it. A capture with only photos still saves.',
    remove: 'Remove field',
    valuesKept: 'Values that assets already have are kept.',
  },
  deletion: {
    action: 'Delete asset type',
    title: (name: string): string => `Delete “${name}”?`,
    message:
      'It is no longer offered for new assets. Assets of this type keep it, and all their values.',
  },
  missing: {
    title: 'This asset type is not available',
    message: 'Go back and choose one from the list.',
  },
} as const;
