import { getAssetFields, type AssetValues } from '@platemark/core/fields/assetFields';
import type { FieldFormContext } from '@platemark/core/fields/fieldTexts';

import { useDependencies } from '@/hooks/useDependencies';
import { useRecord } from '@/hooks/useRecords';

export function useFieldFormContext<Values extends AssetValues>(
  asset: Values,
  typeId: string,
  restoredInput?: { decimalSeparator?: string },
): FieldFormContext<Values> {
  const locale = useDependencies().getLocale();
  const decimalSeparator = restoredInput?.decimalSeparator ?? locale.decimalSeparator;
  return { asset, fields: getAssetFields(useRecord('assetTypes', typeId)), decimalSeparator };
}
