import type { Asset, Condition } from '@platemark/core/api/records';
import { CONDITION_OPTIONS } from '@platemark/core/assets/conditions';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { assetFormStrings as strings } from '../../i18n/assets';
import { SelectField } from '../../ui/FormFields';
import { listRecordOptions } from '../options';

type Values = Pick<Asset, 'typeId' | 'condition'>;

interface TypeAndConditionFieldsProps {
  values: Values;
  onChange(changes: Partial<Values>): void;
}

export function TypeAndConditionFields({
  values,
  onChange,
}: TypeAndConditionFieldsProps): ReactNode {
  const { assetTypes, findAssetType } = useWorkspace();
  const currentType = findAssetType(values.typeId);
  return (
    <>
      <SelectField
        label={strings.assetType}
        options={listRecordOptions(
          currentType?.deletedAt ? [currentType, ...assetTypes] : assetTypes,
        )}
        value={values.typeId}
        onChange={(event) => onChange({ typeId: event.target.value })}
      />
      <SelectField
        label={strings.condition}
        options={CONDITION_OPTIONS}
        value={values.condition}
        onChange={(event) => onChange({ condition: event.target.value as Condition })}
      />
    </>
  );
}
