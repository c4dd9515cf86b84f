import type { Incident } from '@platemark/core/api/records';
import { incidentNoteSchema } from '@platemark/core/incidents/incidentSchemas';
import {
  INCIDENT_ACTION_LABELS,
  INCIDENT_STATUS_LABELS,
  NEXT_INCIDENT_STATUSES,
} from '@platemark/core/incidents/statuses';
import { Check } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { refreshLiveQueries } from '../../data/queryClient';
import { saveRecord } from '../../data/saveRecord';
import { useWrite } from '../../data/useWrite';
import { commonStrings } from '../../i18n/common';
import { incidentStrings as strings } from '../../i18n/incidents';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { TextArea } from '../../ui/FormFields';
import { ErrorAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { useSnackbar } from '../../ui/Snackbar';

function changeIncident(base: Incident, changes: Partial<Incident>): Promise<Incident> {
  return saveRecord('incidents', { base, local: { ...base, ...changes } });
}

export function IncidentActions({ incident }: { incident: Incident }): ReactNode {
  const showSnackbar = useSnackbar();
  /** Defined while the Resolve dialog is open. */
  const [noteText, setNoteText] = useState<string>();
  const parsedNote = incidentNoteSchema.safeParse({ note: noteText ?? '' });

  const change = useWrite(async (changes: Partial<Incident>) => {
    const saved = await changeIncident(incident, changes);
    setNoteText(undefined);
    showSnackbar({
      message: strings.moved(INCIDENT_STATUS_LABELS[saved.status]),
      onUndo: () => changeIncident(saved, { status: incident.status }).then(refreshLiveQueries),
    });
  });

  return (
    <>
      {noteText === undefined && <ErrorAlert error={change.error} />}
      <div className={layout.equalColumns}>
        {NEXT_INCIDENT_STATUSES[incident.status].map((status) => (
          <Button
            key={status}
            icon={status === 'resolved' ? Check : undefined}
            isLoading={change.isPending && change.variables.status === status}
            onClick={() =>
              status === 'resolved' ? setNoteText(incident.note ?? '') : change.mutate({ status })
            }
          >
            {INCIDENT_ACTION_LABELS[status]}
          </Button>
        ))}
      </div>
      {noteText !== undefined && (
        <FormDialog
          title={strings.resolveTitle}
          submitLabel={INCIDENT_ACTION_LABELS.resolved}
          submission={change}
          isDirty={noteText !== (incident.note ?? '')}
          onSubmit={() =>
            parsedNote.success && change.mutate({ status: 'resolved', note: parsedNote.data.note })
          }
          onClose={() => setNoteText(undefined)}
        >
          <TextArea
            label={strings.note}
            labelNote={commonStrings.optional}
            placeholder={strings.notePlaceholder}
            error={parsedNote.error?.issues[0]?.message}
            value={noteText}
            onChange={(event) => setNoteText(event.target.value)}
          />
        </FormDialog>
      )}
    </>
  );
}
