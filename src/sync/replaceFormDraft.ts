import { type FormDraft, type FormName, type InputsByForm, setFormDraft } from '@/store/formDrafts';
import { listDraftPhotos, listLocalPaths } from '@/store/photoReferences';

import { deleteUnreferencedFiles } from './photoCleanup';
import type { SyncContext } from './syncContext';

/** Stores `input`, or removes the draft if it is undefined, and deletes the files that it drops. */
export async function replaceFormDraft<Form extends FormName>(
  context: SyncContext,
  { form, base }: Pick<FormDraft<Form>, 'form' | 'base'>,
  input: InputsByForm[Form] | undefined,
): Promise<void> {
  const previousDraft = await setFormDraft(context.store, { form, base }, input);
  const keptPaths = input ? listLocalPaths(listDraftPhotos({ base, input })) : [];
  const previousPaths = previousDraft ? listLocalPaths(listDraftPhotos(previousDraft)) : [];
  await deleteUnreferencedFiles(
    context,
    previousPaths.filter((path) => !keptPaths.includes(path)),
  );
}
