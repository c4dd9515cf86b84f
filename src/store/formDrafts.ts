import type { Analysis } from '@platemark/core/api/records';
import type { AssetValues } from '@platemark/core/fields/assetFields';
import { type FieldTexts, getFieldTexts } from '@platemark/core/fields/fieldTexts';
import type { ReviewProgress } from '@platemark/core/review/reviewFields';

import { getCaptureDraft, hasDraftContent } from './captureDraft';
import type { IncidentReport } from './commands/incidents';
import type { LocalAsset, LocalPhoto } from './localRecords';
import type { Transaction } from './storage/transaction';
import type { Acknowledgement, WorkspaceStore } from './workspaceStore';

const KEY_PREFIX = 'formDraft/';

interface FieldInput extends Pick<LocalAsset, 'typeId' | 'condition'> {
  texts: FieldTexts;
  /** The one that `texts` were typed with. The device's locale can change before the restart. */
  decimalSeparator: string;
}

/** What the user has entered in each form, which may not be valid yet. */
export interface InputsByForm {
  edit: FieldInput & { photos: LocalPhoto[] };
  /** It keeps its analysis, because against another one a flagged text would count as edited. */
  review: FieldInput & ReviewProgress & { analysis: Analysis };
  /** The photos for another analysis. */
  retake: { photos: LocalPhoto[] };
  report: IncidentReport;
}

export type FormName = keyof InputsByForm;

/** The unsaved state of one form for one asset. */
export interface FormDraft<Form extends FormName = FormName> {
  form: Form;
  /** The asset that the form opened with. */
  base: LocalAsset;
  input: InputsByForm[Form];
  createdAt: string;
  /** Without it, this device's uploads since `base` would be a conflict after a restart. */
  acknowledgement?: Acknowledgement;
}

/** Returns the draft's key among the local values. */
export function getFormDraftKey(form: FormName, assetId: string): string {
  return `${KEY_PREFIX}${form}/${assetId}`;
}

export function getFormDraft<Form extends FormName>(
  store: WorkspaceStore,
  form: Form,
  assetId: string,
): FormDraft<Form> | undefined {
  return store.localValues.entries.get(getFormDraftKey(form, assetId)) as FormDraft<Form>;
}

export function listFormDrafts(store: WorkspaceStore): FormDraft[] {
  return [...store.localValues.entries]
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([, draft]) => draft as FormDraft);
}

/** Counts the capture in progress too. */
export function countDrafts(store: WorkspaceStore): number {
  const captureDraft = getCaptureDraft(store);
  return listFormDrafts(store).length + (captureDraft && hasDraftContent(captureDraft) ? 1 : 0);
}

function listAssetDrafts(store: WorkspaceStore, assetId: string): FormDraft[] {
  return listFormDrafts(store).filter(({ base }) => base.id === assetId);
}

export function putFormDraft(
  store: WorkspaceStore,
  transaction: Transaction,
  draft: FormDraft,
): void {
  store.localValues.setValue(transaction, getFormDraftKey(draft.form, draft.base.id), draft);
}

/** Stores `input`, or removes the draft if it is undefined. Resolves to the previous draft. */
export function setFormDraft<Form extends FormName>(
  store: WorkspaceStore,
  { form, base }: Pick<FormDraft<Form>, 'form' | 'base'>,
  input: InputsByForm[Form] | undefined,
): Promise<FormDraft | undefined> {
  return store.runTransaction((transaction) => {
    const previousDraft = getFormDraft(store, form, base.id);
    const draft: FormDraft | undefined = input && {
      form,
      base,
      input,
      createdAt: previousDraft?.createdAt ?? store.getTimestamp(),
      acknowledgement: store.acknowledgements.get(base.id),
    };
    store.localValues.setValue(transaction, getFormDraftKey(form, base.id), draft);
    return previousDraft;
  });
}

/** Changes the acknowledgement of `recordId`, in memory and in its drafts. */
export function setAcknowledgement(
  store: WorkspaceStore,
  transaction: Transaction,
  recordId: string,
  acknowledgement: Acknowledgement | undefined,
): void {
  transaction.setEntry(store.acknowledgements, recordId, acknowledgement);
  for (const draft of listAssetDrafts(store, recordId)) {
    putFormDraft(store, transaction, { ...draft, acknowledgement });
  }
}

/** Copies a saved edit into the asset's drafts, whose older texts would otherwise undo it. */
export function applyEditToDrafts(
  store: WorkspaceStore,
  transaction: Transaction,
  base: LocalAsset,
  values: AssetValues,
): void {
  for (const draft of listAssetDrafts(store, base.id)) {
    const { input } = draft;
    if ('texts' in input) {
      const oldTexts = getFieldTexts(base, input.decimalSeparator);
      const newTexts = getFieldTexts(values, input.decimalSeparator);
      const changedEntries = Object.keys({ ...oldTexts, ...newTexts })
        .filter((fieldId) => oldTexts[fieldId] !== newTexts[fieldId])
        .map((fieldId) => [fieldId, newTexts[fieldId] ?? '']);
      const texts = { ...input.texts, ...Object.fromEntries(changedEntries) };
      putFormDraft(store, transaction, { ...draft, input: { ...input, texts } });
    }
  }
}
