import type { ReactNode } from 'react';

import { AssetFieldInput } from './AssetFieldInput';
import { FieldGrid } from './FieldGrid';
import type { AssetForm } from './useAssetForm';

/** The standard fields, and those of the asset's type. */
export function AssetFields({
  form,
}: {
  form: Pick<AssetForm, 'context' | 'control' | 'texts'>;
}): ReactNode {
  return (
    <FieldGrid
      fields={form.context.fields}
      renderField={(field) => <AssetFieldInput form={form} field={field} />}
    />
  );
}
