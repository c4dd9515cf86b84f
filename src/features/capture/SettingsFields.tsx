import { sortByName } from '@platemark/core/search/sortByKey';
import { ROOT_POSITION } from '@platemark/core/tree/types';
import type { ReactNode } from 'react';

import { TypeAndConditionFields } from '@/components/asset-form/TypeAndConditionFields';
import { LocationField } from '@/components/location-picker/LocationField';
import { useRecords } from '@/hooks/useRecords';
import { captureStrings } from '@/i18n/capture';
import { SelectField } from '@/ui/SelectField';

import { PrintedLabelField } from './PrintedLabelField';
import type { CaptureDraftEditor } from './useCaptureDraft';

/** The values of these fields, except the printed label, carry over to the next capture. */
export function SettingsFields({ draft }: { draft: CaptureDraftEditor }): ReactNode {
  const { settings, updateSettings } = draft;
  const inventories = sortByName(useRecords('inventories'));

  return (
    <>
      {draft.canChooseInventory && (
        <SelectField
          label={captureStrings.inventory}
          options={inventories.map(({ id, name, clientLabel }) => ({
            value: id,
            label: name,
            description: clientLabel ?? undefined,
          }))}
          value={settings.inventoryId}
          onChange={(inventoryId) => {
            if (inventoryId !== settings.inventoryId) {
              updateSettings({ inventoryId, ...ROOT_POSITION });
            }
          }}
        />
      )}
      <TypeAndConditionFields value={settings} onChange={updateSettings} />
      {draft.hasInventory && (
        <LocationField
          inventoryId={settings.inventoryId}
          value={settings}
          onChange={updateSettings}
        />
      )}
      <PrintedLabelField
        token={settings.labelToken}
        onChange={(labelToken) => updateSettings({ labelToken })}
      />
    </>
  );
}
