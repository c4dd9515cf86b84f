import { zodResolver } from '@hookform/resolvers/zod';
import type { IncidentStatus } from '@platemark/core/api/records';
import { incidentNoteSchema } from '@platemark/core/incidents/incidentSchemas';
import { INCIDENT_ACTION_LABELS } from '@platemark/core/incidents/statuses';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { incidentStrings } from '@/i18n/incidents';
import { saveRecord } from '@/store/commands/saveRecords';
import type { LocalIncident } from '@/store/localRecords';
import { Button } from '@/ui/Button';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormSheet } from '@/ui/FormSheet';
import { InlineAlert } from '@/ui/InlineAlert';
import { useSnackbar } from '@/ui/useSnackbar';

interface StatusChangeSheetProps {
  incident: LocalIncident;
  status: IncidentStatus;
  onClose(): void;
}

/** Moves `incident` to `status`, with an optional note. It is open while it is mounted. */
export function StatusChangeSheet({
  incident,
  status,
  onClose,
}: StatusChangeSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const showSnackbar = useSnackbar();
  const strings = incidentStrings.statusChange[status];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: incident.note ?? '' },
    resolver: zodResolver(incidentNoteSchema),
  });

  const saving = useAsyncAction(async (note: string | null) => {
    const saved = await saveRecord(store, 'incidents', { ...incident, status, note }, incident);
    const previousValues = { ...saved, status: incident.status, note: incident.note };
    haptics.playFeedback('save');
    showSnackbar({
      message: strings.done,
      onUndo: () => saveRecord(store, 'incidents', previousValues, saved),
    });
    onClose();
  });

  return (
    <FormSheet title={strings.title} isDirty={formState.isDirty} onClose={onClose}>
      <ControlledTextField
        control={control}
        name="note"
        label={incidentStrings.note}
        labelNote={commonStrings.optional}
        placeholder={strings.placeholder}
        multiline
      />
      <InlineAlert tone="danger" message={saving.errorMessage} />
      <Button
        label={INCIDENT_ACTION_LABELS[status]}
        isLoading={saving.isPending}
        onPress={handleSubmit(({ note }) => saving.run(note))}
      />
    </FormSheet>
  );
}
