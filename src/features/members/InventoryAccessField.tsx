import type { MemberFormValues, MemberValues } from '@platemark/core/members/memberSchema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { SITE_KIND_ICONS } from '@/components/siteKindIcons';
import { useInventorySummaries } from '@/hooks/useWorkspace';
import { membersStrings } from '@/i18n/members';
import { CheckboxRow } from '@/ui/Checkbox';
import { FormField } from '@/ui/FormField';
import { OptionGroup } from '@/ui/OptionGroup';
import { RowGroup } from '@/ui/RowGroup';

const strings = membersStrings.form;

const SCOPE_OPTIONS = [
  { value: 'all', ...strings.allInventories },
  { value: 'chosen', ...strings.chosenInventories },
];

interface InventoryAccessFieldProps {
  control: Control<MemberFormValues, unknown, MemberValues>;
}

export function InventoryAccessField({ control }: InventoryAccessFieldProps): ReactNode {
  const summaries = useInventorySummaries();
  const { field: scope } = useController({
    control,
    name: 'scope',
    rules: { deps: 'inventoryIds' },
  });
  const { field: inventoryIds } = useController({ control, name: 'inventoryIds' });

  function setInventoryAccess(inventoryId: string, hasAccess: boolean): void {
    const otherIds = inventoryIds.value.filter((id) => id !== inventoryId);
    inventoryIds.onChange(hasAccess ? [...otherIds, inventoryId] : otherIds);
  }

  return (
    <>
      <FormField
        label={strings.scope}
        hint={summaries.length === 0 ? strings.noInventories : undefined}
      >
        <OptionGroup
          label={strings.scope}
          options={SCOPE_OPTIONS}
          value={scope.value}
          onChange={scope.onChange}
        />
      </FormField>
      {scope.value === 'chosen' && (
        <RowGroup>
          {summaries.map(({ inventory }) => (
            <CheckboxRow
              key={inventory.id}
              icon={SITE_KIND_ICONS[inventory.siteKind]}
              title={inventory.name}
              subtitle={inventory.clientLabel}
              isChecked={inventoryIds.value.includes(inventory.id)}
              onChange={(isChecked) => setInventoryAccess(inventory.id, isChecked)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
