import type { Asset } from '@platemark/core/api/records';
import { CONDITION_OPTIONS } from '@platemark/core/assets/conditions';
import type { ReactNode } from 'react';

import { useAssetTypes } from '@/hooks/useAssetTypes';
import { useRecord } from '@/hooks/useRecords';
import { assetFormStrings } from '@/i18n/assetForm';
import { SelectField } from '@/ui/SelectField';

import { ASSET_TYPE_ICONS } from '../assetTypeIcons';

export type TypeAndCondition = Pick<Asset, 'typeId' | 'condition'>;

interface TypeAndConditionFieldsProps {
  value: TypeAndCondition;
  onChange(value: TypeAndCondition): void;
}

export function TypeAndConditionFields({
  value: { typeId, condition },
  onChange,
}: TypeAndConditionFieldsProps): ReactNode {
  const activeTypes = useAssetTypes();
  const currentType = useRecord('assetTypes', typeId);
  // A deleted type stays valid for the assets that have it.
  const assetTypes = currentType?.deletedAt ? [currentType, ...activeTypes] : activeTypes;

  return (
    <>
      <SelectField
        label={assetFormStrings.assetType}
        options={assetTypes.map(({ id, name, icon }) => ({
          value: id,
          label: name,
          icon: ASSET_TYPE_ICONS[icon],
        }))}
        value={typeId}
        onChange={(selectedId) => onChange({ typeId: selectedId, condition })}
      />
      <SelectField
        label={assetFormStrings.condition}
        options={CONDITION_OPTIONS}
        value={condition}
        onChange={(selectedCondition) => onChange({ typeId, condition: selectedCondition })}
      />
    </>
  );
}
