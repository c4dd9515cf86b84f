import { LEADING_FIELDS, type AssetField } from '@platemark/core/fields/assetFields';
import { getStoredText } from '@platemark/core/fields/fieldTexts';
import type { AssetForm } from '@platemark/core/fields/useAssetForm';
import type { ReactNode } from 'react';

import { AssetFieldInput } from './AssetFieldInput';
import { FieldGrid, MAX_HALF_WIDTH_LENGTH } from './FieldGrid';

interface AssetFieldsProps {
  form: Pick<AssetForm, 'context' | 'control' | 'texts'>;
  /** The choice of type, shown directly above the fields that depend on it. */
  children: ReactNode;
}

/** The standard fields, and those of the asset's type. */
export function AssetFields({ form, children }: AssetFieldsProps): ReactNode {
  const renderField = (field: AssetField): ReactNode => (
    <AssetFieldInput form={form} field={field} />
  );
  return (
    <>
      <FieldGrid fields={LEADING_FIELDS} renderField={renderField} />
      {children}
      <FieldGrid
        fields={form.context.fields.slice(LEADING_FIELDS.length)}
        needsFullWidth={(field) =>
          getStoredText(field, form.context).length > MAX_HALF_WIDTH_LENGTH
        }
        renderField={renderField}
      />
    </>
  );
}
