import type { Asset } from '@platemark/core/api/records';
import { getFieldTexts } from '@platemark/core/fields/fieldTexts';
import { useAssetForm, type AssetForm } from '@platemark/core/fields/useAssetForm';
import { useEffect, useEffectEvent, useState } from 'react';

import { useFieldFormContext } from '@/components/asset-form/useFieldFormContext';

import type { CaptureDraftEditor } from './useCaptureDraft';

/** The form of manual entry. It opens with the draft's texts, and stores each change there. */
export function useDraftForm(draft: CaptureDraftEditor): AssetForm<Asset> {
  const [restoredInput] = useState(draft.getTypedInput);
  const context = useFieldFormContext(draft.asset, draft.settings.typeId, restoredInput);
  const { decimalSeparator } = context;
  const defaultTexts = getFieldTexts(context.asset, decimalSeparator);
  const form = useAssetForm(
    { ...context, hasPhoto: draft.photoEditor.photos.length > 0 },
    { restoredTexts: { ...defaultTexts, ...restoredInput?.texts } },
  );
  // A restored draft gets a new identity, so the generated tag must not be stored.
  const typedEntries = Object.entries(form.texts).filter(
    ([fieldId, text = '']) => text !== (defaultTexts[fieldId] ?? ''),
  );
  const serializedEntries = JSON.stringify(typedEntries);
  const storeTypedTexts = useEffectEvent(() =>
    draft.storeTypedInput({ texts: Object.fromEntries(typedEntries), decimalSeparator }),
  );

  useEffect(() => storeTypedTexts(), [serializedEntries]);

  return { ...form, isDirty: typedEntries.length > 0 };
}
