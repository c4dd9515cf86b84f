import { formatDateTime } from '@platemark/core/format/dates';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { captureStrings } from '@/i18n/capture';
import { getCaptureDraft } from '@/store/captureDraft';
import type { ButtonProps } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';

const strings = captureStrings.unfinished;
const CONTINUE_ACTION: ButtonProps = {
  label: strings.continue,
  onPress: () => router.push('/capture'),
};

/** Offers the capture that was in progress when the app closed. It renders nothing without one. */
export function UnfinishedCaptureAlert({
  action = CONTINUE_ACTION,
}: {
  action?: ButtonProps;
}): ReactNode {
  const draft = useStoreQuery(getCaptureDraft);
  if (!draft?.capturedAt) return null;
  return (
    <InlineAlert
      icon={Camera}
      title={strings.title}
      message={strings.message(draft.photos.length, formatDateTime(draft.capturedAt))}
      action={action}
    />
  );
}
