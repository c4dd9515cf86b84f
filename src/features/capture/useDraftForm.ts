import type { Asset } from '@platemark/core/api/records';
import { getFieldTexts } from '@platemark/core/fields/fieldTexts';
import { useAssetForm, type AssetForm } from '@platemark/core/fields/useAssetForm';
import { useEffect, useEffectEvent, useState } from 'react';

import { useFieldFormContext } from '@/components/asset-form/useFieldFormContext';

import type { CaptureDraftEditor } from './useCaptureDraft';

/** The form of manual entry. It opens with the draft's texts, and stores each change there. */
export function useDraftForm(draft: CaptureDraftEditor): AssetForm<Asset> {
  const context = useFieldFormContext(draft.asset, draft.settings.typeId);
  const defaultTexts = getFieldTexts(context.asset, context.decimalSeparator);
  const [restoredTexts] = useState(draft.getStoredTexts);
  const form = useAssetForm(
    { ...context, hasPhoto: draft.photoEditor.photos.length > 0 },
    { restoredTexts: { ...defaultTexts, ...restoredTexts } },
  );
  // A restored draft gets a new identity, so the generated tag must not be stored.
  const typedEntries = Object.entries(form.texts).filter(
    ([fieldId, text = '']) => text !== (defaultTexts[fieldId] ?? ''),
  );
  const serializedEntries = JSON.stringify(typedEntries);
  const storeTypedTexts = useEffectEvent(() => draft.storeTexts(Object.fromEntries(typedEntries)));

  useEffect(() => storeTypedTexts(), [serializedEntries]);

  return { ...form, isDirty: typedEntries.length > 0 };
}
