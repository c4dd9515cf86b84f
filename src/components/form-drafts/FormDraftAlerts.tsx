import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { formatDateTime } from '@platemark/core/format/dates';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';

import { useRecord } from '@/hooks/useRecords';
import { useOpenWorkspace, useStoreQuery } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { formDraftStrings as strings } from '@/i18n/formDrafts';
import { getFormDraftKey, listFormDrafts, type FormDraft, type FormName } from '@/store/formDrafts';
import { replaceFormDraft } from '@/sync/replaceFormDraft';
import type { ButtonProps } from '@/ui/Button';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { InlineAlert } from '@/ui/InlineAlert';

const ROUTE_NAMES: Record<FormName, string> = {
  edit: 'edit',
  review: 'review',
  retake: 'review',
  report: 'report',
};

interface DraftAlertProps {
  title: string;
  message: string;
  continueAction?: ButtonProps;
  onDiscard(): Promise<void>;
}

function DraftAlert({ continueAction, onDiscard, ...texts }: DraftAlertProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const discardAction = {
    label: continueAction ? commonStrings.discard.confirm : strings.discard,
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <InlineAlert
        {...texts}
        icon={PencilLine}
        action={continueAction ?? discardAction}
        secondaryAction={continueAction && discardAction}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        isDanger
        title={commonStrings.discard.title}
        message={strings.discardMessage}
        confirmLabel={commonStrings.discard.confirm}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Tells the user that a form has opened with its draft. */
export function RestoredFormAlert({
  draft,
  onDiscard,
}: Pick<DraftAlertProps, 'onDiscard'> & { draft: FormDraft }): ReactNode {
  return (
    <DraftAlert
      title={strings.titles[draft.form]}
      message={strings.restored(formatDateTime(draft.createdAt))}
      onDiscard={onDiscard}
    />
  );
}

function UnfinishedFormAlert({ draft }: { draft: FormDraft }): ReactNode {
  const { form, base, createdAt } = draft;
  const workspace = useOpenWorkspace();
  const assetName = getAssetDisplayName(base, useRecord('assetTypes', base.typeId));
  return (
    <DraftAlert
      title={strings.titles[form]}
      message={strings.unfinished(assetName, formatDateTime(createdAt))}
      continueAction={{
        label: strings.continue,
        onPress: () => router.push(`/asset/${base.id}/${ROUTE_NAMES[form]}`),
      }}
      onDiscard={() => replaceFormDraft(workspace, draft, undefined)}
    />
  );
}

/** Offers each form that had unsaved input when the app closed. */
export function UnfinishedFormAlerts(): ReactNode {
  return useStoreQuery(listFormDrafts).map((draft) => (
    <UnfinishedFormAlert key={getFormDraftKey(draft.form, draft.base.id)} draft={draft} />
  ));
}
