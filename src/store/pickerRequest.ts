import type { PhotoPurpose } from '@/services/dependencies';

import { getLocalValue, setLocalValue } from './localValues';
import type { WorkspaceStore } from './workspaceStore';

const PICKER_REQUEST_KEY = 'pickerRequest';

/** The form that waits for the system camera or the library, behind which Android may kill the app. */
export interface PickerRequest<Slot extends PhotoPurpose = PhotoPurpose> {
  pathname: string;
  slot: Slot;
  /** The picker's result after such a restart, until the form takes it. */
  recoveredUri?: string;
}

export function getPickerRequest<Slot extends PhotoPurpose>(
  store: WorkspaceStore,
): PickerRequest<Slot> | undefined {
  return getLocalValue(store, PICKER_REQUEST_KEY);
}

/** Never rejects: a failed write only prevents a recovery, and must not prevent the photo. */
export async function setPickerRequest(
  store: WorkspaceStore,
  request: PickerRequest | undefined,
): Promise<void> {
  await setLocalValue(store, PICKER_REQUEST_KEY, request).catch(() => undefined);
}
