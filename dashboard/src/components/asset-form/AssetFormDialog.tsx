import type { Asset } from '@platemark/core/api/records';
import { listChangedKeys } from '@platemark/core/conflicts/merge';
import { useAssetForm } from '@platemark/core/fields/useAssetForm';
import { useState, type ReactNode } from 'react';

import { assetDetailStrings, assetFormStrings as strings } from '../../i18n/assets';
import { commonStrings } from '../../i18n/common';
import { CheckboxField } from '../../ui/Choices';
import { FormDialog } from '../../ui/FormDialog';
import layout from '../../ui/layout.module.css';
import { useSnackbar } from '../../ui/Snackbar';
import { PhotoSlots, useIsUploadingPhoto } from '../photos/PhotoSlots';
import { AssetFieldInput } from './AssetFieldInput';
import { DuplicateWarning } from './DuplicateWarning';
import { LocationField } from './LocationField';
import { TypeAndConditionFields } from './TypeAndConditionFields';
import { useAssetSave } from './useAssetSave';
import { useFieldFormContext } from './useFieldFormContext';

interface AssetFormDialogProps {
  /** A new asset has `version` 0. Later values of this prop are ignored. */
  asset: Asset;
  onSaved?(asset: Asset): void;
  onClose(): void;
}

export function AssetFormDialog({ asset, onSaved, onClose }: AssetFormDialogProps): ReactNode {
  const showSnackbar = useSnackbar();
  const [base] = useState(asset);
  const [draft, setDraft] = useState(base);
  const form = useAssetForm(useFieldFormContext(draft));
  const isUploading = useIsUploadingPhoto();
  const updateDraft = (changes: Partial<Asset>): void => setDraft({ ...draft, ...changes });
  const save = useAssetSave((savedAsset) => {
    onClose();
    showSnackbar({ message: strings.saved });
    onSaved?.(savedAsset);
  });

  return (
    <FormDialog
      title={base.version === 0 ? strings.newTitle : strings.editTitle}
      size="medium"
      submitLabel={commonStrings.save}
      submission={save}
      isDirty={form.isDirty || listChangedKeys('assets', base, draft).length > 0}
      disabledReason={isUploading ? strings.uploading : undefined}
      alert={<DuplicateWarning asset={base} texts={form.texts} />}
      onSubmit={() => form.submitValues(async (local) => save.saveEdit({ base, local }))}
      onClose={onClose}
    >
      <PhotoSlots
        assetId={base.id}
        photos={draft.photos}
        onChange={(updatePhotos) =>
          setDraft((current) => ({ ...current, photos: updatePhotos(current.photos) }))
        }
      />
      <div className={layout.fieldGrid}>
        <TypeAndConditionFields values={draft} onChange={updateDraft} />
        <div className={layout.fullWidth}>
          <LocationField value={draft} onChange={updateDraft} />
        </div>
        {form.context.fields.map((field) => (
          <div key={field.id} className={field.id === 'description' ? layout.fullWidth : undefined}>
            <AssetFieldInput form={form} field={field} autoFocus={field.id === 'name'} />
          </div>
        ))}
      </div>
      <CheckboxField
        label={assetDetailStrings.publicRecord}
        description={strings.publicHint}
        checked={draft.isPublic}
        onChange={(event) => updateDraft({ isPublic: event.target.checked })}
      />
      {save.conflictDialog}
    </FormDialog>
  );
}
