import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { useOpenWorkspace, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { formDraftStrings } from '@/i18n/formDrafts';
import {
  getFormDraft,
  getFormDraftKey,
  type FormDraft,
  type FormName,
  type InputsByForm,
} from '@/store/formDrafts';
import type { LocalAsset } from '@/store/localRecords';
import { replaceFormDraft } from '@/sync/replaceFormDraft';
import { InlineAlert } from '@/ui/InlineAlert';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import type { AssetFormProps } from './AssetFormGate';
import { RestoredFormAlert } from './FormDraftAlerts';

export interface OpenedForm<Form extends FormName> {
  form: Form;
  /** A pull must not advance it, or a save would overwrite changes that the user never saw. */
  base: LocalAsset;
  restoredDraft: FormDraft<Form> | undefined;
  onReset(): void;
}

interface FormDraftControls {
  /** Render this first in the form. */
  draftAlert: ReactNode;
  /** Render this anywhere in the screen. */
  discardSheet: ReactNode;
  /** `save` must store `localValues`, which remove the draft, in its own transaction. */
  commitDraft(save: (localValues: Record<string, undefined>) => Promise<unknown>): Promise<void>;
  allowExit(): void;
}

/** Returns what the form opens with: its stored draft, or else the present asset. */
export function useOpenedForm<Form extends FormName>(
  form: Form,
  { asset, onReset }: AssetFormProps,
): OpenedForm<Form> {
  const store = useWorkspaceStore();
  const [restoredDraft] = useState(() => getFormDraft(store, form, asset.id));
  const [base] = useState(restoredDraft?.base ?? asset);
  return { form, base, restoredDraft, onReset };
}

/** Stores `input` after each change while `isDirty`, and asks before the form discards it. */
export function useFormDraft<Form extends FormName>(
  openedForm: OpenedForm<Form>,
  { input, isDirty }: { input: InputsByForm[Form]; isDirty: boolean },
): FormDraftControls {
  const { form, base, restoredDraft, onReset } = openedForm;
  const workspace = useOpenWorkspace();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // A late keystroke or shot must not bring back the draft of a saved or discarded form.
  const isClosedRef = useRef(false);

  const storeInput = useEffectEvent(() => {
    if (isClosedRef.current) return;
    replaceFormDraft(workspace, openedForm, isDirty ? input : undefined).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(isDirty),
    );
  });
  const serializedInput = isDirty && JSON.stringify(input);
  useEffect(() => storeInput(), [serializedInput]);

  async function closeDraft(removeDraft: () => Promise<unknown>): Promise<void> {
    isClosedRef.current = true;
    try {
      await removeDraft();
    } catch (error) {
      isClosedRef.current = false;
      throw error;
    }
  }

  function discardDraft(): Promise<void> {
    return closeDraft(() => replaceFormDraft(workspace, openedForm, undefined));
  }

  // A full storage must not keep the user in the form. The draft is then offered again.
  const guard = useDiscardGuard(isDirty, { onDiscard: () => discardDraft().catch(() => {}) });

  return {
    ...guard,
    commitDraft: (save) => closeDraft(() => save({ [getFormDraftKey(form, base.id)]: undefined })),
    draftAlert: (
      <>
        {restoredDraft && isDirty && (
          <RestoredFormAlert draft={restoredDraft} onDiscard={() => discardDraft().then(onReset)} />
        )}
        {hasWriteFailed && <InlineAlert tone="warning" message={formDraftStrings.writeFailed} />}
      </>
    ),
  };
}
