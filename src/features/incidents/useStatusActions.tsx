import type { IncidentStatus } from '@platemark/core/api/records';
import { INCIDENT_ACTION_LABELS, NEXT_INCIDENT_STATUSES } from '@platemark/core/incidents/statuses';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { usePermissions } from '@/hooks/useWorkspace';
import type { LocalIncident } from '@/store/localRecords';
import type { ButtonProps } from '@/ui/Button';

import { StatusChangeSheet } from './StatusChangeSheet';

interface StatusActions {
  /** The buttons that change the status, the main one last. A viewer has none. */
  listActions(incident: LocalIncident): ButtonProps[];
  /** Render this anywhere in the screen. */
  statusSheet: ReactNode;
}

export function useStatusActions(): StatusActions {
  const { canEdit } = usePermissions();
  const [change, setChange] = useState<{ incident: LocalIncident; status: IncidentStatus }>();

  function listActions(incident: LocalIncident): ButtonProps[] {
    const statuses = canEdit ? NEXT_INCIDENT_STATUSES[incident.status] : [];
    return statuses.map((status) => ({
      label: INCIDENT_ACTION_LABELS[status],
      icon: status === 'resolved' ? Check : undefined,
      onPress: () => setChange({ incident, status }),
    }));
  }

  const statusSheet = change && (
    <StatusChangeSheet {...change} onClose={() => setChange(undefined)} />
  );
  return { listActions, statusSheet };
}
