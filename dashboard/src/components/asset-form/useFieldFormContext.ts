import type { Asset } from '@platemark/core/api/records';
import { getAssetFields } from '@platemark/core/fields/assetFields';
import type { FieldFormContext } from '@platemark/core/fields/fieldTexts';

import { DECIMAL_SEPARATOR } from '../../data/locale';
import { useWorkspace } from '../../data/workspace';

/** `draft` has the field values that the form opened with, and its current type and photos. */
export function useFieldFormContext(draft: Asset): FieldFormContext<Asset> & { hasPhoto: boolean } {
  return {
    asset: draft,
    fields: getAssetFields(useWorkspace().findAssetType(draft.typeId)),
    decimalSeparator: DECIMAL_SEPARATOR,
    hasPhoto: draft.photos.length > 0,
  };
}
