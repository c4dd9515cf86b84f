import { getAssetFields, type AssetValues } from '@platemark/core/fields/assetFields';
import type { FieldFormContext } from '@platemark/core/fields/fieldTexts';

import { useDependencies } from '@/hooks/useDependencies';
import { useRecord } from '@/hooks/useRecords';

export function useFieldFormContext<Values extends AssetValues>(
  asset: Values,
  typeId: string,
  restoredInput?: Pick<FieldFormContext, 'decimalSeparator'>,
): FieldFormContext<Values> {
  const locale = useDependencies().getLocale();
  const { decimalSeparator } = restoredInput ?? locale;
  return { asset, fields: getAssetFields(useRecord('assetTypes', typeId)), decimalSeparator };
}
